import { getWeekEnd, getWeekStart } from '@thyme-left/domain/dates';
import { MAIN_LIST_ID, sumPurchases } from '@thyme-left/domain/shopping';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useProfile, useToday } from './useStoreValue';

/** Returns the total of the purchases in the week of weekStart. */
export function useWeekSpending(weekStart) {
  const { data: purchases = [] } = useDatabaseQuery({
    key: ['weekPurchases', weekStart],
    tableNames: ['purchases'],
    read: (repositories) => repositories.purchases.listBetween(weekStart, getWeekEnd(weekStart)),
  });
  return sumPurchases(purchases);
}

/** Returns how much of a list's budget is spent. The main list has the budget of the last week that it covers. */
export function useSpentBudget({ id, planDates }) {
  const today = useToday();
  const weekStartsOn = useProfile((profile) => profile.weekStartsOn);
  const lastDate = planDates.findLast((date) => date >= today) ?? today;
  const spent = useWeekSpending(getWeekStart(lastDate, weekStartsOn));
  return id === MAIN_LIST_ID ? spent : 0;
}
