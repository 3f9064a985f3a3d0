import { ExerciseListScreen } from '../../screens/ExerciseListScreen';
import { ExerciseViewScreen } from '../../screens/ExerciseViewScreen';
import { PastWorkoutsScreen } from '../../screens/PastWorkoutsScreen';
import { PersonalRecordsScreen } from '../../screens/PersonalRecordsScreen';
import { ProgramEditorScreen } from '../../screens/ProgramEditorScreen';
import { ProgramListScreen } from '../../screens/ProgramListScreen';
import { ProgramViewScreen } from '../../screens/ProgramViewScreen';
import { WorkoutLogScreen } from '../../screens/WorkoutLogScreen';
import { WorkoutSessionScreen } from '../../screens/WorkoutSessionScreen';
import { WorkoutWeekScreen } from '../../screens/WorkoutWeekScreen';

export const WORKOUT_ROUTES = [
  { name: 'Workouts', getComponent: () => WorkoutWeekScreen, path: 'workouts' },
  {
    name: 'WorkoutSession',
    getComponent: () => WorkoutSessionScreen,
    path: 'workout',
    options: { animation: 'slide_from_bottom' },
  },
  { name: 'WorkoutLog', getComponent: () => WorkoutLogScreen },
  { name: 'PastWorkouts', getComponent: () => PastWorkoutsScreen },
  { name: 'PersonalRecords', getComponent: () => PersonalRecordsScreen },
  { name: 'ExerciseList', getComponent: () => ExerciseListScreen },
  { name: 'ExerciseView', getComponent: () => ExerciseViewScreen },
  { name: 'ProgramList', getComponent: () => ProgramListScreen },
  { name: 'ProgramView', getComponent: () => ProgramViewScreen },
  { name: 'ProgramEditor', getComponent: () => ProgramEditorScreen, options: { animation: 'slide_from_bottom' } },
];
