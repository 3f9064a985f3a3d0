import { buildNutritionDays, getGoals } from '@thyme-left/domain/nutrition';
import { useId, useMemo } from 'react';
import { findRecipe } from '../store/recipeSelectors';
import { useHasFeature } from './useAccount';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useProfile, useStoreValue } from './useStoreValue';

const LATEST_LOG_COUNT = 150;

/** Reads only the rows from startDate to endDate. The query's data is the result of buildNutritionDays. */
export function useNutritionDays(startDate, endDate) {
  const recipeState = useStoreValue('recipes', (state) => state);
  const query = useDatabaseQuery({
    key: ['nutritionRecords', startDate, endDate],
    tableNames: ['foodLogs', 'planSlots', 'slotOverrides'],
    read: async ({ foodLogs, planSlots, slotOverrides }) => ({
      foodLogs: await foodLogs.listBetween(startDate, endDate),
      planSlots: await planSlots.listBetween(startDate, endDate),
      slotOverrides: await slotOverrides.listBetween(startDate, endDate),
    }),
  });
  const records = query.data;
  const days = useMemo(
    () =>
      records && buildNutritionDays({ startDate, endDate, records, findRecipe: (id) => findRecipe(recipeState, id) }),
    [startDate, endDate, records, recipeState],
  );

  return { data: days, isPending: query.isPending, isError: query.isError, refetch: query.refetch };
}

/** Returns { day, isPending, isError, refetch }. day is undefined unless the read has succeeded. */
export function useNutritionDay(date) {
  const { data: days, ...query } = useNutritionDays(date, date);
  return { day: days?.[0], ...query };
}

/** Reads once for each mount, so that adding a recent entry does not reorder the list between two taps. */
export function useLatestLogsQuery() {
  const mountId = useId();
  return useDatabaseQuery({
    key: ['latestFoodLogs', mountId],
    tableNames: [],
    read: ({ foodLogs }) => foodLogs.listLatest(LATEST_LOG_COUNT),
  });
}

export function useGoals() {
  return getGoals(useProfile());
}

export function useHasFullNutrition() {
  return useHasFeature('fullNutrition');
}
