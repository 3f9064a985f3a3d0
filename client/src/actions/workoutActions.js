import { WORKOUT_RECORD_SCHEMAS } from '@thyme-left/domain/workouts';
import { createHistoryActions } from './workouts/historyActions';
import { createSessionActions } from './workouts/sessionActions';
import { createSetActions } from './workouts/setActions';

export function createWorkoutActions(context) {
  const { database } = context;

  function saveProgram(program) {
    return database.runTransaction(({ workoutPrograms }) =>
      workoutPrograms.save(WORKOUT_RECORD_SCHEMAS.workoutPrograms.parse(program)),
    );
  }

  return {
    ...createSessionActions(context),
    ...createSetActions(context),
    ...createHistoryActions(context),
    saveProgram,
    deleteProgram: (programId) => database.runTransaction(({ workoutPrograms }) => workoutPrograms.remove(programId)),
  };
}
