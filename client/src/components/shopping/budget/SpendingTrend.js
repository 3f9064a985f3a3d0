import { compact } from 'es-toolkit';
import { useTextContext } from '../../../hooks/useShoppingLists';
import { formatRoundedMoney } from '../../../utils/shoppingText';
import { ColumnChart } from '../../charts/ColumnChart';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Notice } from '../../common/Notice';
import { StatGroup } from '../../common/StatGroup';
import { useChartProps } from './useChartProps';

/** A smaller change reads as "about the same". */
const MIN_REPORTED_CHANGE = 0.05;
const NOTICE_PROPS_BY_DIRECTION = {
  lower: { tone: 'success', icon: 'trending-down' },
  higher: { tone: 'warning', icon: 'trending-up' },
  steady: { tone: 'neutral', icon: 'swap-horizontal' },
};

export function SpendingTrend({ spending }) {
  const { t, format } = useTextContext();
  const chartProps = useChartProps(spending, 'spent');
  const { period, periods, spent, wasted, average, change } = spending;
  const title = t(`shopping.spending.span.${period}`, { count: periods.length });
  const direction = getDirection(change);
  const stats = compact([
    { value: formatRoundedMoney(spent, format), label: t('shopping.spending.spent') },
    average !== null && { value: formatRoundedMoney(average, format), label: t(`shopping.spending.average.${period}`) },
    {
      value: formatRoundedMoney(wasted, format),
      label: t('shopping.spending.wasted'),
      color: wasted > 0 ? 'warning' : 'success',
    },
  ]);

  return (
    <>
      <StatGroup stats={stats} />
      <Card>
        <AppText variant="row">{title}</AppText>
        <ColumnChart label={title} {...chartProps} />
        {change !== null && (
          <Notice
            message={t(`shopping.spending.trend.${period}.${direction}`, {
              percent: Math.round(Math.abs(change) * 100),
            })}
            {...NOTICE_PROPS_BY_DIRECTION[direction]}
          />
        )}
      </Card>
    </>
  );
}

function getDirection(change) {
  if (Math.abs(change) < MIN_REPORTED_CHANGE) {
    return 'steady';
  }
  return change < 0 ? 'lower' : 'higher';
}
