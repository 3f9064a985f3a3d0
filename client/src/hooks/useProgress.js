import {
  getLevelStatus,
  getMetricValue,
  getProgressWeekStart,
  listAchievements,
  listWeekChallenges,
  projectStreak,
} from '@thyme-left/domain/progress';
import { useMemo } from 'react';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useStoreValue, useToday } from './useStoreValue';

export function useProgressState() {
  return useStoreValue('progress', (state) => state);
}

export function useStreak() {
  const streak = useStoreValue('progress', (state) => state.streak);
  return projectStreak(streak, useToday());
}

function useTotal(metric) {
  return useStoreValue('progress', (state) => getMetricValue(state.totals, metric));
}

export function useLevelStatus() {
  return getLevelStatus(useTotal('xp'));
}

export function useAchievements() {
  const progressState = useProgressState();
  return useMemo(() => listAchievements(progressState), [progressState]);
}

export function useChallengesQuery() {
  const weekStart = getProgressWeekStart(useToday());
  return useDatabaseQuery({
    key: ['challenges', weekStart],
    tableNames: ['progressWeeks'],
    read: async ({ progressWeeks }) => listWeekChallenges(weekStart, await progressWeeks.getCounts(weekStart)),
  });
}

/** The query's data is { statusByDate, hasEarlierDates }. A missed date has no status. */
export function useStreakDaysQuery(startDate, endDate) {
  return useDatabaseQuery({
    key: ['streakDays', startDate, endDate],
    tableNames: ['streakDays'],
    keepsPreviousData: true,
    read: async ({ streakDays }) => {
      const days = await streakDays.listBetween(startDate, endDate);
      return {
        statusByDate: Object.fromEntries(days.map(({ date, status }) => [date, status])),
        hasEarlierDates: await streakDays.hasRowBefore(startDate),
      };
    },
  });
}
