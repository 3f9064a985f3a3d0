import { sumPrices } from '@thyme-left/domain/money';
import { summarizePlan } from '@thyme-left/domain/planner';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useWeekSpending } from '../../../hooks/useSpentBudget';
import { formatRoundedMoney } from '../../../utils/shoppingText';
import { StatGroup } from '../../common/StatGroup';
import { PlanSummarySheet } from './PlanSummarySheet';

/** What the meals to come rescue, take from the pantry and cost. A tap shows the details. */
export function PlanFigures({ input, pendingMealCount }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isSummaryOpen, setIsSummaryOpen] = useState(false);
  // An edit shows in its cell or sheet before the figures are computed again.
  const deferredInput = useDeferredValue(input);
  const summary = useMemo(() => summarizePlan(deferredInput), [deferredInput]);
  const { rescuedItems, expiringItems, pantryShare, cost, unpricedCount } = summary;
  const spent = useWeekSpending(input.plan.weekStart);
  const excess = input.budget === null ? 0 : sumPrices([cost, spent, -input.budget]);
  const isOverBudget = cost > 0 && excess > 0;

  const rescueStat = {
    value: t('planner.figures.fraction', { count: rescuedItems.length, total: expiringItems.length }),
    label: t('planner.figures.rescued'),
  };
  const mealStat = { value: pendingMealCount, label: t('planner.figures.planned', { count: pendingMealCount }) };
  const pantryStat = {
    value: t('planner.figures.percent', { percent: Math.round(pantryShare * 100) }),
    label: t('planner.figures.pantry'),
  };
  const costStat = {
    value: formatRoundedMoney(cost, format),
    label: isOverBudget
      ? t('shopping.budget.over', { amount: formatRoundedMoney(excess, format) })
      : t('planner.figures.cost', { count: unpricedCount }),
    color: isOverBudget ? 'warning' : 'success',
  };

  return (
    <>
      <StatGroup
        stats={[expiringItems.length > 0 ? rescueStat : mealStat, pantryStat, costStat]}
        onPress={() => setIsSummaryOpen(true)}
      />
      {isSummaryOpen && <PlanSummarySheet input={input} summary={summary} onClose={() => setIsSummaryOpen(false)} />}
    </>
  );
}
