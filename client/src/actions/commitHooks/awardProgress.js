import { getWeekEnd, toCalendarDate } from '@thyme-left/domain/dates';
import {
  evaluateWeek,
  getProgressWeekStart,
  PROGRESS_SOURCE_TABLES,
  TOTALS_ID,
  updateTotals,
} from '@thyme-left/domain/progress';
import { compact, differenceBy, isEqual, uniq, zipObject } from 'es-toolkit';

/**
 * Derives the XP and the counts of each changed week from the rows that it has now, so an undo or a deletion
 * takes back exactly what its rows had earned. A pulled change triggers nothing: of the source tables only
 * purchases is shared, and a household's grocery run counts at the next local change of its week.
 */
export async function awardProgress(repositories, { changes, origin, now }) {
  const changedDates = origin === 'sync' ? [] : uniq(changes.flatMap(listAffectedDates));

  for (const weekStart of uniq(changedDates.map(getProgressWeekStart))) {
    const records = await readWeekRecords(repositories, weekStart);
    const { counts, xpEvents } = evaluateWeek({ weekStart, today: toCalendarDate(now), records });
    await replaceXpEvents(repositories, { weekStart, xpEvents, now });
    await replaceCounts(repositories, { weekStart, counts });
  }
}

function listAffectedDates({ tableName, before, after }) {
  const rows = compact([before, after]);
  if (tableName === 'streaks') {
    // The week of the previous active date may have ended since, which decides whether it was free of waste.
    return rows.map((row) => row.lastActiveDate);
  }
  return PROGRESS_SOURCE_TABLES.includes(tableName) ? rows.map((row) => row.date) : [];
}

async function readWeekRecords(repositories, weekStart) {
  const listWeekRows = (tableName) => repositories[tableName].listBetween(weekStart, getWeekEnd(weekStart));
  return zipObject(PROGRESS_SOURCE_TABLES, await Promise.all(PROGRESS_SOURCE_TABLES.map(listWeekRows)));
}

async function replaceXpEvents(repositories, { weekStart, xpEvents, now }) {
  const storedEvents = await repositories.xpEvents.listBetween(weekStart, getWeekEnd(weekStart));
  const staleEvents = differenceBy(storedEvents, xpEvents, (event) => event.id);
  const newEvents = differenceBy(xpEvents, storedEvents, (event) => event.id);

  if (staleEvents.length > 0) {
    await repositories.xpEvents.removeAll(staleEvents.map((event) => event.id));
  }
  await repositories.xpEvents.saveAll(newEvents.map((event) => ({ ...event, at: now.toISOString() })));
}

async function replaceCounts({ progressWeeks, progressTotals }, { weekStart, counts }) {
  const previousCounts = await progressWeeks.getCounts(weekStart);
  if (!isEqual(counts, previousCounts)) {
    const totals = await progressTotals.getCounts(TOTALS_ID);
    await progressWeeks.saveCounts(weekStart, counts);
    await progressTotals.saveCounts(TOTALS_ID, updateTotals(totals, { previousCounts, counts }));
  }
}
