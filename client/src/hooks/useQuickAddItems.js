import { addDays } from '@thyme-left/domain/dates';
import { isFoodAllowed } from '@thyme-left/domain/foods';
import { listQuickAddItems } from '@thyme-left/domain/pantry';
import { useMemo } from 'react';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useProfile, useToday } from './useStoreValue';

const HISTORY_DAYS = 180;
const MAX_FREQUENT_FOOD_COUNT = 24;

/**
 * Returns drafts of the foods that the household buys most, then common ones, without those that the profile excludes.
 */
export function useQuickAddItems() {
  const profile = useProfile();
  const startDate = addDays(useToday(), -HISTORY_DAYS);
  const { data: purchaseCounts } = useDatabaseQuery({
    key: ['purchaseCounts', startDate],
    tableNames: ['pantryEvents'],
    read: (repositories) => repositories.pantryEvents.countPurchases({ startDate, limit: MAX_FREQUENT_FOOD_COUNT }),
  });

  return useMemo(
    () => listQuickAddItems(purchaseCounts).filter((draft) => isFoodAllowed(draft, profile)),
    [purchaseCounts, profile],
  );
}
