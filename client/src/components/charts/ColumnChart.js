import { BarChart } from 'react-native-chart-kit/v2';
import { ChartFrame } from './ChartFrame';

/** Props: points ([{ label, value }]), label, formatValue(value), color and height. */
export function ColumnChart(props) {
  return (
    <ChartFrame
      {...props}
      renderChart={(chartProps) => <BarChart {...chartProps} barRadius={7} barWidthRatio={0.7} yTickCount={4} />}
    />
  );
}
