import { createTableRepository } from '../createTableRepository';

export function createProgressRepository(session) {
  const streakDays = createTableRepository(session, 'streakDays');
  const xpEvents = createTableRepository(session, 'xpEvents');
  const progressWeeks = createCountsRepository(session, 'progressWeeks');

  async function hasRowBefore(date) {
    const days = await streakDays.listWhere('date < ?', [date], { orderBy: 'date', limit: 1 });
    return days.length > 0;
  }

  async function listDatesFrom(startDate) {
    const days = await streakDays.listWhere('date >= ?', [startDate], { orderBy: 'date' });
    return days.map((day) => day.date);
  }

  /** Resolves to the Monday of the first week that has any count, or to null. */
  async function getFirstWeekStart() {
    const [firstWeek] = await progressWeeks.listWhere('true', [], { orderBy: 'id', limit: 1 });
    return firstWeek?.id ?? null;
  }

  /** Resolves to the most recently awarded events that are dated startDate or later. */
  function listLatest({ startDate, limit }) {
    return xpEvents.listWhere('date >= ?', [startDate], { orderBy: 'at DESC, date DESC, points DESC', limit });
  }

  return {
    streaks: createTableRepository(session, 'streaks'),
    streakDays: { ...streakDays, hasRowBefore, listDatesFrom },
    xpEvents: { ...xpEvents, listLatest },
    progressWeeks: { ...progressWeeks, getFirstWeekStart },
    progressTotals: createCountsRepository(session, 'progressTotals'),
  };
}

/** For a table of { id, counts }, in which empty counts have no row. */
function createCountsRepository(session, tableName) {
  const table = createTableRepository(session, tableName);
  return {
    ...table,
    getCounts: async (id) => (await table.getById(id))?.counts ?? {},
    saveCounts: (id, counts) => (Object.keys(counts).length > 0 ? table.save({ id, counts }) : table.remove(id)),
  };
}
