import { screen } from '@testing-library/react-native';
import { createSlot } from '@thyme-left/domain/planner';
import { BUILT_IN_RECIPES } from '@thyme-left/domain/recipes';
import { keyBy } from 'es-toolkit';
import { createRecipe, planDinner } from '../shopping/shoppingFixtures';
import { listItems, listRemovalEvents, renderPantry } from '../support/pantryFixtures';
import { pressControl, runInAct } from '../support/renderApp';
import { saveRows, TODAY } from '../support/testRuntime';

function openItem(draft, otherDrafts = []) {
  return renderPantry([draft, ...otherDrafts], { route: 'PantryItem', params: { itemId: draft.name } });
}

describe("an item's page", () => {
  test('lists the opened pack as a batch of its own', async () => {
    await openItem({ name: 'Black beans', qty: 3 });

    await pressControl('Mark opened');

    expect(screen.getByRole('radio', { name: '1 can' })).toHaveTextContent(/Fridge · Opened/);
    expect(screen.getByRole('radio', { name: '2 cans' })).toHaveTextContent(/Cupboard/);
  });

  test('labels a past expiry date in the past tense', async () => {
    await openItem({ name: 'Kale', daysLeft: -1 });

    expect(screen.getByText('Expired')).toBeOnTheScreen();
  });

  test('shows the year of every date when the years differ', async () => {
    await openItem({ name: 'Rice', daysLeft: 365 });

    expect(screen.getByText('Jan 11, 2027')).toBeOnTheScreen();
    expect(screen.getByText('Jan 11, 2028')).toBeOnTheScreen();
  });

  test('offers to thaw an item once it is frozen', async () => {
    const app = await openItem({ name: 'Salmon' });

    await pressControl('Freeze');
    await pressControl('Thaw');

    expect(listItems(app)).toMatchObject([{ location: 'fridge', thawedOn: TODAY }]);
  });

  test("thaws only the amount of tomorrow's meal and keeps that of a later meal frozen", async () => {
    const app = await openItem({ name: 'Salmon', qty: 600, unit: 'g', location: 'freezer' });
    const recipe = createRecipe('Baked salmon', [[250, 'g', 'salmon']]);
    await runInAct(() => planDinner(app, recipe, { dayIndex: 1 }));
    await runInAct(() => planDinner(app, recipe, { dayIndex: 5 }));

    await pressControl(/^Thaw 250 g/);

    expect(keyBy(listItems(app), (item) => item.location)).toMatchObject({
      fridge: { qty: 250, thawedOn: TODAY },
      freezer: { qty: 350, thawedOn: null },
    });
  });

  test('shows the next batch when one is used up', async () => {
    await openItem({ name: 'Milk', daysLeft: 1 }, [{ id: 'second', name: 'Milk', daysLeft: 9 }]);

    await pressControl('Use');
    await pressControl('All of it');

    expect(screen.getByText('9 days left')).toBeOnTheScreen();
  });

  test('records an item that was thrown away and closes', async () => {
    const app = await openItem({ name: 'Salmon' });

    await pressControl('Threw it away');

    expect(await listRemovalEvents(app)).toMatchObject([{ name: 'Salmon', type: 'discarded' }]);
    expect(app.navigation.getCurrentRoute().name).toBe('Today');
  });

  test.each([
    [0, 1],
    [-1, 0],
  ])('for fish with %i days left has %i recipe sections', async (daysLeft, expectedCount) => {
    await openItem({ name: 'Salmon', daysLeft });

    expect(screen.queryAllByRole('heading', { name: 'Cook with it' })).toHaveLength(expectedCount);
  });

  test('warns about a planned meal that needs the item after its date', async () => {
    const recipe = BUILT_IN_RECIPES.find(({ ingredients }) => ingredients[0].foodId === 'salmon');
    const slot = createSlot({ date: '2027-01-15', meal: 'dinner', servings: 2, recipeId: recipe.id });
    const app = await openItem({ name: 'Salmon', daysLeft: 1 });

    await runInAct(() => saveRows(app, { planSlots: [slot] }));

    expect(screen.getByText('Fri, Jan 15 · Dinner · After its date')).toBeOnTheScreen();
  });

  test('shows an empty state when the item no longer exists', async () => {
    await renderPantry([], { route: 'PantryItem', params: { itemId: 'removed' } });

    expect(screen.getByText("That one's gone")).toBeOnTheScreen();
  });
});

describe('the review of expired items', () => {
  const EXPIRED_DRAFTS = ['Carrots', 'Kale', 'Salmon'].map((name) => ({ name, daysLeft: -10 }));

  async function openReview() {
    const app = await renderPantry(EXPIRED_DRAFTS, { route: 'Today' });
    await pressControl('3 to check');
    return app;
  }

  test('clears each item in one tap', async () => {
    const app = await openReview();

    await pressControl('Still good, Carrots');
    await pressControl('Used it, Kale');
    await pressControl('Threw it away, Salmon');

    expect(screen.getByText('All caught up')).toBeOnTheScreen();
    expect(listItems(app)).toMatchObject([{ name: 'Carrots', expiresOn: '2027-01-14' }]);
  });

  test('offers to correct the date of high-risk food instead of keeping it', async () => {
    const app = await openReview();
    expect(screen.queryByRole('button', { name: 'Still good, Salmon' })).toBeNull();

    await pressControl('Correct the date, Salmon');
    await pressControl('Wednesday, January 20', 'radio');

    expect(listItems(app).at(-1)).toMatchObject({ name: 'Salmon', expiresOn: '2027-01-20' });
  });

  test('throws everything away at once', async () => {
    const app = await openReview();

    await pressControl('Throw away all 3');

    expect(await listRemovalEvents(app)).toHaveLength(3);
  });
});
