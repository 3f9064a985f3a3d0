import { useNavigation } from '@react-navigation/native';
import { SPENDING_PERIODS, listPeriodStarts, summarizeSpending } from '@thyme-left/domain/shopping';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useProfile, useToday } from '../../../hooks/useStoreValue';
import { EmptyState } from '../../common/EmptyState';
import { QueryContent } from '../../common/QueryContent';
import { SegmentedControl } from '../../common/SegmentedControl';
import { CategoryShares } from './CategoryShares';
import { SpendingTrend } from './SpendingTrend';
import { WasteTrend } from './WasteTrend';

/** Spending and waste by week or by month. */
export function SpendingAnalytics() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const weekStartsOn = useProfile((profile) => profile.weekStartsOn);
  const [period, setPeriod] = useState('week');
  const query = useDatabaseQuery({
    key: ['spending', period, today, weekStartsOn],
    tableNames: ['purchases', 'pantryEvents'],
    keepsPreviousData: true,
    read: (repositories) => readSpending(repositories, { period, today, weekStartsOn }),
  });

  const renderSpending = (spending) => (
    <>
      <SegmentedControl
        label={t('shopping.spending.period')}
        options={SPENDING_PERIODS.map((value) => ({ value, label: t(`shopping.spending.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      {spending.spent > 0 ? (
        <>
          <SpendingTrend spending={spending} />
          <CategoryShares spending={spending} />
        </>
      ) : (
        <EmptyState
          emoji="🧾"
          sideEmojis={['🪙', '🥕']}
          title={t('shopping.spending.emptyTitle')}
          message={t('shopping.spending.emptyMessage')}
          actionLabel={t('shopping.run.openList')}
          onAction={() => navigation.popTo('Shopping')}
        />
      )}
      {(spending.spent > 0 || spending.wasted > 0) && <WasteTrend spending={spending} />}
    </>
  );

  return <QueryContent query={query}>{renderSpending}</QueryContent>;
}

async function readSpending(repositories, { period, today, weekStartsOn }) {
  const periodStarts = listPeriodStarts(period, { today, weekStartsOn });
  const purchases = await repositories.purchases.listBetween(periodStarts[0], today);
  const pantryEvents = await repositories.pantryEvents.listBetween(periodStarts[0], today);
  return { period, ...summarizeSpending({ purchases, pantryEvents, periodStarts }) };
}
