import { toCalendarDate } from '@thyme-left/domain/dates';
import {
  advanceStreak,
  getStreakNotice,
  isNewActiveDate,
  listFrozenDates,
  STREAK_ID,
} from '@thyme-left/domain/progress';
import { saveDeviceValue } from './deviceValues';

export function createProgressActions({ database, services }) {
  /** Counts today toward the streak, once. */
  function recordActiveDay() {
    const today = toCalendarDate(services.clock.now());

    return database.runTransaction(async (repositories) => {
      const streak = await repositories.streaks.getById(STREAK_ID);
      if (!isNewActiveDate(streak, today)) {
        return;
      }
      const frozenDays = listFrozenDates(streak, today).map((date) => ({ id: date, date, status: 'frozen' }));
      await repositories.streakDays.saveAll([...frozenDays, { id: today, date: today, status: 'active' }]);
      await repositories.streaks.save({ id: STREAK_ID, ...advanceStreak(streak, today) });
      await saveDeviceValue(repositories, 'streakNotice', getStreakNotice(streak, today));
    });
  }

  function setDeviceValue(id, value) {
    return database.runTransaction((repositories) => saveDeviceValue(repositories, id, value));
  }

  return {
    recordActiveDay,
    dismissStreakNotice: () => setDeviceValue('streakNotice', null),
    markMilestonesSeen: (seenMilestones) => setDeviceValue('seenMilestones', seenMilestones),
    markRecapSeen: (weekEnd) => setDeviceValue('seenRecapWeekEnd', weekEnd),
  };
}
