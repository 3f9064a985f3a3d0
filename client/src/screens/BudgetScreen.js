import { addDays } from '@thyme-left/domain/dates';
import { useTranslation } from 'react-i18next';
import { FeatureGate } from '../components/account/FeatureGate';
import { QueryContent } from '../components/common/QueryContent';
import { Screen } from '../components/common/Screen';
import { SectionHeading } from '../components/common/SectionHeading';
import { RecentRuns } from '../components/shopping/budget/RecentRuns';
import { SpendingAnalytics } from '../components/shopping/budget/SpendingAnalytics';
import { WeekBudget } from '../components/shopping/budget/WeekBudget';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';
import { useToday } from '../hooks/useStoreValue';

const RECENT_RUN_DAYS = 90;

export function BudgetScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const query = useDatabaseQuery({
    key: ['recentPurchases', today],
    tableNames: ['purchases'],
    read: (repositories) => repositories.purchases.listBetween(addDays(today, -RECENT_RUN_DAYS), today),
  });

  return (
    <Screen title={t('shopping.budget.title')}>
      <QueryContent query={query}>
        {(purchases) => (
          <>
            <WeekBudget purchases={purchases} />
            <SectionHeading title={t('shopping.spending.title')} />
            <FeatureGate feature="budgetAnalytics">
              <SpendingAnalytics />
            </FeatureGate>
            <RecentRuns purchases={purchases} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
