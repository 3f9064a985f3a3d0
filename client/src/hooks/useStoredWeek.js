import { getWeekEnd } from '@thyme-left/domain/dates';
import { useMemo } from 'react';
import { useDatabaseQuery } from './useDatabaseQuery';
import { usePlanInput } from './usePlanInput';
import { useStoreValue } from './useStoreValue';

/**
 * Returns { input, query } for any week. The slots of a week before the planner store's history come from query,
 * and input is null until they have loaded.
 */
export function useStoredWeek(weekStart) {
  const storeInput = usePlanInput(weekStart);
  const startDate = storeInput.plan.weekStart;
  const isArchived = useStoreValue('planner', (state) => startDate < state.historyStart);
  const query = useDatabaseQuery({
    key: ['archivedPlanSlots', startDate],
    tableNames: ['planSlots'],
    read: ({ planSlots }) => planSlots.listBetween(startDate, getWeekEnd(startDate)),
    isEnabled: isArchived,
  });
  const archivedSlots = query.data;
  const archivedInput = useMemo(
    () => (archivedSlots ? { ...storeInput, plan: { ...storeInput.plan, slots: archivedSlots } } : null),
    [storeInput, archivedSlots],
  );

  return { input: isArchived ? archivedInput : storeInput, query };
}
