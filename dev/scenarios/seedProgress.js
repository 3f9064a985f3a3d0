import { addDays } from '@thyme-left/domain/dates';
import { advanceStreak, findNewMilestones, listFrozenDates, STREAK_ID } from '@thyme-left/domain/progress';
import { rangeRight } from 'es-toolkit';

const HISTORY_DAY_COUNT = 56;

// Three missed days in a row end an earlier streak, which leaves one of 12 days. Freezes cover the others.
const MISSED_DAYS_AGO = [12, 13, 14, 19, 33];

/** Stores the active days of the sample kitchen. Its XP comes from the events of the other seeds. */
export async function seedProgress({ actions, database, stores }, { today, scale }) {
  const activeDates = rangeRight(HISTORY_DAY_COUNT * scale)
    .filter((daysAgo) => !MISSED_DAYS_AGO.includes(daysAgo))
    .map((daysAgo) => addDays(today, -daysAgo));
  const days = [];
  let streak = null;
  for (const activeDate of activeDates) {
    days.push(...listFrozenDates(streak, activeDate).map((date) => ({ date, status: 'frozen' })));
    days.push({ date: activeDate, status: 'active' });
    streak = advanceStreak(streak, activeDate);
  }

  await database.runTransaction(async (repositories) => {
    await repositories.streakDays.saveAll(days.map((day) => ({ ...day, id: day.date })));
    await repositories.streaks.save({ id: STREAK_ID, ...streak });
  });
  await actions.progress.markMilestonesSeen(findNewMilestones(stores.progress.getState(), null).nextSeenMilestones);
}
