import { useFormat } from '../../../hooks/useFormat';
import { formatRoundedMoney } from '../../../utils/shoppingText';

const DATE_STYLE_BY_PERIOD = { week: 'monthDay', month: 'month' };

/** Returns the points and formatValue that chart field, 'spent' or 'wasted', over the periods of spending. */
export function useChartProps({ period, periods }, field) {
  const format = useFormat();
  return {
    points: periods.map((entry) => ({
      label: format.formatDate(entry.startDate, DATE_STYLE_BY_PERIOD[period]),
      value: entry[field],
    })),
    formatValue: (value) => formatRoundedMoney(value, format),
  };
}
