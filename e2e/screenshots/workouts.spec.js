import { captureState } from '../support/captureState.js';
import { advanceClock, getVisibleText, pressButtonsInOrder, pressControl, typeText } from '../support/preview.js';

const LONG_NAME = 'Early morning strength and conditioning circuit for the garage gym before school';
const LONG_PROGRAM = {
  id: 'long',
  name: LONG_NAME,
  days: [
    {
      name: LONG_NAME,
      targets: [
        { exerciseId: 'plank', setCount: 2, targetCount: 45 },
        { exerciseId: 'pull_up', setCount: 2, targetCount: 6 },
        { exerciseId: 'single_leg_romanian_deadlift', setCount: 3, targetCount: 10 },
      ],
    },
  ],
};
const WORKOUTS = { route: 'Workouts' };
const NO_HISTORY = { scenario: 'empty', route: 'Workouts' };
const LATEST_LOG = { route: 'WorkoutLog', params: { workoutId: 'workout-2027-01-09' } };

async function logFirstSet(page, weightText = '137.5') {
  await pressControl(page, 'Start workout');
  await typeText(page, 'Bench press, set 1, Weight (lb)', weightText);
  await pressControl(page, 'Bench press, set 1', 'checkbox');
}

async function openFinishSheet(page) {
  await logFirstSet(page);
  await pressControl(page, 'Skip rest');
  await pressControl(page, 'Finish workout');
}

function followLongProgram(page) {
  return page.evaluate(async (program) => {
    const { actions } = window.previewControls.getRuntime();
    await actions.workouts.saveProgram(program);
    await actions.settings.updateProfile({ workoutProgramId: program.id });
  }, LONG_PROGRAM);
}

async function startLongProgram(page) {
  await followLongProgram(page);
  await pressControl(page, 'Start workout');
}

captureState('week-first-use', NO_HISTORY);
captureState('week-next-workout', { ...WORKOUTS, height: 1100 });
captureState('week-long-name', NO_HISTORY, followLongProgram);
captureState('week-past', WORKOUTS, (page) => pressControl(page, 'Previous week'));
captureState('week-rest-day', NO_HISTORY, (page) => pressControl(page, 'Previous week'));
captureState('week-log-past-day', NO_HISTORY, async (page) => {
  await followLongProgram(page);
  await pressButtonsInOrder(page, ['Previous week', 'Log a workout']);
});
captureState('week-resume', NO_HISTORY, async (page) => {
  await startLongProgram(page);
  await pressControl(page, 'Plank, set 1', 'checkbox');
  await pressControl(page, 'Close');
});
captureState('week-unfinished', WORKOUTS, async (page) => {
  await logFirstSet(page);
  await getVisibleText(page, '1 of 15 sets').waitFor();
  await pressControl(page, 'Close');
  await advanceClock(page, { days: 2 });
});
captureState('settings', NO_HISTORY, (page) => pressControl(page, 'Units and rest'));

captureState('session-resting', WORKOUTS, logFirstSet);
captureState('session-invalid-weight', WORKOUTS, (page) => logFirstSet(page, '9000'));
captureState('session-timed', NO_HISTORY, startLongProgram);
captureState('session-stopwatch', NO_HISTORY, async (page) => {
  await startLongProgram(page);
  await pressControl(page, 'Time Plank, set 1');
  await getVisibleText(page, 'Stop and log').waitFor();
  await advanceClock(page, { seconds: 30 });
  await getVisibleText(page, /^Aim for/).waitFor();
});
captureState('session-empty', NO_HISTORY, (page) => pressControl(page, 'Empty workout'));
captureState('session-add-exercises', NO_HISTORY, async (page) => {
  await pressControl(page, 'Empty workout');
  await pressControl(page, 'Add exercises');
  await pressControl(page, /^Arnold press/, 'checkbox');
});
captureState('session-menu', WORKOUTS, (page) => pressButtonsInOrder(page, ['Start workout', 'More options']));
captureState('session-discard', WORKOUTS, (page) =>
  pressButtonsInOrder(page, ['Start workout', 'More options', 'Discard workout']),
);
captureState('session-exercise-menu', WORKOUTS, (page) =>
  pressButtonsInOrder(page, ['Start workout', 'Options for Bench press']),
);
captureState('session-swap', WORKOUTS, (page) =>
  pressButtonsInOrder(page, ['Start workout', 'Options for Bench press', 'Swap exercise']),
);
captureState('session-finish', WORKOUTS, openFinishSheet);
captureState('session-none', { ...NO_HISTORY, route: 'WorkoutSession' });

captureState('log-summary', WORKOUTS, async (page) => {
  await openFinishSheet(page);
  await pressControl(page, 'Finish');
  await getVisibleText(page, 'You set a personal record.').waitFor();
});
captureState('log-past', { ...LATEST_LOG, height: 1100 });
captureState('log-menu', LATEST_LOG, (page) => pressControl(page, 'More options'));
captureState('log-rename', LATEST_LOG, (page) => pressButtonsInOrder(page, ['More options', 'Rename workout']));
captureState('log-missing', { ...LATEST_LOG, scenario: 'empty' });
captureState('log-correction', LATEST_LOG, async (page) => {
  await pressControl(page, /^Correct Back squat, set 1/);
  await typeText(page, 'Reps', '-8');
  await pressControl(page, 'Save');
});
captureState('history', { route: 'PastWorkouts' });
captureState('history-empty', { ...NO_HISTORY, route: 'PastWorkouts' });
captureState('records', { route: 'PersonalRecords' });
captureState('records-empty', { ...NO_HISTORY, route: 'PersonalRecords' });

captureState('library', { ...NO_HISTORY, route: 'ExerciseList', height: 1300 });
captureState('library-no-results', { ...NO_HISTORY, route: 'ExerciseList' }, (page) =>
  typeText(page, 'Exercise or muscle', 'zzz'),
);
captureState('exercise-instructions', { ...NO_HISTORY, route: 'ExerciseView', params: { exerciseId: 'deadlift' } });
captureState('exercise-no-history', {
  ...NO_HISTORY,
  route: 'ExerciseView',
  params: { exerciseId: 'deadlift', tab: 'progress' },
});
captureState('exercise-progress', { route: 'ExerciseView', params: { exerciseId: 'back_squat', tab: 'progress' } });

captureState('program-list', { ...NO_HISTORY, route: 'ProgramList' }, followLongProgram);
captureState('program-view', { ...NO_HISTORY, route: 'ProgramView', params: { programId: 'bodyweight' } });
captureState('program-menu', { ...NO_HISTORY, route: 'ProgramView', params: { programId: 'bodyweight' } }, (page) =>
  pressControl(page, 'More options'),
);
captureState('program-missing', { ...NO_HISTORY, route: 'ProgramView', params: { programId: 'deleted' } });
captureState('program-editor', { ...NO_HISTORY, route: 'ProgramEditor', params: { draft: LONG_PROGRAM } });
captureState('program-editor-errors', { ...NO_HISTORY, route: 'ProgramEditor' }, (page) =>
  pressControl(page, 'Save program'),
);
captureState(
  'program-editor-target',
  { ...NO_HISTORY, route: 'ProgramEditor', params: { draft: LONG_PROGRAM } },
  (page) => pressControl(page, /^Plank/),
);
