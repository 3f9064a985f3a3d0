import { getWeekStart } from '@thyme-left/domain/dates';
import { sumPrices } from '@thyme-left/domain/money';
import { estimateTotal } from '@thyme-left/domain/shopping';
import { useTextContext } from '../../../hooks/useShoppingLists';
import { useSpentBudget } from '../../../hooks/useSpentBudget';
import { useProfile, useToday } from '../../../hooks/useStoreValue';
import { formatEstimate, formatRoundedMoney } from '../../../utils/shoppingText';
import { BudgetCard } from '../BudgetCard';

/** The estimate of a list against its budget, with the days and people that it is for. */
export function ListSummary({ list, lines, onPress }) {
  const textContext = useTextContext();
  const { t, format } = textContext;
  const today = useToday();
  const { householdSize, weekStartsOn } = useProfile();
  const spent = useSpentBudget(list);
  const estimate = estimateTotal(lines);
  const dates = list.planDates.filter((date) => date >= today);

  function formatCaption() {
    if (dates.length === 0) {
      return t('shopping.itemCount', { count: lines.length });
    }
    const isCurrentWeek = getWeekStart(dates.at(-1), weekStartsOn) <= today;
    const datesText = isCurrentWeek ? t('shopping.estimate.thisWeek') : format.formatDateRange(dates[0], dates.at(-1));
    return t('shopping.estimate.covers', { dates: datesText, count: householdSize });
  }

  return (
    <BudgetCard
      caption={formatCaption()}
      total={sumPrices([estimate.total, spent])}
      totalText={formatEstimate(estimate, textContext)}
      budget={list.budget}
      note={
        list.budget !== null && spent > 0
          ? t('shopping.budget.spentNote', { amount: formatRoundedMoney(spent, format) })
          : null
      }
      onPress={onPress}
    />
  );
}
