import {
  buildRecap,
  getLatestRecapWeekEnd,
  getProgressWeekStart,
  getRecapRangeStart,
  resolveRecapWeekEnd,
  summarizeWeek,
} from '@thyme-left/domain/progress';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useNow } from './useNow';
import { useToday } from './useStoreValue';

const EVENT_TABLE_NAMES = ['pantryEvents', 'cookEvents'];

export function useLatestRecapWeekEnd() {
  return getLatestRecapWeekEnd(useNow());
}

/** Returns the week summary of the latest recap, or null while it loads and when that week has no events. */
export function useLatestWeekSummary() {
  const weekEnd = useLatestRecapWeekEnd();
  const { data: summary } = useDatabaseQuery({
    key: ['weekSummary', weekEnd],
    tableNames: EVENT_TABLE_NAMES,
    read: async (repositories) =>
      summarizeWeek({ weekEnd, ...(await readEvents(repositories, getProgressWeekStart(weekEnd), weekEnd)) }),
  });
  return summary && !summary.isEmpty ? summary : null;
}

/** The query's data is the recap of the week of requestedDate, by default the latest, with hasEarlierWeeks. */
export function useRecapQuery(requestedDate, latestWeekEnd) {
  const today = useToday();

  async function readRecap(repositories) {
    const firstDate = (await repositories.progressWeeks.getFirstWeekStart()) ?? today;
    const weekEnd = resolveRecapWeekEnd(requestedDate, { firstDate, latestWeekEnd, today });
    const recap = buildRecap({ weekEnd, ...(await readEvents(repositories, getRecapRangeStart(weekEnd), weekEnd)) });
    return { ...recap, hasEarlierWeeks: firstDate < recap.weekStart };
  }

  return useDatabaseQuery({
    key: ['recap', requestedDate, latestWeekEnd, today],
    tableNames: [...EVENT_TABLE_NAMES, 'progressWeeks'],
    keepsPreviousData: true,
    read: readRecap,
  });
}

async function readEvents({ pantryEvents, cookEvents }, startDate, endDate) {
  return {
    pantryEvents: await pantryEvents.listBetween(startDate, endDate),
    cookEvents: await cookEvents.listBetween(startDate, endDate),
  };
}
