import { LineChart } from 'react-native-chart-kit/v2';
import { ChartFrame } from './ChartFrame';

/** Props: points ([{ label, value }]), label, formatValue(value), color, height and includesZero (in the y-axis). */
export function TrendChart({ includesZero = true, ...props }) {
  return (
    <ChartFrame
      {...props}
      renderChart={(chartProps) => (
        <LineChart
          {...chartProps}
          yDomain={{ includeZero: includesZero, nice: true }}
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
