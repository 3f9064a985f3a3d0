import { screen } from '@testing-library/react-native';
import { pressControl, renderApp, runInAct } from '../support/renderApp';
import { TODAY } from '../support/testRuntime';
import { findItem, listRows, seedRice } from './cookingFixtures';

const seedSpinach = ({ actions }) => actions.pantry.addItems([{ name: 'Spinach', expiresOn: '2027-01-12' }]);

test('the daily idea follows the most urgent food', async () => {
  const app = await renderApp({ seedData: seedSpinach });
  expect(screen.getByText('Rescues your spinach')).toBeOnTheScreen();

  await runInAct(() => app.actions.pantry.addItems([{ name: 'Cod', expiresOn: TODAY }]));

  expect(screen.getByText(/^Rescues your cod/)).toBeOnTheScreen();
});

test('the daily idea stays the same in the evening, after a purchase and a restart', async () => {
  const app = await renderApp({ seedData: seedSpinach });
  const morningId = app.stores.device.getState().dailyIdea[TODAY];
  screen.unmount();
  app.services.clock.advance({ hours: 7 });
  const drafts = ['Garam masala', 'Turmeric', 'Ginger'].map((name) => ({ name }));

  const restartedApp = await renderApp({
    services: app.services,
    seedData: ({ actions }) => actions.pantry.addItems(drafts),
  });

  expect(restartedApp.stores.device.getState().dailyIdea).toEqual({ [TODAY]: morningId });
});

test('one tap eats and logs a serving of leftovers', async () => {
  async function seedData(runtime) {
    const { id, title } = await seedRice(runtime);
    await runtime.actions.pantry.addItems([{ name: title, recipeId: id, qty: 2 }]);
  }
  const app = await renderApp({ seedData });

  await pressControl('Eat a serving of Rice bowl');

  expect(findItem(app, 'Rice bowl').qty).toBe(1);
  expect(await listRows(app, 'foodLogs')).toMatchObject([{ name: 'Rice bowl', servings: 1, kcal: 360 }]);
});

test('asks for the amount of leftovers that are not counted in servings', async () => {
  const draft = { name: 'Leftover stew', qty: 600, unit: 'g', expiresOn: TODAY };
  const app = await renderApp({ seedData: ({ actions }) => actions.pantry.addItems([draft]) });

  await pressControl('Eat a serving of Leftover stew');
  await pressControl(/^Half/);

  expect(findItem(app, 'Leftover stew').qty).toBe(300);
  expect(await listRows(app, 'foodLogs')).toMatchObject([{ name: 'Leftover stew', kcal: null }]);
});
