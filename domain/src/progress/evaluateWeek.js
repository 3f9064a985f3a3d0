import { sumBy } from 'es-toolkit';
import { getWeekEnd } from '../dates/calendarDate.js';
import { groupActivities, XP_RULES } from './activities.js';
import { listWeekChallenges } from './challenges.js';
import { countWeekMetrics, omitZeroCounts } from './metrics.js';

/** The tables whose rows evaluateWeek reads. Each has a date column. */
export const PROGRESS_SOURCE_TABLES = ['cookEvents', 'pantryEvents', 'foodLogs', 'purchases', 'workouts', 'streakDays'];

/**
 * Returns the { counts, xpEvents } of the week of weekStart. records holds its rows by table name.
 * The result and its ids depend on nothing else, so evaluating again awards nothing twice.
 */
export function evaluateWeek({ weekStart, today, records }) {
  const activities = groupActivities(records);
  const metricCounts = countWeekMetrics({ activities, records, hasWeekEnded: today > getWeekEnd(weekStart) });
  const completeChallenges = listWeekChallenges(weekStart, metricCounts).filter((challenge) => challenge.isComplete);
  const xpEvents = [...listActivityEvents(activities), ...completeChallenges.map(createBonusEvent)];
  const xp = sumBy(xpEvents, (event) => event.points);

  return { counts: omitZeroCounts({ ...metricCounts, challenges: completeChallenges.length, xp }), xpEvents };
}

function listActivityEvents(activities) {
  return Object.entries(activities).flatMap(([type, sourceEvents]) =>
    sourceEvents.map(({ id, date, title, name }) => ({
      id: `${type}:${id}`,
      date,
      type,
      subject: title ?? name,
      points: XP_RULES[type].points,
    })),
  );
}

function createBonusEvent({ id, weekStart, bonus }) {
  return { id: `challenge:${weekStart}:${id}`, date: weekStart, type: 'challenge', subject: id, points: bonus };
}
