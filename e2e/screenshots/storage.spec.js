import { captureState } from '../support/captureState.js';
import { getVisibleText, navigateToRoute, pressControl, setStorageFault, typeText } from '../support/preview.js';

// The planner reads a week from the database only when it is older than the weeks in its store.
const ARCHIVED_WEEK = { weekStart: '2026-06-01' };
const FAULT_BY_STATE = { loading: 'stalled', error: 'failing' };

/** The route name and params of each screen that reads from the database when it opens. */
const ROUTE_BY_SCREEN = {
  budget: ['Budget'],
  'error-log': ['ErrorLog'],
  'exercise-progress': ['ExerciseView', { exerciseId: 'back_squat', tab: 'progress' }],
  'log-food': ['LogFood', { date: '2027-01-11', meal: 'lunch' }],
  nutrition: ['Nutrition'],
  'nutrition-trends': ['NutritionTrends'],
  planner: ['Planner', ARCHIVED_WEEK],
  program: ['ProgramView', { programId: 'bodyweight' }],
  programs: ['ProgramList'],
  progress: ['Progress'],
  'rate-week': ['RateWeek', ARCHIVED_WEEK],
  recap: ['Recap'],
  'recipe-editor': ['RecipeEditor', { recipeId: 'chicken_and_avocado_salad' }],
  records: ['PersonalRecords'],
  streak: ['Streak'],
  'workout-history': ['PastWorkouts'],
  'workout-log': ['WorkoutLog', { workoutId: 'workout' }],
  workouts: ['Workouts'],
};

/** Calls a method of the query client, such as 'resetQueries', without waiting for the reads that it starts. */
function callQueryClient(page, methodName) {
  return page.evaluate((name) => {
    window.previewControls.getRuntime().queryClient[name]({ queryKey: ['database'] });
  }, methodName);
}

for (const [screenName, route] of Object.entries(ROUTE_BY_SCREEN)) {
  for (const [stateName, fault] of Object.entries(FAULT_BY_STATE)) {
    captureState(`${screenName}-${stateName}`, { scenario: 'empty', hasPlus: true }, async (page) => {
      await setStorageFault(page, fault);
      await callQueryClient(page, 'resetQueries');
      await navigateToRoute(page, ...route);
    });
  }
}

for (const [stateName, fault] of Object.entries(FAULT_BY_STATE)) {
  captureState(`today-${stateName}`, { height: 1600 }, async (page) => {
    await setStorageFault(page, fault);
    await callQueryClient(page, 'resetQueries');
  });
}

for (const [screenName, route] of Object.entries({ budget: 'Budget', 'workout-history': 'PastWorkouts' })) {
  captureState(`${screenName}-stale`, { route }, async (page) => {
    await getVisibleText(page, /Jan \d/).waitFor();
    await setStorageFault(page, 'failing');
    await callQueryClient(page, 'invalidateQueries');
    await getVisibleText(page, /out of date/).waitFor();
  });
}

captureState('save-failed', { scenario: 'empty', route: 'ItemForm', keepsToast: true }, async (page) => {
  await typeText(page, 'Name', 'Milk');
  await setStorageFault(page, 'failing');
  await pressControl(page, 'Save');
});
