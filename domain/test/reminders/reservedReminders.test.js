import { toLocalInstant } from '../../src/dates/index.js';
import { buildReminderSchedule } from '../../src/reminders/index.js';
import { getDateIn, NOW, TODAY } from '../pantry/pantryFixtures.js';

function listDates(state) {
  return buildReminderSchedule({ now: NOW, profile: {}, ...state }).map((reminder) => reminder.date);
}

describe('the 7 PM reminder', () => {
  const profile = { reminder7pm: true };
  const streak = { current: 3, freezes: 0, lastActiveDate: TODAY };

  test('skips the day on which the app was opened', () => {
    expect(listDates({ profile, streak })).toEqual([toLocalInstant(getDateIn(1), '19:00')]);
  });

  test('covers one more day for each freeze', () => {
    expect(listDates({ profile, streak: { ...streak, freezes: 2 } })).toHaveLength(3);
  });

  test('needs a streak of 3 days', () => {
    expect(listDates({ profile, streak: { ...streak, current: 2 } })).toEqual([]);
  });

  test('is absent when switched off', () => {
    expect(listDates({ profile: { reminder7pm: false }, streak })).toEqual([]);
  });
});

test.each([
  ['2027-01-11', '12:00', '2027-01-17'],
  ['2027-01-17', '17:59', '2027-01-17'],
  ['2027-01-17', '18:00', '2027-01-24'],
])('on %s at %s schedules the recap for %s at 18:00', (date, time, expectedDate) => {
  const dates = listDates({ now: toLocalInstant(date, time), profile: { isOnboarded: true, reminderRecap: true } });

  expect(dates).toEqual([toLocalInstant(expectedDate, '18:00')]);
});

test('schedules no recap before onboarding, which also follows an erase', () => {
  expect(listDates({ profile: { isOnboarded: false, reminderRecap: true } })).toEqual([]);
});

describe('the trial reminder', () => {
  const trialEndsAt = '2027-01-18T10:00:00.000Z';

  test('fires 2 days before the trial ends', () => {
    expect(listDates({ entitlement: { active: true, trialEndsAt } })).toEqual([new Date('2027-01-16T10:00:00.000Z')]);
  });

  test('is absent once the entitlement has ended', () => {
    expect(listDates({ entitlement: { active: false, trialEndsAt } })).toEqual([]);
  });
});

test('schedules running timers but not paused ones', () => {
  const endDate = toLocalInstant(TODAY, '12:10');
  const timers = [
    { id: 'rice', kind: 'cooking', label: 'Rice', endsAt: endDate.toISOString() },
    { id: 'eggs', kind: 'cooking', label: 'Eggs', endsAt: null },
  ];

  expect(listDates({ timers })).toEqual([endDate]);
});
