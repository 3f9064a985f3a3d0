import { addDays, toCalendarDate } from '@thyme-left/domain/dates';
import {
  advanceStreak,
  CLOCK_CORRECTION_DAYS,
  findSkippedDate,
  getStreakNotice,
  isClockCorrection,
  listFrozenDates,
  rebuildStreak,
  STREAK_ID,
} from '@thyme-left/domain/progress';
import { partition } from 'es-toolkit';
import { readDeviceValue, saveDeviceValue } from '../deviceValues';

/** date must be later than the streak's lastActiveDate. */
export async function saveActiveDate(repositories, date) {
  const streak = await repositories.streaks.getById(STREAK_ID);
  const frozenDays = listFrozenDates(streak, date).map((frozenDate) => createStreakDay(frozenDate, 'frozen'));

  await repositories.streakDays.saveAll([...frozenDays, createStreakDay(date, 'active')]);
  await saveStreak(repositories, advanceStreak(streak, date), getStreakNotice(streak, date));
}

/** Stores the UTC offset of now, and counts as active a date that the change from the previous offset skipped. */
export async function applyTimeZoneChange(repositories, now) {
  const offsetMinutes = -now.getTimezoneOffset();
  const previousOffsetMinutes = (await readDeviceValue(repositories, 'utcOffsetMinutes')) ?? offsetMinutes;
  const offsetShiftMinutes = offsetMinutes - previousOffsetMinutes;
  const streak = await repositories.streaks.getById(STREAK_ID);
  const skippedDate = streak && findSkippedDate({ ...streak, today: toCalendarDate(now), offsetShiftMinutes });

  await saveDeviceValue(repositories, 'utcOffsetMinutes', offsetMinutes);
  if (skippedDate) {
    await saveActiveDate(repositories, skippedDate);
  }
}

/** Removes the days that were counted while the clock was set far forward, and restores the streak before them. */
export async function applyClockCorrection(repositories, today) {
  const { streakDays } = repositories;
  const recordedDates = await streakDays.listDatesFrom(addDays(today, -CLOCK_CORRECTION_DAYS));
  if (!isClockCorrection(recordedDates, today)) {
    return;
  }
  const [pastDays, futureDays] = partition(await streakDays.listAll(), (day) => day.date <= today);
  const activeDates = pastDays.filter((day) => day.status === 'active').map((day) => day.date);

  await streakDays.removeAll(futureDays.map((day) => day.id));
  await saveStreak(repositories, rebuildStreak(activeDates), null);
}

async function saveStreak(repositories, streak, notice) {
  await repositories.streaks.save({ id: STREAK_ID, ...streak });
  await saveDeviceValue(repositories, 'streakNotice', notice);
}

function createStreakDay(date, status) {
  return { id: date, date, status };
}
