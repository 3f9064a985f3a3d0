import { MAX_SET_COUNT, WORKOUT_RECORD_SCHEMAS } from '@thyme-left/domain/workouts';
import { TODAY, startTestRuntime } from '../support/testRuntime';
import { getActiveWorkout, listRows, listTimers, saveWorkouts } from './workoutFixtures';

let runtime;
let workouts;

beforeEach(async () => {
  runtime = await startTestRuntime();
  workouts = runtime.actions.workouts;
});

const listBenchSets = () => getActiveWorkout(runtime).entries[0].sets;
const listExerciseIds = () => getActiveWorkout(runtime).entries.map((entry) => entry.exerciseId);
const getSetKey = (index) => ({ exerciseId: 'bench_press', setId: listBenchSets()[index].id });
const logBenchSet = (index, input = { weight: 135 }) => workouts.logSet({ ...getSetKey(index), input });

function startBenchWorkout({ setCount = 3, ...fields } = {}) {
  return workouts.startWorkout({
    name: 'Push',
    targets: [{ exerciseId: 'bench_press', setCount, targetCount: 8 }],
    ...fields,
  });
}

describe('starting', () => {
  test('prefills each set from the latest workout and repeats its last set', async () => {
    await saveWorkouts(runtime, {
      '2027-01-08': [
        { weight: 135, reps: 8 },
        { weight: 145, reps: 6 },
      ],
      '2027-01-01': [{ weight: 95 }],
    });
    await startBenchWorkout();

    expect(listBenchSets()).toMatchObject([
      { weight: 135, reps: 8 },
      { weight: 145, reps: 6 },
      { weight: 145, reps: 6 },
    ]);
  });

  test('keeps a workout in progress when another is started', async () => {
    await startBenchWorkout();
    await workouts.startWorkout({ name: 'Legs' });

    expect(getActiveWorkout(runtime).name).toBe('Push');
  });

  test('resumes the sets and the rest timer after a restart', async () => {
    await startBenchWorkout();
    await logBenchSet(0);
    runtime.stop();
    runtime = await startTestRuntime({ services: runtime.services });

    expect(listBenchSets()[0]).toMatchObject({ weight: 135, isLogged: true });
    expect(listTimers(runtime)).toMatchObject([{ kind: 'rest', durationSeconds: 90, label: 'Next: Bench press' }]);
  });
});

describe('sets and exercises', () => {
  test('carries a new weight over to the later sets that had the old one', async () => {
    await saveWorkouts(runtime, { '2027-01-08': [{ weight: 135 }, { weight: 135 }, { weight: 95 }] });
    await startBenchWorkout();
    await logBenchSet(0, { weight: 140 });

    expect(listBenchSets().map((set) => set.weight)).toEqual([140, 140, 95]);
  });

  test('does not carry a weight over to a logged set', async () => {
    await startBenchWorkout();
    await logBenchSet(0);
    await logBenchSet(1);
    await workouts.editSet({ ...getSetKey(0), input: { weight: 115 } });

    expect(listBenchSets()[1].weight).toBe(135);
  });

  test.each([{}, { weight: -5 }, { weight: 135, reps: 0 }])(
    'refuses to log a first set with input %j',
    async (input) => {
      await startBenchWorkout();

      await expect(logBenchSet(0, input)).rejects.toMatchObject({ name: 'ZodError' });
    },
  );

  test('reports a record once when the same set is repeated', async () => {
    await saveWorkouts(runtime, { '2027-01-08': [{ weight: 130 }] });
    await startBenchWorkout();
    const outcomes = [await logBenchSet(0), await logBenchSet(1)];

    expect(outcomes.map(({ result }) => result.isRecord)).toEqual([true, false]);
  });

  test('adds no set beyond the limit', async () => {
    await startBenchWorkout({ setCount: MAX_SET_COUNT });
    await workouts.addSet('bench_press');

    expect(listBenchSets()).toHaveLength(MAX_SET_COUNT);
  });

  test('adds an exercise only once', async () => {
    await startBenchWorkout();
    await workouts.addExercises(['plank', 'bench_press']);

    expect(listExerciseIds()).toEqual(['bench_press', 'plank']);
  });

  test('keeps the position of a replaced exercise', async () => {
    await startBenchWorkout();
    await workouts.addExercises(['plank']);
    await workouts.replaceExercise('bench_press', 'push_up');

    expect(listExerciseIds()).toEqual(['push_up', 'plank']);
  });
});

