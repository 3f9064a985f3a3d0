import { toCalendarDate } from '@thyme-left/domain/dates';
import { isNewActiveDate, STREAK_ID } from '@thyme-left/domain/progress';
import { saveDeviceValue } from './deviceValues';
import { expireMilestones } from './progress/expireMilestones';
import { applyClockCorrection, applyTimeZoneChange, saveActiveDate } from './progress/streakWrites';

export function createProgressActions({ database, services }) {
  /** Counts today toward the streak, once. */
  function recordActiveDay() {
    const now = services.clock.now();
    const today = toCalendarDate(now);

    return database.runTransaction(async (repositories) => {
      await applyClockCorrection(repositories, today);
      if (isNewActiveDate(await repositories.streaks.getById(STREAK_ID), today)) {
        await expireMilestones(repositories);
        await applyTimeZoneChange(repositories, now);
        await saveActiveDate(repositories, today);
      }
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
