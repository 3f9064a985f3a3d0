import { screen } from '@testing-library/react-native';
import { pressControl, runInAct, typeText } from '../support/renderApp';
import { LAST_WEEK, PIZZA, PLAIN_RICE, createMealSlot, getRiceGrams, getSlot, renderPlanner } from './plannerFixtures';

const RICE_DINNER = createMealSlot('2027-01-11:dinner', PLAIN_RICE);
const RICE_LEFTOVERS = createMealSlot('2027-01-12:lunch', PLAIN_RICE, {
  kind: 'leftovers',
  sourceSlotId: RICE_DINNER.id,
});

async function openRiceDinner(planSlots = [RICE_DINNER]) {
  const app = await renderPlanner({ planSlots });
  await pressControl(/^Monday's dinner/);
  return app;
}

test('a free user plans a meal from My Recipes by search', async () => {
  await renderPlanner();

  await pressControl("Tuesday's dinner: Nothing planned");
  await pressControl('Search');
  await typeText('Recipe or ingredient', 'plain rice');
  await pressControl(/^Plain rice/);

  expect(await screen.findByRole('button', { name: "Tuesday's dinner: Plain rice" })).toBeOnTheScreen();
});

test('Swap offers one of My Recipes with its reason', async () => {
  const ingredients = [{ name: 'duck breast', amount: 400, unit: 'g' }, ...PLAIN_RICE.ingredients];
  const app = await renderPlanner({
    recipes: [{ ...PLAIN_RICE, title: 'Duck with rice', ingredients }],
    planSlots: [createMealSlot(RICE_DINNER.id, PIZZA)],
  });
  await runInAct(() =>
    app.actions.pantry.addItems([{ name: 'Duck breast', qty: 400, unit: 'g', expiresOn: '2027-01-12' }]),
  );

  await pressControl(/^Monday's dinner/);
  await pressControl('Swap');
  await pressControl(/Rescues your duck breast/);

  expect(getSlot(app, RICE_DINNER.id).recipeId).toBe(PLAIN_RICE.id);
});

test('a meal says why it is there and how much to cook', async () => {
  await openRiceDinner([RICE_DINNER, RICE_LEFTOVERS]);

  expect(screen.getByText('You have everything for it')).toBeOnTheScreen();
  expect(screen.getByText("Cook 4 servings, to cover Tuesday's lunch too")).toBeOnTheScreen();
});

test.each([
  ['Lock', { isLocked: true }],
  ['Increase servings', { servings: 3 }],
  ['Eating out', { kind: 'eating_out', recipeId: null }],
])('%s updates the slot', async (buttonName, expectedFields) => {
  const app = await openRiceDinner();

  await pressControl(buttonName);

  expect(getSlot(app, RICE_DINNER.id)).toMatchObject(expectedFields);
});

test('Move takes a meal to the next week', async () => {
  const app = await openRiceDinner();

  await pressControl('Move');
  await pressControl('Next week');
  await pressControl(/^Friday's lunch/);

  expect(app.stores.planner.getState().planSlots).toMatchObject([{ id: '2027-01-22:lunch', recipeId: PLAIN_RICE.id }]);
});

test('Clear can be undone', async () => {
  const app = await openRiceDinner();

  await pressControl('Clear');
  expect(getSlot(app, RICE_DINNER.id)).toBeUndefined();
  await pressControl('Undo');

  expect(getSlot(app, RICE_DINNER.id)).toMatchObject(RICE_DINNER);
});

test('Leftovers links a later meal to the dinner', async () => {
  const app = await openRiceDinner();

  await pressControl('Leftovers');
  await pressControl(/Lunch · Tue, Jan 12/);

  expect(getSlot(app, RICE_LEFTOVERS.id)).toMatchObject(RICE_LEFTOVERS);
});

test('a dinner and its leftovers are deducted once', async () => {
  const app = await openRiceDinner([RICE_DINNER, RICE_LEFTOVERS]);

  await pressControl('Made it');
  await pressControl(/^Tuesday's lunch/);
  await pressControl('Ate it');

  expect(getSlot(app, RICE_LEFTOVERS.id).status).toBe('cooked');
  expect(getRiceGrams(app)).toBe(100);
});

test('leftovers in the pantry are planned in an empty cell and deducted when eaten', async () => {
  const app = await renderPlanner();
  await runInAct(() => app.actions.pantry.addItems([{ name: PIZZA.title, recipeId: PIZZA.id, qty: 3 }]));

  await pressControl("Tuesday's lunch: Nothing planned");
  await pressControl('Leftovers');
  await pressControl(/3 servings in your pantry/);
  await pressControl(/^Tuesday's lunch/);
  await pressControl('Ate it');

  expect(app.stores.pantry.getState().pantryItems).toMatchObject([{ qty: 500 }, { recipeId: PIZZA.id, qty: 1 }]);
});

test('Cook opens cooking mode with the servings of the leftovers too', async () => {
  const app = await openRiceDinner([RICE_DINNER, RICE_LEFTOVERS]);

  await pressControl('Cook');

  expect(app.navigation.getCurrentRoute().name).toBe('Cooking');
  expect(app.stores.device.getState().cookSessions).toMatchObject([{ servings: 4, slotId: RICE_DINNER.id }]);
});

test('a missed meal can be planned again', async () => {
  const planSlots = [createMealSlot('2027-01-10:dinner', PLAIN_RICE)];
  const app = await renderPlanner({ planSlots }, { params: { weekStart: LAST_WEEK } });

  await pressControl(/^Sunday's dinner/);
  await pressControl('Plan again');
  await pressControl(/^Tuesday's dinner/);

  expect(app.stores.planner.getState().planSlots).toMatchObject([
    { id: '2027-01-10:dinner', status: 'skipped' },
    { id: '2027-01-12:dinner', recipeId: PLAIN_RICE.id },
  ]);
});

test('a new allergy flags a planned meal, and one tap swaps it', async () => {
  const app = await renderPlanner({ planSlots: [createMealSlot('2027-01-13:dinner', PIZZA)] });
  await runInAct(() => app.actions.settings.updateProfile({ allergies: ['milk'] }));
  expect(screen.getByRole('button', { name: /^Wednesday's dinner.*Not a fit/ })).toBeOnTheScreen();

  await pressControl('Swap it');

  expect(getSlot(app, '2027-01-13:dinner').recipeId).not.toBe(PIZZA.id);
  expect(screen.queryByRole('button', { name: /Not a fit/ })).toBeNull();
});

test('deleting a recipe leaves its planned meal intact', async () => {
  const app = await renderPlanner({ planSlots: [RICE_DINNER] });

  await runInAct(() => app.actions.recipes.deleteRecipe(PLAIN_RICE.id));

  expect(screen.getByRole('button', { name: "Monday's dinner: Plain rice" })).toBeOnTheScreen();
});

test('a meal whose recipe is missing offers another', async () => {
  await openRiceDinner([createMealSlot(RICE_DINNER.id, { id: 'missing' })]);

  await pressControl('Choose a meal');

  expect(screen.getByText("Swap Monday's dinner")).toBeOnTheScreen();
});

test("Today confirms today's meal in one tap", async () => {
  const app = await renderPlanner({ planSlots: [RICE_DINNER] }, { route: 'Today' });

  await pressControl('Made it: Plain rice');

  expect(getRiceGrams(app)).toBe(300);
});
