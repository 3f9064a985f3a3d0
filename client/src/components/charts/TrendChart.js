import { LineChart } from 'react-native-chart-kit/v2';
import { ChartFrame } from './ChartFrame';

/** Props: points ([{ label, value }]), label, formatValue(value), color and height. */
export function TrendChart(props) {
  return (
    <ChartFrame
      {...props}
      renderChart={(chartProps) => (
        <LineChart {...chartProps} area showDots showHorizontalGridLines curve="monotone" labelStrategy="skip" />
      )}
    />
  );
}
