import { LineChart } from 'react-native-chart-kit/v2';
import { useTheme } from '../../hooks/useTheme';
import { ChartFrame } from './ChartFrame';

/**
 * Props: points ([{ label, value }], where a null value is a gap), label, formatValue(value), color, height,
 * includesZero (in the y-axis) and goal (drawn as a dashed line).
 */
export function TrendChart({ includesZero = true, goal, ...props }) {
  const { colors } = useTheme();
  const goalLines = goal ? [{ y: goal, color: colors.secondaryText, strokeDasharray: [5, 5] }] : [];
  const max = goal ? Math.max(goal, ...props.points.map((point) => point.value)) : undefined;

  return (
    <ChartFrame
      {...props}
      renderChart={(chartProps) => (
        <LineChart
          {...chartProps}
          yDomain={{ includeZero: includesZero, max, nice: true }}
          referenceLines={goalLines}
          area
          showDots
          showHorizontalGridLines
          curve="monotone"
          labelStrategy="skip"
        />
      )}
    />
  );
}
