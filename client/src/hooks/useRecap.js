import {
  buildRecap,
  getLatestRecapWeekEnd,
  getProgressWeekStart,
  getRecapRangeEnd,
  getRecapRangeStart,
  resolveRecapWeekEnd,
  summarizeWeek,
} from '@thyme-left/domain/progress';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useNow } from './useNow';
import { useRuntime } from './useRuntime';
import { useToday } from './useStoreValue';

const SOURCE_TABLE_NAMES = ['pantryEvents', 'cookEvents', 'pantryItems'];

export function useLatestRecapWeekEnd() {
  return getLatestRecapWeekEnd(useNow());
}

/** Returns the week summary of the latest recap, or null while it loads and when that week has no events. */
export function useLatestWeekSummary() {
  const weekEnd = useLatestRecapWeekEnd();
  const readRecords = useRecordReader();
  const { data: summary } = useDatabaseQuery({
    key: ['weekSummary', weekEnd],
    tableNames: SOURCE_TABLE_NAMES,
    read: async (repositories) =>
      summarizeWeek({ weekEnd, ...(await readRecords(repositories, getProgressWeekStart(weekEnd), weekEnd)) }),
  });
  return summary && !summary.isEmpty ? summary : null;
}

/** The query's data is the recap of the week of requestedDate, by default the latest, with hasEarlierWeeks. */
export function useRecapQuery(requestedDate, latestWeekEnd) {
  const today = useToday();
  const readRecords = useRecordReader();

  async function readRecap(repositories) {
    const firstDate = (await repositories.progressWeeks.getFirstWeekStart()) ?? today;
    const weekEnd = resolveRecapWeekEnd(requestedDate, { firstDate, latestWeekEnd, today });
    const recap = buildRecap({ weekEnd, ...(await readRecords(repositories, getRecapRangeStart(weekEnd), weekEnd)) });
    return { ...recap, hasEarlierWeeks: firstDate < recap.weekStart };
  }

  return useDatabaseQuery({
    key: ['recap', requestedDate, latestWeekEnd, today],
    tableNames: [...SOURCE_TABLE_NAMES, 'progressWeeks'],
    keepsPreviousData: true,
    read: readRecap,
  });
}

/** Returns the function that reads the records of the weeks from startDate to weekEnd. */
function useRecordReader() {
  const { stores } = useRuntime();

  return async ({ pantryEvents, cookEvents }, startDate, weekEnd) => ({
    pantryEvents: await pantryEvents.listBetween(startDate, getRecapRangeEnd(weekEnd)),
    cookEvents: await cookEvents.listBetween(startDate, weekEnd),
    pantryItems: stores.pantry.getState().pantryItems,
  });
}
