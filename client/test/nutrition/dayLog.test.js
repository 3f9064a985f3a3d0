import { screen } from '@testing-library/react-native';
import { createSlot } from '@thyme-left/domain/planner';
import { noop } from 'es-toolkit';
import { RICE_RECIPE, listRows } from '../cooking/cookingFixtures';
import { pressControl, renderApp, runInAct, typeText } from '../support/renderApp';
import { TODAY, saveRows } from '../support/testRuntime';

const LATTE = { id: 'latte', date: TODAY, meal: 'breakfast', name: 'Latte', servings: 1, kcal: 150 };
const PLANNED_DINNER = {
  recipes: [RICE_RECIPE],
  planSlots: [createSlot({ date: TODAY, meal: 'dinner', recipeId: RICE_RECIPE.id, servings: 4 })],
};

function openDayLog(rows = {}) {
  return renderApp({ route: 'Nutrition', seedData: (runtime) => saveRows(runtime, rows) });
}

function openSearch(rows = {}) {
  const params = { date: TODAY, meal: 'lunch' };
  return renderApp({ route: 'LogFood', params, seedData: (runtime) => saveRows(runtime, rows) });
}

const findRing = (name) => screen.findByRole('img', { name });

test('adds a catalog portion to the day and meal being viewed', async () => {
  const app = await openDayLog();
  await pressControl('Wednesday, January 13', 'radio');
  await pressControl('Add to snacks');
  await pressControl('1 banana · 105 kcal');
  await pressControl('100 g', 'radio');
  await typeText('Amount (g)', '200');

  await pressControl('Add');
  await pressControl('Done');

  expect(await findRing('Calories: 178 of 2,000 kcal')).toBeOnTheScreen();
  expect(await listRows(app, 'foodLogs')).toMatchObject([{ date: '2027-01-13', meal: 'snack', foodId: 'banana' }]);
});

test('adds one serving of a recipe that a search finds', async () => {
  const app = await openSearch({ recipes: [RICE_RECIPE] });
  await pressControl('Recipes', 'radio');
  await typeText('Food or recipe', 'rice bowl');

  await pressControl('Add Rice bowl');

  expect(await listRows(app, 'foodLogs')).toMatchObject([{ recipeId: RICE_RECIPE.id, servings: 1, kcal: 360 }]);
});

test('adds a recent entry again in one tap', async () => {
  const app = await openSearch({ foodLogs: [LATTE] });

  await pressControl('Add Latte');

  expect(await listRows(app, 'foodLogs')).toMatchObject([LATTE, { name: 'Latte', meal: 'lunch', kcal: 150 }]);
});

test('shows a message at the field for negative calories', async () => {
  await openSearch();
  await pressControl('Just calories');
  await typeText('Calories', '-200');
  await pressControl('Add');
  expect(await screen.findByText('Enter calories from 0 to 10,000.')).toBeOnTheScreen();
});

test('saves calories that were corrected after an error', async () => {
  const app = await openSearch();
  await pressControl('Just calories');
  await typeText('Calories', '-200');
  await pressControl('Add');

  await typeText('Calories', '200');
  await pressControl('Add');

  expect(await listRows(app, 'foodLogs')).toMatchObject([{ name: 'Quick calories', kcal: 200, protein: null }]);
});

test('edits the calories and the meal of an entry', async () => {
  const app = await openDayLog({ foodLogs: [LATTE] });
  await pressControl(/^Latte/);
  await typeText('Calories', '2100');
  await pressControl('Snacks', 'radio');

  await pressControl('Save');

  expect(await screen.findByText('100 over')).toBeOnTheScreen();
  expect(await listRows(app, 'foodLogs')).toMatchObject([{ id: 'latte', meal: 'snack', kcal: 2100 }]);
});

test('deletes an entry and restores it with Undo', async () => {
  await openDayLog({ foodLogs: [LATTE] });
  await pressControl(/^Latte/);
  await pressControl('Delete');
  expect(await screen.findByText('2,000 left')).toBeOnTheScreen();

  await pressControl('Undo');

  expect(await screen.findByText('1,850 left')).toBeOnTheScreen();
});

test('excludes a planned meal and restores it', async () => {
  await openDayLog(PLANNED_DINNER);
  await pressControl('Planned · 1 serving · 360 kcal');
  await pressControl('Not eating this');
  expect(await screen.findByText('2,000 left')).toBeOnTheScreen();

  await pressControl('Put Rice bowl back');

  expect(await screen.findByText('Includes 360 kcal planned')).toBeOnTheScreen();
});

test('Today and the day log show the same total', async () => {
  const app = await renderApp({ seedData: (runtime) => saveRows(runtime, { ...PLANNED_DINNER, foodLogs: [LATTE] }) });

  await pressControl(/Calories: 510 of 2,000 kcal/);

  expect(app.navigation.getCurrentRoute().name).toBe('Nutrition');
  expect(await findRing('Calories: 510 of 2,000 kcal')).toBeOnTheScreen();
});

test('Today does not report unknown calories while it reads the day', async () => {
  const app = await renderApp();
  jest.spyOn(app.database, 'runQuery').mockReturnValue(new Promise(noop));

  await runInAct(() => app.services.clock.advance({ days: 1 }));

  expect(await screen.findByRole('button', { name: /^Loading/ })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Calories unknown')).toBeNull();
});

test('shows unknown calories as unknown, not as 0', async () => {
  await openDayLog({ foodLogs: [{ ...LATTE, kcal: null }] });

  expect(await findRing('Calories unknown')).toBeOnTheScreen();
  expect(screen.queryByText(/^0( kcal)?$/)).toBeNull();
});

test('moves to the new day at midnight', async () => {
  const app = await openDayLog();

  await runInAct(() => app.services.clock.advance({ days: 1 }));

  expect(await screen.findByRole('radio', { name: 'Tuesday, January 12' })).toBeChecked();
});
