import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Text } from 'react-native-svg';
import { FONT_FAMILIES } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { createValueAxis } from '../../utils/chartAxis';

const LABEL_SIZE = 11;
const LABEL_GAP = 8;
const CHARACTER_WIDTH = 7;
const PLOT_TOP = 10;
const X_AXIS_HEIGHT = 24;

/**
 * Draws the axes for points, [{ label, value }], and calls renderPlot({ getX(index), getY(value), bottom, slotWidth }).
 * The value axis also covers extraValues. Screen readers get the points as text.
 */
export function ChartFrame({ points, extraValues, label, formatValue, height = 180, renderPlot }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const knownValues = points.map((point) => point.value).filter((value) => value !== null);
  const { ticks, getRatio } = createValueAxis([...knownValues, ...extraValues]);

  const left = Math.max(...ticks.map((tick) => formatValue(tick).length)) * CHARACTER_WIDTH + 2 * LABEL_GAP;
  const bottom = height - X_AXIS_HEIGHT;
  const labelSpacing = Math.max(...points.map((point) => point.label.length)) * CHARACTER_WIDTH + LABEL_GAP;
  // The last label is centered on its slot, and overflows the slot when it is wider.
  const labelOverflow = Math.max(0, labelSpacing - (width - left) / points.length) / 2;
  const slotWidth = (width - left - labelOverflow) / points.length;
  const getX = (index) => left + slotWidth * (index + 0.5);
  const getY = (value) => bottom - getRatio(value) * (bottom - PLOT_TOP);

  // Counting from the end gives the latest point a label.
  const hasLabel = (index) => (points.length - 1 - index) % Math.ceil(labelSpacing / slotWidth) === 0;
  const textProps = { fill: colors.secondaryText, fontFamily: FONT_FAMILIES.bold, fontSize: LABEL_SIZE };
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
              <Text {...textProps} x={left - LABEL_GAP} y={getY(tick) + LABEL_SIZE / 3} textAnchor="end">
                {formatValue(tick)}
              </Text>
            </G>
          ))}
          {points.map(
            (point, index) =>
              hasLabel(index) && (
                <Text
                  key={index}
                  {...textProps}
                  x={getX(index)}
                  y={bottom + LABEL_GAP + LABEL_SIZE}
                  textAnchor="middle"
                >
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
