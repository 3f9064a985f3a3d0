import { BACKUP_TABLES } from '@thyme-left/domain/backup';
import { startTestRuntime } from '../support/testRuntime';
import { setTimeZone } from '../support/timeZone';
import { getProgressState, openAppDaily } from './progressFixtures';

/** Returns to the foreground at instant, and resolves to the streak. */
async function openAppAt(runtime, instant) {
  runtime.services.clock.setNow(instant);
  return readStreak(runtime);
}

async function readStreak(runtime) {
  await runtime.database.waitUntilIdle();
  return getProgressState(runtime).streak;
}

test('starts the streak when onboarding ends', async () => {
  const runtime = await startTestRuntime({ profile: { isOnboarded: false } });
  expect(await readStreak(runtime)).toBeNull();

  await runtime.actions.settings.completeOnboarding();

  expect(await readStreak(runtime)).toEqual({
    current: 1,
    best: 1,
    freezes: 0,
    lastActiveDate: '2027-01-11',
    daysSinceFreeze: 1,
  });
});

test('counts a cold start on the next day', async () => {
  const { services, database, stop } = await startTestRuntime();
  stop();
  await database.waitUntilIdle();
  services.clock.advance({ days: 1 });

  expect(await readStreak(await startTestRuntime({ services }))).toMatchObject({ current: 2 });
});

test('counts several returns to the foreground on one date once', async () => {
  expect(await openAppAt(await startTestRuntime(), '2027-01-11T23:59')).toMatchObject({ current: 1 });
});

test('does not count a date that begins while the app is in the background', async () => {
  const runtime = await startTestRuntime();
  jest.spyOn(runtime.services.clock, 'isInForeground').mockReturnValue(false);

  expect(await openAppAt(runtime, '2027-01-12T00:00')).toMatchObject({ current: 1 });
});

test('changes nothing when the clock is set backward and then corrected', async () => {
  const runtime = await startTestRuntime();
  await openAppDaily(runtime, 7);
  const expectedStreak = await readStreak(runtime);

  expect(await openAppAt(runtime, '2027-01-02T12:00')).toEqual(expectedStreak);
  expect(await openAppAt(runtime, '2027-01-18T13:00')).toEqual(expectedStreak);
});

test('restores the streak when a clock that was set far forward is corrected', async () => {
  const runtime = await startTestRuntime();
  await openAppDaily(runtime, 7);
  const expectedStreak = await readStreak(runtime);
  await openAppAt(runtime, '2028-01-18T12:00');

  expect(await openAppAt(runtime, '2027-01-18T13:00')).toEqual(expectedStreak);
});

test('counts the date on which a clock that was set far forward is corrected', async () => {
  const runtime = await startTestRuntime();
  await openAppDaily(runtime, 2);
  await openAppAt(runtime, '2027-02-13T12:00');

  expect(await openAppAt(runtime, '2027-01-14T12:00')).toMatchObject({ current: 4, lastActiveDate: '2027-01-14' });
});

test('does not restore an ended streak when the clock is set back to a missed date', async () => {
  const runtime = await startTestRuntime();
  await openAppDaily(runtime, 2);
  const expectedStreak = await openAppAt(runtime, '2027-01-20T12:00');

  expect(await openAppAt(runtime, '2027-01-14T12:00')).toEqual(expectedStreak);
});

test.each([
  { arrival: '2027-01-13T21:00', expectedLength: 3 },
  { arrival: '2027-01-14T09:00', expectedLength: 1 },
])('has length $expectedLength at $arrival after the date line skips January 12', async (example) => {
  setTimeZone('America/Los_Angeles');
  const runtime = await startTestRuntime({ now: '2027-01-11T22:00' });
  await readStreak(runtime);

  setTimeZone('Australia/Sydney');

  expect(await openAppAt(runtime, example.arrival)).toMatchObject({ current: example.expectedLength });
});

test('counts a date once when the date line repeats it', async () => {
  setTimeZone('Pacific/Auckland');
  const runtime = await startTestRuntime({ now: '2027-01-11T09:00' });

  setTimeZone('Pacific/Honolulu');

  expect(await openAppAt(runtime, '2027-01-10T20:00')).toMatchObject({ current: 1 });
  expect(await openAppAt(runtime, '2027-01-11T09:00')).toMatchObject({ current: 1 });
  expect(await openAppAt(runtime, '2027-01-12T09:00')).toMatchObject({ current: 2 });
});

test('counts the local date after travel east', async () => {
  setTimeZone('America/New_York');
  const runtime = await startTestRuntime({ now: '2027-01-11T09:00' });

  setTimeZone('Europe/Berlin');

  expect(await openAppAt(runtime, '2027-01-11T19:00-05:00')).toMatchObject({
    current: 2,
    lastActiveDate: '2027-01-12',
  });
});

test('continues the streak of a backup that is restored on the next day', async () => {
  const source = await startTestRuntime();
  await openAppDaily(source, 3);
  const tables = await source.database.runQuery(({ backup }) => backup.readTables(BACKUP_TABLES));
  const target = await startTestRuntime({ now: '2027-01-15T12:00' });

  await target.actions.privacy.restoreBackup({ tables });

  expect(await readStreak(target)).toMatchObject({ current: 5 });
});
