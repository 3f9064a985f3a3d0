import {
  BUILT_IN_PROGRAMS,
  EQUIPMENT,
  EXERCISES,
  EXERCISE_IDS,
  MUSCLES,
  getExerciseById,
  getNextDayIndex,
  moveExercise,
  programFormSchema,
  searchExercises,
} from '../../src/workouts/index.js';

const searchIds = (criteria) => searchExercises(criteria).map((exercise) => exercise.id);

describe('exercises', () => {
  test('has at least 75 exercises with distinct ids', () => {
    expect(EXERCISES.length).toBeGreaterThanOrEqual(75);
    expect(EXERCISE_IDS).toHaveLength(EXERCISES.length);
  });

  test('gives every exercise known muscles, known equipment and three instructions', () => {
    for (const { muscle, secondaryMuscles, equipment, instructions } of EXERCISES) {
      expect(MUSCLES).toEqual(expect.arrayContaining([muscle, ...secondaryMuscles]));
      expect(secondaryMuscles).not.toContain(muscle);
      expect(EQUIPMENT).toContain(equipment);
      expect(instructions).toHaveLength(3);
    }
  });

  test('has an exercise for every muscle and every kind of equipment', () => {
    expect(new Set(EXERCISES.map((exercise) => exercise.muscle))).toEqual(new Set(MUSCLES));
    expect(new Set(EXERCISES.map((exercise) => exercise.equipment))).toEqual(new Set(EQUIPMENT));
  });
});

describe('searchExercises', () => {
  test.each([
    [' BENCH press ', 'bench_press'],
    ['pullups', 'pull_up'],
    ['pull up', 'pull_up'],
    ['rdl', 'romanian_deadlift'],
    ['dumbell curl', 'dumbbell_curl'],
    ['farmers', 'farmers_carry'],
    ['gobl', 'goblet_squat'],
  ])('ranks the exercise meant by %j first', (query, expectedId) => {
    expect(searchIds({ query })[0]).toBe(expectedId);
  });

  test('finds exercises by muscle', () => {
    expect(searchIds({ query: 'hamstrings' })).toContain('good_morning');
  });

  test('combines the muscle group and equipment filters', () => {
    expect(searchIds({ muscleGroup: 'core', equipment: 'cable' })).toEqual(['cable_crunch', 'pallof_press']);
  });

  test('returns every exercise for a blank query', () => {
    expect(searchIds({ query: '  ' })).toHaveLength(EXERCISES.length);
  });
});

describe('programs', () => {
  const getProgram = (programId) => BUILT_IN_PROGRAMS.find((program) => program.id === programId);

  test.each(['push_pull_legs', 'upper_lower', 'full_body', 'bodyweight'])(
    'includes a valid %s program',
    (programId) => {
      expect(programFormSchema.safeParse(getProgram(programId)).error).toBeUndefined();
    },
  );

  test('needs no equipment for the bodyweight program', () => {
    const targets = getProgram('bodyweight').days.flatMap((day) => day.targets);

    expect(targets.filter((target) => getExerciseById(target.exerciseId).equipment !== 'none')).toEqual([]);
  });

  test.each([
    [null, 0],
    [{ dayIndex: 0 }, 1],
    [{ dayIndex: 2 }, 0],
    [{ dayIndex: 6 }, 0],
  ])('continues a three-day program after %j with day index %i', (lastWorkout, expectedIndex) => {
    expect(getNextDayIndex(getProgram('push_pull_legs'), lastWorkout)).toBe(expectedIndex);
  });

  test.each([
    ['plank', -1, ['plank', 'dip']],
    ['dip', 1, ['plank', 'dip']],
    ['dip', -1, ['dip', 'plank']],
  ])('moves %s by %i within the list', (exerciseId, offset, expectedIds) => {
    const items = moveExercise([{ exerciseId: 'dip' }, { exerciseId: 'plank' }], exerciseId, offset);

    expect(items.map((item) => item.exerciseId)).toEqual(expectedIds);
  });
});
