import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Text } from 'react-native-svg';
import { TEXT_VARIANTS } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { createValueAxis } from '../../utils/chartAxis';

const LABEL_VARIANT = TEXT_VARIANTS.micro;
const LABEL_GAP = 8;
// These ratios are relative to the font size.
const CHARACTER_WIDTH_RATIO = 0.64;
const X_AXIS_HEIGHT_RATIO = 2.1;

/**
 * Draws the axes for points, [{ label, value }], and calls renderPlot({ getX(index), getY(value), bottom, slotWidth }).
 * The value axis also covers extraValues. The labels and the height grow with the text size.
 * Screen readers get the points as text.
 */
export function ChartFrame({ points, extraValues, label, formatValue, height: baseHeight = 180, renderPlot }) {
  const { colors } = useTheme();
  const { textScale } = useLayout();
  const [width, setWidth] = useState(0);
  const knownValues = points.map((point) => point.value).filter((value) => value !== null);
  const { ticks, getRatio } = createValueAxis([...knownValues, ...extraValues]);

  const fontSize = LABEL_VARIANT.fontSize * Math.min(textScale, LABEL_VARIANT.maxScale);
  const estimateMaxWidth = (texts) => Math.max(...texts.map((text) => text.length)) * fontSize * CHARACTER_WIDTH_RATIO;
  const height = baseHeight + (fontSize - LABEL_VARIANT.fontSize) * ticks.length;
  const top = fontSize;
  const bottom = height - X_AXIS_HEIGHT_RATIO * fontSize;
  const left = estimateMaxWidth(ticks.map((tick) => formatValue(tick))) + 2 * LABEL_GAP;
  const labelSpacing = estimateMaxWidth(points.map((point) => point.label)) + LABEL_GAP;
  // The last label is centered on its slot, and overflows the slot when it is wider.
  const labelOverflow = Math.max(0, labelSpacing - (width - left) / points.length) / 2;
  const slotWidth = (width - left - labelOverflow) / points.length;
  const getX = (index) => left + slotWidth * (index + 0.5);
  const getY = (value) => bottom - getRatio(value) * (bottom - top);

  // Counting from the end gives the latest point a label.
  const hasLabel = (index) => (points.length - 1 - index) % Math.ceil(labelSpacing / slotWidth) === 0;
  const textProps = { fill: colors.secondaryText, fontFamily: LABEL_VARIANT.fontFamily, fontSize };
  const summary = points.map((point) => `${point.label} ${formatValue(point.value)}`).join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${summary}`}
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          {ticks.map((tick) => (
            <G key={tick}>
              <Line x1={left} x2={width} y1={getY(tick)} y2={getY(tick)} stroke={colors.border} />
              <Text {...textProps} x={left - LABEL_GAP} y={getY(tick) + fontSize / 3} textAnchor="end">
                {formatValue(tick)}
              </Text>
            </G>
          ))}
          {points.map(
            (point, index) =>
              hasLabel(index) && (
                <Text key={index} {...textProps} x={getX(index)} y={height - fontSize / 3} textAnchor="middle">
                  {point.label}
                </Text>
              ),
          )}
          {renderPlot({ getX, getY, bottom, slotWidth })}
        </Svg>
      )}
    </View>
  );
}
