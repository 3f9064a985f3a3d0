import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl, renderApp, runInAct, typeText } from '../support/renderApp';
import { createTestServices } from '../support/testRuntime';
import { getActiveWorkout, listTimers, saveWorkouts } from './workoutFixtures';

const FIRST_SET = 'Bench press, set 1';
const WEIGHT_FIELD = `${FIRST_SET}, Weight (lb)`;

function renderSession({ exerciseId = 'bench_press', ...options } = {}) {
  async function seedData(runtime) {
    await saveWorkouts(runtime, { '2027-01-08': [{ weight: 135 }] });
    await runtime.actions.workouts.startWorkout({
      name: 'Push',
      targets: [{ exerciseId, setCount: 2, targetCount: 20 }],
    });
  }
  return renderApp({ route: 'WorkoutSession', seedData, ...options });
}

const listSets = (app) => getActiveWorkout(app).entries[0].sets;

test('logs the previous weight and reps with one press', async () => {
  const app = await renderSession();
  await pressControl(FIRST_SET, 'checkbox');

  expect(listSets(app)[0]).toMatchObject({ weight: 135, reps: 5, isLogged: true });
});

test('starts the rest timer when a set is logged', async () => {
  await renderSession();
  await pressControl(FIRST_SET, 'checkbox');

  expect(await screen.findByText('1:30')).toBeOnTheScreen();
});

test('extends the rest timer', async () => {
  await renderSession();
  await pressControl(FIRST_SET, 'checkbox');
  await pressControl('+15 s');
  expect(await screen.findByText('1:45')).toBeOnTheScreen();
});

test('skips the rest timer', async () => {
  const app = await renderSession();
  await pressControl(FIRST_SET, 'checkbox');

  await pressControl('Skip rest');

  expect(listTimers(app)).toEqual([]);
});

test('rejects an out-of-range set with a message for each field', async () => {
  const app = await renderSession();
  await typeText(WEIGHT_FIELD, '-5');
  await typeText(`${FIRST_SET}, Reps`, '9999');
  await pressControl(FIRST_SET, 'checkbox');

  expect(screen.getByText("A weight can't be negative.")).toBeOnTheScreen();
  expect(screen.getByText("That's too many. The limit is 500 reps.")).toBeOnTheScreen();
  expect(listSets(app)[0]).toMatchObject({ weight: 135, isLogged: false });
});

test('stores a typed weight when its field loses the focus', async () => {
  const app = await renderSession();
  await typeText(WEIGHT_FIELD, '137,5');
  await runInAct(() => fireEvent(screen.getByLabelText(WEIGHT_FIELD), 'blur'));

  expect(listSets(app)[0]).toMatchObject({ weight: 137.5, isLogged: false });
});

test('clears the message for a missing weight when an earlier set supplies it', async () => {
  await renderSession({ exerciseId: 'back_squat' });
  await pressControl('Back squat, set 2', 'checkbox');
  expect(screen.getByText('Enter the weight you lifted.')).toBeOnTheScreen();

  await typeText('Back squat, set 1, Weight (lb)', '95');
  await pressControl('Back squat, set 1', 'checkbox');

  expect(screen.queryByText('Enter the weight you lifted.')).toBeNull();
});

test.each([
  { description: 'no logged set', earlierSets: [], expectedDate: '2027-01-14' },
  { description: 'a logged set', earlierSets: [FIRST_SET], expectedDate: '2027-01-11' },
])('dates a workout with $description $expectedDate when it resumes 3 days later', async (example) => {
  const app = await renderSession();
  for (const setLabel of example.earlierSets) {
    await pressControl(setLabel, 'checkbox');
  }
  await runInAct(() => app.services.clock.advance({ days: 3 }));

  await pressControl('Bench press, set 2', 'checkbox');

  expect(getActiveWorkout(app).date).toBe(example.expectedDate);
});

test('logs the exact previous weight after a switch to kilograms', async () => {
  const app = await renderSession();
  await pressControl('More options');
  await pressControl('Units and rest');
  await pressControl('Kilograms', 'radio');
  await pressControl('Done');
  await pressControl(FIRST_SET, 'checkbox');

  expect(screen.getByLabelText(`${FIRST_SET}, Weight (kg)`)).toHaveDisplayValue('61.2');
  expect(listSets(app)[0]).toMatchObject({ weight: 135, weightUnit: 'lb', isLogged: true });
});

test('logs a timed set from the stopwatch without its start delay', async () => {
  const app = await renderSession({ exerciseId: 'plank' });
  await pressControl('Time Plank, set 1');
  await runInAct(() => app.services.clock.advance({ seconds: 48 }));
  await screen.findByText('0:45');
  await pressControl('Stop and log');

  expect(listSets(app)[0]).toMatchObject({ weight: 0, reps: null, seconds: 45, isLogged: true });
});

test('adds a set', async () => {
  const app = await renderSession();
  await pressControl('Add set to Bench press');
  expect(listSets(app)).toHaveLength(3);
});

test('removes an added set', async () => {
  const app = await renderSession();
  await pressControl('Add set to Bench press');

  await pressControl('Remove set from Bench press');

  expect(listSets(app)).toHaveLength(2);
});

test('keeps an added exercise after the original one is removed', async () => {
  const app = await renderSession();
  await pressControl('Add exercises');
  await typeText('Exercise or muscle', 'chinups');
  await pressControl(/^Chin-up/, 'checkbox');
  await pressControl('Add 1 exercise');
  await pressControl('Options for Bench press');
  await pressControl('Remove exercise');

  expect(getActiveWorkout(app).entries).toMatchObject([{ exerciseId: 'chin_up' }]);
});

test('announces a record when it is logged', async () => {
  await renderSession();
  await typeText(WEIGHT_FIELD, '140');
  await pressControl(FIRST_SET, 'checkbox');
  expect(await screen.findByText('New personal record!')).toBeOnTheScreen();
});

test('announces a record in the summary', async () => {
  await renderSession();
  await typeText(WEIGHT_FIELD, '140');
  await pressControl(FIRST_SET, 'checkbox');
  await pressControl('Bench press, set 2', 'checkbox');
  await pressControl('Finish workout');
  await pressControl('Finish');
  expect(await screen.findByText('You set a personal record.')).toBeOnTheScreen();
});

test('resumes from Today after a restart', async () => {
  await renderSession({ route: 'Today' });
  await pressControl(/Resume your workout/);

  expect(await screen.findByLabelText(WEIGHT_FIELD)).toHaveDisplayValue('135');
});

test('Today shows a workout from an earlier day with its date and without its rest timer', async () => {
  const app = await renderSession();
  await pressControl(FIRST_SET, 'checkbox');
  await app.navigateToRoute('Today');

  await runInAct(() => app.services.clock.advance({ days: 2 }));

  expect(await screen.findByText('Finish your workout from Mon, Jan 11')).toBeOnTheScreen();
  expect(screen.queryByText("Time's up")).not.toBeOnTheScreen();
});

test('resumes above the tabs from a deep link that launches the app', async () => {
  const services = createTestServices();
  services.liveDisplay.tap('thymeleft://workout');

  const { navigation } = await renderSession({ services, route: null });

  expect(await screen.findByLabelText(WEIGHT_FIELD)).toHaveDisplayValue('135');
  expect(navigation.getRootState().routes.map(({ name }) => name)).toEqual(['Main', 'WorkoutSession']);
});

test('says when no workout is in progress', async () => {
  await renderApp({ route: 'WorkoutSession' });

  expect(await screen.findByText('No workout in progress')).toBeOnTheScreen();
});