describe('rest timer', () => {
  test('ends with the last set of the workout', async () => {
    await startBenchWorkout({ setCount: 2 });
    await logBenchSet(0);
    await logBenchSet(1);

    expect(listTimers(runtime)).toEqual([]);
  });

  test('is canceled when its set is unlogged', async () => {
    await startBenchWorkout();
    await logBenchSet(0);
    await workouts.unlogSet(getSetKey(0));

    expect(listTimers(runtime)).toEqual([]);
  });

  test('does not start when restSeconds is 0', async () => {
    await runtime.actions.settings.updateProfile({ restSeconds: 0 });
    await startBenchWorkout();
    await logBenchSet(0);

    expect(listTimers(runtime)).toEqual([]);
  });

  test('is the only timer that finishing removes', async () => {
    await runtime.actions.timers.startTimer({ kind: 'cooking', label: 'Rice', durationSeconds: 600 });
    await startBenchWorkout();
    await logBenchSet(0);
    await workouts.finishWorkout();

    expect(listTimers(runtime)).toMatchObject([{ label: 'Rice' }]);
  });
});

describe('finishing', () => {
  test('stores the logged sets once when called twice', async () => {
    await startBenchWorkout();
    await logBenchSet(0);
    await Promise.all([workouts.finishWorkout(), workouts.finishWorkout()]);

    expect(await listRows(runtime, 'setLogs')).toMatchObject([{ weight: 135, weightUnit: 'lb', reps: 8, date: TODAY }]);
    expect(getActiveWorkout(runtime)).toBeUndefined();
  });

  test.each(['workouts', 'setLogs', 'personalRecords'])('stores a %s row that a backup accepts', async (tableName) => {
    await startBenchWorkout();
    await logBenchSet(0);
    await workouts.finishWorkout();
    const [{ updatedAt, ...row }] = await listRows(runtime, tableName);

    expect(WORKOUT_RECORD_SCHEMAS[tableName].parse(row)).toEqual(row);
  });

  test('stores no workout without a logged set', async () => {
    await startBenchWorkout();
    await workouts.finishWorkout();

    expect(await listRows(runtime, 'workouts')).toEqual([]);
  });

  test('keeps the date of a workout left open overnight', async () => {
    await startBenchWorkout();
    runtime.services.clock.advance({ minutes: 10 });
    await logBenchSet(0);
    runtime.services.clock.advance({ hours: 20 });
    await logBenchSet(1);
    await workouts.finishWorkout();

    expect(await listRows(runtime, 'workouts')).toMatchObject([{ date: TODAY }]);
  });

  test('omits the idle time of a workout left open overnight', async () => {
    await startBenchWorkout();
    runtime.services.clock.advance({ minutes: 10 });
    await logBenchSet(0);
    runtime.services.clock.advance({ hours: 20 });
    await logBenchSet(1);
    await workouts.finishWorkout();

    expect(await listRows(runtime, 'workouts')).toMatchObject([{ durationSeconds: 600 }]);
  });

  test('stores no negative duration after the clock is set backward', async () => {
    await startBenchWorkout();
    runtime.services.clock.advance({ hours: -1 });
    await logBenchSet(0);
    await workouts.finishWorkout();

    expect(await listRows(runtime, 'workouts')).toMatchObject([{ durationSeconds: 0 }]);
  });

  test('stores a backdated workout on its date without a duration', async () => {
    await startBenchWorkout({ date: '2027-01-05' });
    await logBenchSet(0);
    await workouts.finishWorkout();

    expect(await listRows(runtime, 'workouts')).toMatchObject([{ date: '2027-01-05', durationSeconds: null }]);
  });

  test('restores a discarded workout on undo', async () => {
    await startBenchWorkout();
    await logBenchSet(0);
    const { undo } = await workouts.discardWorkout();
    await undo();

    expect(listBenchSets()[0].isLogged).toBe(true);
  });
});
