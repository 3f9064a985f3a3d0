import { screen } from '@testing-library/react-native';
import { ACHIEVEMENTS, CHALLENGES, LEVELS } from '@thyme-left/domain/progress';
import { PICTURES } from '../../src/constants/pictures';
import { createI18n } from '../../src/locales/createI18n';
import { pressControl, renderApp, runInAct } from '../support/renderApp';
import { addExpiringItems, cookRecipe, openAppDaily } from './progressFixtures';

/** Earns 110 XP: three rescues, their challenge and one meal. */
async function seedSecondLevel(runtime) {
  const names = ['Avocado', 'Spinach', 'Milk'];
  await addExpiringItems(runtime, names);
  await runtime.actions.pantry.finishItems(names, 'used');
  await cookRecipe(runtime);
}

test.each(Object.entries({ levels: LEVELS, achievements: ACHIEVEMENTS, challenges: CHALLENGES }))(
  'all %s have a name, a picture and the text of their goal',
  (section, definitions) => {
    const i18n = createI18n();
    const hasResources = ({ id, picture, goal, target }) =>
      picture in PICTURES &&
      i18n.exists(`progress.${section}.names.${id}`) &&
      (!goal || i18n.exists(`progress.goals.${goal}`, { count: target }));

    expect(definitions.filter((definition) => !hasResources(definition))).toEqual([]);
  },
);

test('advances the challenge on Today after each cook', async () => {
  const app = await renderApp();

  await runInAct(() => cookRecipe(app, 0));
  await runInAct(() => cookRecipe(app, 1));

  expect(await screen.findByText('Make 5 meals at home')).toBeOnTheScreen();
  expect(screen.getByText('2 of 5')).toBeOnTheScreen();
});

test('shows a new level on Today until it is dismissed', async () => {
  await renderApp({ seedData: seedSecondLevel });
  expect(screen.getByText('You reached level 2')).toBeOnTheScreen();
  expect(screen.getByText('You also earned First Rescue, First Sizzle and Bullseye.')).toBeOnTheScreen();

  await pressControl('Yes, chef!');

  expect(screen.queryByText('You reached level 2')).toBeNull();
});

test.each([
  { dayCount: 1, expectedCardCount: 1 },
  { dayCount: 2, expectedCardCount: 0 },
])('shows $expectedCardCount undismissed level cards after $dayCount active days', async (example) => {
  async function seedData(runtime) {
    await seedSecondLevel(runtime);
    await openAppDaily(runtime, example.dayCount);
  }

  await renderApp({ seedData });

  expect(screen.queryAllByText('You reached level 2')).toHaveLength(example.expectedCardCount);
});

test('shows an achievement that is earned on Today only after Today regains the focus', async () => {
  const app = await renderApp();
  await runInAct(() => cookRecipe(app));
  expect(screen.queryByText('You earned First Sizzle')).toBeNull();

  await app.navigateToRoute('Streak');
  await pressControl('Back');

  expect(screen.getByText('You earned First Sizzle')).toBeOnTheScreen();
});

test('removes the notice of a new achievement when its action is undone', async () => {
  const app = await renderApp();
  let outcome;
  await runInAct(async () => {
    outcome = await cookRecipe(app);
  });
  await app.navigateToRoute('Progress');
  expect(screen.getByText('You earned First Sizzle')).toBeOnTheScreen();

  await runInAct(outcome.undo);

  expect(screen.queryByText('You earned First Sizzle')).toBeNull();
});

test('lists the latest XP from the level card', async () => {
  await renderApp({ seedData: seedSecondLevel, route: 'Progress' });

  await pressControl(/Level 2 · 110 XP/);

  expect(await screen.findByText('Challenge complete')).toBeOnTheScreen();
  expect(screen.getAllByText('Rescued')).toHaveLength(3);
});

test('shows the requirement of an achievement', async () => {
  await renderApp({ seedData: seedSecondLevel, route: 'Achievements' });

  await pressControl('Ripe on Time, 3 of 25');

  expect(screen.getByText('Use 25 foods that are about to expire')).toBeOnTheScreen();
});

test('marks the active and frozen days of the previous month', async () => {
  const app = await renderApp({
    now: '2027-01-24T12:00',
    seedData: (runtime) => openAppDaily(runtime, 6),
    route: 'Streak',
  });
  await runInAct(() => app.services.clock.advance({ days: 2 }));
  await screen.findByLabelText('Monday, February 1, active');

  await pressControl('Previous month');

  expect(await screen.findByLabelText('Sunday, January 31, covered by a freeze')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/January \d+, active$/)).toHaveLength(7);
  expect(screen.getByLabelText('Previous month')).toBeDisabled();
});

test('turns on the 7 PM reminder from the streak screen', async () => {
  const { stores } = await renderApp({ route: 'Streak' });

  await pressControl('Keep my streak', 'switch');

  expect(stores.profile.getState().profile.reminder7pm).toBe(true);
});
