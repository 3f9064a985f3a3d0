import { startTestRuntime } from '../support/testRuntime';
import { listRows, saveWorkouts } from './workoutFixtures';

let runtime;
let workouts;

beforeEach(async () => {
  runtime = await startTestRuntime();
  workouts = runtime.actions.workouts;
  await saveWorkouts(runtime, {
    '2027-01-01': [{ weight: 100 }],
    '2027-01-04': [{ weight: 1050 }, { weight: 95 }],
    '2027-01-08': [{ weight: 110 }],
  });
});

async function listRecordWeights() {
  const records = await runtime.database.runQuery(({ personalRecords }) =>
    personalRecords.listByExercise('bench_press'),
  );
  return records.map((record) => record.weight);
}

test('recomputes later records when a mistyped set is corrected', async () => {
  await workouts.correctSetLog('2027-01-04/0', { weight: 105 });

  expect(await listRecordWeights()).toEqual([100, 105, 110]);
});

test('restores the records when a correction is undone', async () => {
  const { undo } = await workouts.correctSetLog('2027-01-04/0', { weight: 105 });
  await undo();

  expect(await listRecordWeights()).toEqual([100, 1050]);
});

test('removes the record of a deleted set', async () => {
  await workouts.deleteSetLog('2027-01-04/0');

  expect(await listRecordWeights()).toEqual([100, 110]);
});

test('removes the sets and the record of a deleted workout', async () => {
  await workouts.deleteWorkout('2027-01-04');

  expect(await listRows(runtime, 'setLogs')).toHaveLength(2);
  expect(await listRecordWeights()).toEqual([100, 110]);
});

test('deletes a workout with its only set', async () => {
  await workouts.deleteSetLog('2027-01-08/0');

  expect(await listRows(runtime, 'workouts')).toMatchObject([{ id: '2027-01-01' }, { id: '2027-01-04' }]);
});

test('counts a set that is added to a finished workout', async () => {
  await workouts.copySetLog('2027-01-01/0', { weight: 102.5 });

  expect(await listRecordWeights()).toEqual([102.5, 1050]);
});

test('removes a record that a backdated workout had already beaten', async () => {
  await saveWorkouts(runtime, { '2026-12-28': [{ weight: 120 }] });

  expect(await listRecordWeights()).toEqual([120, 1050]);
});

test('keeps the exact weight when only the reps are corrected in another unit', async () => {
  await runtime.actions.settings.updateProfile({ weightUnit: 'kg' });
  await workouts.correctSetLog('2027-01-01/0', { weight: 45.4, reps: 6 });
  const [set] = await listRows(runtime, 'setLogs');

  expect(set).toMatchObject({ weight: 100, weightUnit: 'lb', reps: 6 });
});
