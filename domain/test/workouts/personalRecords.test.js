import { calculateVolume, findRecordSet, listPersonalRecords, listProgressSeries } from '../../src/workouts/index.js';

function createSet(workoutId, weight, reps, fields) {
  return { workoutId, date: '2027-01-11', weight, weightUnit: 'kg', reps, seconds: null, ...fields };
}

const listRecordWorkoutIds = (sets) => listPersonalRecords(sets).map((record) => record.workoutId);

describe('listPersonalRecords', () => {
  test('keeps only the best set of a workout', () => {
    const records = listPersonalRecords([createSet('a', 60, 10), createSet('a', 80, 5), createSet('a', 70, 8)]);

    expect(records).toMatchObject([{ weight: 80, reps: 5, ordinal: 0 }]);
  });

  test('counts a heavier set, and more reps at the same weight', () => {
    expect(listRecordWorkoutIds([createSet('a', 80, 5), createSet('b', 80, 6), createSet('c', 82.5, 3)])).toEqual([
      'a',
      'b',
      'c',
    ]);
  });

  test('counts neither a tie nor more reps at a lower weight', () => {
    expect(listRecordWorkoutIds([createSet('a', 80, 5), createSet('b', 80, 5), createSet('c', 60, 20)])).toEqual(['a']);
  });

  test('does not count the rounding of a converted weight', () => {
    expect(listRecordWorkoutIds([createSet('a', 100, 5), createSet('b', 220.5, 5, { weightUnit: 'lb' })])).toEqual([
      'a',
    ]);
  });

  test('compares timed sets by duration', () => {
    const sets = Object.entries({ a: 45, b: 40, c: 60 }).map(([id, seconds]) => createSet(id, 0, null, { seconds }));

    expect(listRecordWorkoutIds(sets)).toEqual(['a', 'c']);
  });

  test('continues from a previous record', () => {
    const records = listPersonalRecords(
      [createSet('b', 75, 5), createSet('c', 85, 5)],
      createSet('a', 80, 5, { ordinal: 3 }),
    );

    expect(records).toMatchObject([{ workoutId: 'c', ordinal: 4 }]);
  });
});

describe('findRecordSet', () => {
  test('ignores sets that are not logged', () => {
    expect(findRecordSet([createSet('b', 90, 5, { isLogged: false })], createSet('a', 80, 5))).toBeNull();
  });

  test('finds none in the first workout of an exercise', () => {
    expect(findRecordSet([createSet('a', 90, 5, { isLogged: true })], undefined)).toBeNull();
  });
});

describe('listProgressSeries', () => {
  function listValues(exerciseId, setLogs) {
    const seriesList = listProgressSeries({ exerciseId, setLogs, records: listPersonalRecords(setLogs) });
    return seriesList.map(({ metric, unit, points }) => [metric, unit, points.map((point) => point.value)]);
  }

  test('charts a weighted exercise in kilograms', () => {
    expect(listValues('bench_press', [createSet('a', 60, 15), createSet('a', 60, 5), createSet('b', 100, 1)])).toEqual([
      ['records', 'kg', [60, 100]],
      ['oneRepMax', 'kg', [90, 100]],
      ['volume', 'kg', [1200, 100]],
    ]);
  });

  test('charts a bodyweight exercise in reps', () => {
    expect(listValues('pull_up', [createSet('a', 0, 6), createSet('a', 0, 5), createSet('b', 0, 8)])).toEqual([
      ['records', 'reps', [6, 8]],
      ['bestCount', 'reps', [6, 8]],
      ['totalCount', 'reps', [11, 8]],
    ]);
  });
});

test('excludes timed sets from the volume', () => {
  expect(calculateVolume([createSet('a', 50, 10), createSet('a', 30, null, { seconds: 40 })])).toBe(500);
});
