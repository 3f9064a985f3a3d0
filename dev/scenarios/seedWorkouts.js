import { DAYS_PER_WEEK, addDays, toLocalInstant } from '@thyme-left/domain/dates';
import { BUILT_IN_PROGRAMS, getCountField } from '@thyme-left/domain/workouts';
import { range } from 'es-toolkit';

const PROGRAM = BUILT_IN_PROGRAMS.find((program) => program.id === 'push_pull_legs');
const WEEK_COUNT = 6;
const INCREASE_COUNT = 4;
const INCREASE_POUNDS = 5;
const DAYS_AGO_BY_DAY_INDEX = [7, 5, 2];
const START_POUNDS_BY_EXERCISE = {
  bench_press: 115,
  overhead_press: 65,
  incline_dumbbell_press: 30,
  lateral_raise: 5,
  triceps_pushdown: 35,
  deadlift: 205,
  seated_cable_row: 90,
  face_pull: 25,
  dumbbell_curl: 15,
  back_squat: 155,
  romanian_deadlift: 135,
  leg_press: 250,
  standing_calf_raise: 110,
};

export async function seedWorkouts({ actions, database }, { today, scale }) {
  const weekCount = WEEK_COUNT * scale;
  const workouts = range(weekCount).flatMap((weekIndex) =>
    DAYS_AGO_BY_DAY_INDEX.map((daysAgo, dayIndex) => {
      const date = addDays(today, -daysAgo - (weekCount - 1 - weekIndex) * DAYS_PER_WEEK);
      return createWorkout({ date, dayIndex, progress: weekIndex / weekCount });
    }),
  );
  await actions.settings.updateProfile({ workoutProgramId: PROGRAM.id });
  await database.runTransaction(async (repositories) => {
    await repositories.workouts.saveAll(workouts);
    await repositories.setLogs.saveAll(workouts.flatMap((workout) => workout.sets));
  });
}

/** progress runs from 0 to 1 over the history. Exercises reach each increase in different weeks. */
function createWorkout({ date, dayIndex, progress }) {
  const { name, targets } = PROGRAM.days[dayIndex];
  const id = `workout-${date}`;
  const performedAt = toLocalInstant(date, '17:30').toISOString();
  const sets = targets
    .flatMap((target, index) => createSets(target, Math.floor(progress * INCREASE_COUNT + index / targets.length)))
    .map((set, position) => ({ ...set, id: `${id}-${position}`, workoutId: id, date, performedAt, position }));
  return { id, name, date, performedAt, durationSeconds: 2760 + dayIndex * 240, programId: PROGRAM.id, dayIndex, sets };
}

function createSets({ exerciseId, setCount, targetCount }, increaseCount) {
  const startPounds = START_POUNDS_BY_EXERCISE[exerciseId];
  const firstSetCount = startPounds ? targetCount : targetCount + increaseCount;
  return range(setCount).map((setIndex) => ({
    exerciseId,
    weight: startPounds ? startPounds + increaseCount * INCREASE_POUNDS : 0,
    weightUnit: 'lb',
    [getCountField(exerciseId)]: setIndex === setCount - 1 ? firstSetCount - 1 : firstSetCount,
  }));
}
