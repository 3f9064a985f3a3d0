import { screen } from '@testing-library/react-native';
import { getSlotId } from '@thyme-left/domain/planner';
import { BUILT_IN_RECIPES } from '@thyme-left/domain/recipes';
import { renderPantry } from '../support/pantryFixtures';
import { pressControl, renderApp, runInAct } from '../support/renderApp';
import { createTestServices, saveRows, TODAY } from '../support/testRuntime';

const DINNER_SLOT = {
  id: getSlotId(TODAY, 'dinner'),
  date: TODAY,
  meal: 'dinner',
  recipeId: BUILT_IN_RECIPES[0].id,
  servings: 2,
};
const DRAFTS = ['Rice', 'Pasta', 'Flour', 'Sugar', 'Honey', 'Tea'].map((name) => ({ name }));

test.each([
  [5, 1],
  [6, 0],
])('with %i items in stock, the grid of common foods appears %i times', async (itemCount, expectedCount) => {
  await renderPantry(DRAFTS.slice(0, itemCount), { route: 'Today' });

  expect(screen.queryAllByText('Quick add')).toHaveLength(expectedCount);
});

test('names the food that expires next while nothing is expiring', async () => {
  await renderPantry([{ name: 'Rice' }, { name: 'Milk' }], { route: 'Today' });

  expect(screen.getByText('Next: Milk, 7 days left')).toBeOnTheScreen();
});

test('asks for food instead of offering an idea when everything is Out', async () => {
  const app = await renderPantry([{ name: 'Rice' }], { route: 'Today' });

  await runInAct(() => app.actions.pantry.consumeItems([{ itemId: 'Rice' }]));

  expect(screen.getByRole('button', { name: 'Add an item' })).toBeOnTheScreen();
  expect(screen.queryByText(/^Today's idea/)).toBeNull();
});

test.each([
  ['Planner', []],
  ['Shopping', [{ name: 'Milk' }]],
])('a plan without stock leads to %s when the shopping list is %j', async (expectedRouteName, listedFoods) => {
  const app = await renderApp({
    seedData: async (runtime) => {
      await saveRows(runtime, { planSlots: [DINNER_SLOT] });
      await runtime.actions.shopping.addFoods(listedFoods);
    },
  });

  await pressControl('Shop for your planned meal');

  expect(app.navigation.getCurrentRoute().name).toBe(expectedRouteName);
});

test('omits the denied permission once expiry alerts are switched off', async () => {
  const services = createTestServices();
  services.permissions.setStatus('notifications', 'denied');

  await renderApp({ services, profile: { reminderExpiry: false } });

  expect(screen.queryByText('Notifications are off')).toBeNull();
});
