import { MAIN_LIST_ID, estimateTotal, sumPurchases } from '@thyme-left/domain/shopping';
import { useState } from 'react';
import { useCurrentWeekStart } from '../../../hooks/useCurrentWeekStart';
import { useListLines, useTextContext, useWeeklyBudget } from '../../../hooks/useShoppingLists';
import { formatEstimate } from '../../../utils/shoppingText';
import { ListRow } from '../../common/ListRow';
import { RowGroup } from '../../common/RowGroup';
import { BudgetCard } from '../BudgetCard';
import { BudgetSheet } from '../BudgetSheet';

/** This week's purchases against the weekly budget, and the estimate of what is still on the main list. */
export function WeekBudget({ purchases }) {
  const textContext = useTextContext();
  const { t, format } = textContext;
  const weekStart = useCurrentWeekStart();
  const budget = useWeeklyBudget();
  const lines = useListLines(MAIN_LIST_ID);
  const [isEditing, setIsEditing] = useState(false);
  const total = sumPurchases(purchases.filter((purchase) => purchase.date >= weekStart));

  return (
    <>
      <BudgetCard
        caption={t('shopping.budget.spentThisWeek')}
        total={total}
        totalText={format.formatMoney(total)}
        budget={budget}
        onPress={() => setIsEditing(true)}
      />
      <RowGroup>
        <ListRow
          emoji="👛"
          title={t('shopping.budget.weekly')}
          valueText={budget === null ? t('shopping.budget.none') : format.formatMoney(budget)}
          onPress={() => setIsEditing(true)}
        />
        {lines.length > 0 && (
          <ListRow
            emoji="🛒"
            title={t('shopping.budget.onList')}
            valueText={formatEstimate(estimateTotal(lines), textContext)}
          />
        )}
      </RowGroup>
      {isEditing && <BudgetSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}
