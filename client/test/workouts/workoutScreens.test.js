import { screen } from '@testing-library/react-native';
import { addDays } from '@thyme-left/domain/dates';
import { MUSCLES } from '@thyme-left/domain/workouts';
import { range } from 'es-toolkit';
import { CLOSE_UP_BY_MUSCLE, MUSCLE_PATHS_BY_SIDE } from '../../src/components/workouts/exercises/bodyPaths';
import { pressControl, renderApp, typeText } from '../support/renderApp';
import { spyOnRowReads } from '../support/spyOnRowReads';
import { TODAY } from '../support/testRuntime';
import { getActiveWorkout, listRows, saveWorkouts } from './workoutFixtures';

describe('week', () => {
  test('marks the day that has a workout', async () => {
    await renderApp({
      route: 'Workouts',
      seedData: (runtime) => saveWorkouts(runtime, { [TODAY]: [{ weight: 100 }] }),
    });

    expect(await screen.findByRole('radio', { name: 'Monday, January 11, workout logged' })).toBeChecked();
  });

  test('shows seven days', async () => {
    await renderApp({ route: 'Workouts' });

    expect(await screen.findAllByRole('radio')).toHaveLength(7);
  });

  test('offers the next day of the followed program after a workout', async () => {
    await renderApp({ route: 'Workouts' });
    await pressControl('Choose a program');
    await pressControl(/^Bodyweight/);
    await pressControl('Follow this program');
    await pressControl('Start workout');
    await pressControl('Push-up, set 1', 'checkbox');
    await pressControl('Skip rest');
    await pressControl('Finish workout');
    await pressControl('Finish');
    await pressControl('Done');

    expect(await screen.findByRole('heading', { name: 'Balance' })).toBeOnTheScreen();
  });

  test('starts a backdated workout from a past day', async () => {
    const app = await renderApp({ route: 'Workouts' });
    await pressControl('Previous week');
    await pressControl('Wednesday, January 6', 'radio');
    await pressControl('Log a workout');

    expect(getActiveWorkout(app)).toMatchObject({ date: '2027-01-06', isBackdated: true });
  });
});

describe('program editor', () => {
  test('saves a custom program', async () => {
    const app = await renderApp({ route: 'ProgramEditor' });
    await typeText('Program name', ' Garage gym ');
    await typeText('Name of day 1', 'Shoulders');
    await pressControl('Add exercises');
    await pressControl(/^Arnold press/, 'checkbox');
    await pressControl('Add 1 exercise');
    await pressControl(/^Arnold press/);
    await pressControl('Increase Sets');
    await pressControl('Done');
    await pressControl('Save program');

    expect(await screen.findByRole('button', { name: 'Follow this program' })).toBeOnTheScreen();
    expect(await listRows(app, 'workoutPrograms')).toMatchObject([
      { name: 'Garage gym', days: [{ name: 'Shoulders', targets: [{ exerciseId: 'arnold_press', setCount: 4 }] }] },
    ]);
  });

  test('saves an edited copy of a built-in program', async () => {
    const app = await renderApp({ route: 'ProgramView', params: { programId: 'full_body' } });
    await pressControl('More options');
    await pressControl('Copy and change');
    await typeText('Program name', 'My full body');
    await pressControl('Save program');

    expect(await screen.findByRole('heading', { name: 'My full body' })).toBeOnTheScreen();
    expect(await listRows(app, 'workoutPrograms')).toMatchObject([
      { days: [{ name: 'Full body A' }, { name: 'Full body B' }] },
    ]);
  });

  test('rejects a day without exercises', async () => {
    await renderApp({ route: 'ProgramEditor' });
    await pressControl('Save program');

    expect(await screen.findByText('Add at least one exercise to this day.')).toBeOnTheScreen();
  });
});

describe('exercise library', () => {
  test('filters by muscle group and equipment', async () => {
    await renderApp({ route: 'ExerciseList' });
    await pressControl('Legs', 'checkbox');
    await pressControl('Kettlebell', 'checkbox');
    expect(await screen.findByText('1 exercise')).toBeOnTheScreen();
  });

  test('opens the instructions of an exercise', async () => {
    await renderApp({ route: 'ExerciseList' });
    await pressControl('Kettlebell', 'checkbox');

    await pressControl(/^Kettlebell swing/);

    expect(await screen.findByText(/^Snap your hips forward/)).toBeOnTheScreen();
  });

  test('draws every muscle on the side that its thumbnail shows', () => {
    const undrawnMuscles = MUSCLES.filter((muscle) => !MUSCLE_PATHS_BY_SIDE[CLOSE_UP_BY_MUSCLE[muscle].side][muscle]);

    expect(undrawnMuscles).toEqual([]);
  });
});

describe('correcting a set', () => {
  async function submitCorrection(weightText) {
    const seedData = (runtime) =>
      saveWorkouts(runtime, { '2027-01-04': [{ weight: 1050 }], '2027-01-08': [{ weight: 110 }] });
    const app = await renderApp({ route: 'WorkoutLog', params: { workoutId: '2027-01-04' }, seedData });
    await pressControl(/^Correct Bench press, set 1/);
    await typeText('Weight (lb)', weightText);
    await pressControl('Save');
    return app;
  }

  test('shows the recomputed record', async () => {
    const app = await submitCorrection('105');
    await app.navigateToRoute('PersonalRecords');

    expect(await screen.findByText('110 lb × 5')).toBeOnTheScreen();
  });

  test('shows a message for an out-of-range weight', async () => {
    await submitCorrection('10500');

    expect(await screen.findByText(/^That's too heavy/)).toBeOnTheScreen();
  });
});

describe('with five years of history', () => {
  const WORKOUT_COUNT = 913;

  function seedData(runtime) {
    const entries = range(WORKOUT_COUNT).map((index) => [addDays(TODAY, -2 * index), [{ weight: 1000 - index }]]);
    return saveWorkouts(runtime, Object.fromEntries(entries));
  }

  test.each([
    { route: 'Workouts', text: 'Morning lift', maxCount: 1 },
    { route: 'PersonalRecords', text: 'Bench press', maxCount: 1 },
    // The list in Jest shows 20 rows, which is near enough to the end of the first page of 30 to load the second.
    { route: 'PastWorkouts', text: 'January 2027', maxCount: 60 },
    {
      route: 'ExerciseView',
      params: { exerciseId: 'bench_press', tab: 'progress' },
      text: 'Recent workouts',
      maxCount: 12,
    },
  ])('$route reads the sets of at most $maxCount workouts', async ({ route, params, text, maxCount }) => {
    const app = await renderApp({ seedData });
    const countReadRows = await spyOnRowReads(app.services);
    await app.navigateToRoute(route, params);
    await screen.findByText(text);

    const rowCounts = await Promise.all(['workouts', 'setLogs', 'personalRecords'].map(countReadRows));
    expect(Math.max(...rowCounts)).toBeLessThanOrEqual(maxCount);
  });
});
