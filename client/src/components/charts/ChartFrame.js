import { useState } from 'react';
import { View } from 'react-native';
import { FONT_FAMILIES } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

/** Measures the available width and calls renderChart with the props that all react-native-chart-kit charts share. */
export function ChartFrame({ points, label, formatValue, color = 'accent', height = 180, renderChart }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  // Labels can repeat, such as the initials of weekdays, and the chart merges points that have the same x value.
  const data = points.map((point, index) => ({ ...point, key: `point-${index}` }));
  const summary = points.map((point) => `${point.label} ${formatValue(point.value)}`).join(', ');
  const chartProps = {
    data,
    xKey: 'key',
    yKey: 'value',
    width,
    height,
    legend: false,
    formatXLabel: (key) => data.find((point) => point.key === key).label,
    formatYLabel: formatValue,
    theme: {
      background: 'transparent',
      plotBackground: 'transparent',
      grid: colors.border,
      axis: colors.border,
      text: colors.text,
      mutedText: colors.secondaryText,
      series: [colors[color]],
      typography: { fontFamily: FONT_FAMILIES.bold, axisLabelSize: 11 },
    },
  };

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${summary}`}
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View aria-hidden>{width > 0 && renderChart(chartProps)}</View>
    </View>
  );
}
