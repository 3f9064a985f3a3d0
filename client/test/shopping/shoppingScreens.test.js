import { screen } from '@testing-library/react-native';
import { setItemChecked } from '@thyme-left/domain/shopping';
import { pressControl, renderApp, runInAct, typeText } from '../support/renderApp';
import { saveRows } from '../support/testRuntime';
import {
  createRecipe,
  planDinner,
  readLines,
  readPantry,
  readPurchases,
  readTitles,
  shopDinner,
} from './shoppingFixtures';

const PILAF = createRecipe('Pilaf', [[200, 'g', 'rice']]);
const LEMON_TART = createRecipe('Lemon tart', [[2, 'item', 'lemons']]);

async function addManualEntries({ actions }) {
  await actions.shopping.setPack({ name: 'lemon' }, { name: 'item', size: 1, unit: 'item', price: 1 });
  await actions.shopping.setPack({ name: 'milk' }, { name: 'carton', size: 946, unit: 'ml', price: 40 });
  await actions.shopping.addFoods([{ name: 'lemon', qty: 2 }, { name: 'milk' }, { name: '<b>zorb</b>' }]);
}

function renderList(options) {
  return renderApp({ route: 'Shopping', seedData: addManualEntries, ...options });
}

async function chooseMenuItem(name) {
  await pressControl('More options');
  await pressControl(name);
}

describe('quick add', () => {
  test('a suggestion keeps the typed amount', async () => {
    const app = await renderList({ seedData: null });
    await pressControl('Add something');

    await typeText('What do you need?', '3 avoc');
    await pressControl('Add Avocados');

    expect(readTitles(app)).toEqual(['3 avocados']);
  });

  test('an invalid entry is named, and the text stays', async () => {
    const app = await renderList({ seedData: null });
    await pressControl('Add something');

    await typeText('What do you need?', 'milk, 0 lemons');
    await pressControl('Add to the list');

    expect(screen.getByText(/^“0 lemons”/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('milk, 0 lemons')).toBeOnTheScreen();
    expect(readTitles(app)).toEqual([]);
  });

  test('a low staple is offered until it is listed', async () => {
    await renderList({
      seedData: ({ actions }) => actions.pantry.addItems([{ name: 'Eggs', qty: 2, lowThreshold: 4 }]),
    });

    await pressControl('Add Eggs');

    expect(screen.getByText('1 carton eggs')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add Eggs' })).toBeNull();
  });
});

describe('the plan', () => {
  test('a changed plan is offered as an update', async () => {
    const app = await renderList({ seedData: (runtime) => shopDinner(runtime, PILAF) });
    expect(screen.queryByText('Update list')).toBeNull();
    await runInAct(() => planDinner(app, LEMON_TART));
    expect(screen.getByText(/^1 to add and 1 to remove/)).toBeOnTheScreen();

    await pressControl('Update list');

    expect(readTitles(app)).toEqual(['2 lemons']);
    expect(screen.queryByText('Update list')).toBeNull();
  });

  test('an update first asks about unconfirmed meals', async () => {
    const app = await renderList({ seedData: (runtime) => shopDinner(runtime, PILAF) });
    await runInAct(() => planDinner(app, PILAF, { dayIndex: -1 }));
    await runInAct(() => planDinner(app, LEMON_TART));

    await pressControl('Update list');

    expect(screen.getByText('Did you make these?')).toBeOnTheScreen();
  });

  test('a meal a week or more away is named with its date', async () => {
    await renderList({ now: '2027-01-16T10:00', seedData: (runtime) => planDinner(runtime, PILAF, { dayIndex: 12 }) });

    await pressControl('Add next week');

    expect(screen.getByText(/Pilaf Jan 23/)).toBeOnTheScreen();
  });

  test("next week's lines are dated from its shopping day when this week needs nothing", async () => {
    async function seedData(runtime) {
      await planDinner(runtime, createRecipe('Roast', [[1, 'pack', 'chicken breast']]), { dayIndex: 8 });
      await runtime.actions.shopping.shopWeeks(['2027-01-11', '2027-01-18']);
    }
    const app = await renderList({ now: '2027-01-16T10:00', seedData });
    expect(screen.getByText('Freeze at home')).toBeOnTheScreen();

    await runInAct(() => app.actions.planner.setShoppingDate('2027-01-18', '2027-01-18'));

    expect(screen.queryByText('Freeze at home')).toBeNull();
  });

  test('the coming week is offered on Saturday', async () => {
    await renderList({ now: '2027-01-16T10:00', seedData: (runtime) => planDinner(runtime, PILAF, { dayIndex: 8 }) });

    await pressControl('Add next week');

    expect(screen.getByText(/Pilaf Tue/)).toBeOnTheScreen();
  });
});

describe('the basics', () => {
  const CURRY = createRecipe('Curry', [
    [1, 'tsp', 'cumin'],
    [1, 'tsp', 'turmeric'],
    [1, 'tbsp', 'olive oil'],
    [1, 'item', 'lemon'],
  ]);

  async function openBasics() {
    const app = await renderList({ seedData: (runtime) => shopDinner(runtime, CURRY) });
    await pressControl(/^Already have the basics/);
    return app;
  }

  test('a selected one moves to the pantry without a purchase', async () => {
    const app = await openBasics();

    await pressControl('Cumin', 'checkbox');
    await pressControl('I have this one');

    expect(readPantry(app)).toMatchObject([{ name: 'Cumin' }]);
    expect(await readPurchases(app)).toEqual([]);
  });

  test('selecting all leaves only the perishables on the list', async () => {
    const app = await openBasics();

    await pressControl('Select all');
    await pressControl('I have these 3');

    expect(readTitles(app)).toEqual(['1 lemon']);
  });

  test('are not offered when the pantry flags them as out', async () => {
    const app = await renderList({ seedData: (runtime) => shopDinner(runtime, CURRY) });

    await runInAct(async () => {
      await app.actions.pantry.addItems([{ name: 'Cumin' }]);
      await app.actions.pantry.consumeItems([{ itemId: readPantry(app)[0].id }]);
    });

    expect(screen.queryByText('Already have the basics?')).toBeNull();
  });
});

describe('prices and the budget', () => {
  async function seedSpentBudget(runtime, planDates) {
    await addManualEntries(runtime);
    await saveRows(runtime, {
      shoppingLists: [{ id: 'main', budget: 100, planDates }],
      purchases: [{ id: 'run:dairy', runId: 'run', date: '2027-01-11', category: 'dairy', total: 70 }],
    });
  }

  test("this week's purchases count against the weekly budget", async () => {
    await renderList({ seedData: (runtime) => seedSpentBudget(runtime, []) });

    expect(await screen.findByText('$12 over budget')).toBeOnTheScreen();
  });

  test('a list for next week has the whole budget', async () => {
    await renderList({ seedData: (runtime) => seedSpentBudget(runtime, ['2027-01-18']) });

    expect(screen.getByText('$58 under budget')).toBeOnTheScreen();
  });

  test('the estimate counts unpriced lines and is compared with a typed budget', async () => {
    await renderList();

    await pressControl(/About \$42 \+ 1 unpriced/);
    await typeText('Weekly budget', '$30');
    await pressControl('Save');

    expect(screen.getByText('$12 over budget')).toBeOnTheScreen();
  });

  test("the budget field shows the symbol of the profile's currency", async () => {
    await renderList({ profile: { currency: 'GBP' } });

    await pressControl(/budget/);

    expect(screen.getByText('£')).toBeOnTheScreen();
  });

  test('editing only the price keeps the exact pack size', async () => {
    const app = await renderList();
    await pressControl(/1 carton milk/);
    await pressControl(/Price and pack size/);

    await typeText('Price per carton', '2,50');
    await pressControl('Save');

    expect(app.stores.shopping.getState().packSizes).toContainEqual(
      expect.objectContaining({ id: 'milk', size: 946, price: 2.5 }),
    );
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('with hasPlus=%s, %i spending charts are shown', async (hasPlus, expectedCount) => {
    const purchases = [{ id: 'run:dairy', runId: 'run', date: '2027-01-11', category: 'dairy', total: 25 }];
    await renderApp({ route: 'Budget', hasPlus, seedData: (runtime) => saveRows(runtime, { purchases }) });

    await screen.findByText(hasPlus ? 'Where it goes' : 'Spent this week');

    expect(screen.queryAllByRole('img', { name: /^Last 8 weeks.*\$25$/ })).toHaveLength(expectedCount);
  });
});

describe('the menu', () => {
  test('copies the list as text in the chosen aisle order', async () => {
    const app = await renderList({ profile: { aisleOrder: ['dairy_eggs'] } });

    await chooseMenuItem('Copy as text');

    expect(app.services.sharing.getLastCall().text).toBe(
      'Shopping list:\n\nDairy and eggs:\n- 1 carton milk\n\nProduce:\n- 2 lemons\n\nOther:\n- <b>zorb</b>',
    );
  });

  test.each(['Print', 'Share as a PDF'])('"%s" escapes the text that the user typed', async (name) => {
    const app = await renderList();

    await chooseMenuItem(name);

    expect(app.services.sharing.getLastCall().html).toContain('&lt;b&gt;zorb&lt;/b&gt;');
  });

  test('reports a failure to print', async () => {
    const app = await renderList();
    jest.spyOn(app.services.sharing, 'printHtml').mockRejectedValue(new Error('no printer'));

    await chooseMenuItem('Print');

    expect(screen.getByText("That didn't work. Try again.")).toBeOnTheScreen();
  });

  test('moves an aisle', async () => {
    const app = await renderList();
    await chooseMenuItem('Aisle order');

    await pressControl('Move Bakery up');

    expect(app.stores.profile.getState().profile.aisleOrder.slice(0, 3)).toEqual(['bakery', 'produce', 'deli']);
  });

  test('opens a new list and applies a starter to it alone', async () => {
    const app = await renderList();
    await chooseMenuItem('New list');
    await typeText('List name', 'Party');
    await pressControl('Create list');

    await pressControl('Use a template');
    await pressControl(/Taco night/);

    expect(screen.getByText('2 avocados')).toBeOnTheScreen();
    expect(readTitles(app)).toHaveLength(3);
  });
});

describe('the grocery run', () => {
  async function checkLemonsInRun() {
    const app = await renderList();
    await pressControl('Start run');
    await pressControl('2 lemons', 'checkbox');
    return app;
  }

  test('shows progress and a running total', async () => {
    await checkLemonsInRun();
    await pressControl('1 carton milk', 'checkbox');

    expect(screen.getByText('1 left to get')).toBeOnTheScreen();
    expect(screen.getByText('$42.00')).toBeOnTheScreen();
  });

  test('one confirmation records the total and fills the pantry', async () => {
    const app = await checkLemonsInRun();

    await pressControl('Finish run');
    await typeText('What did you pay?', '2.35');
    await pressControl('Put it all away');

    expect(readPantry(app)).toMatchObject([{ name: 'Lemons', qty: 2 }]);
    expect(await readPurchases(app)).toMatchObject([{ category: 'produce', total: 2.35 }]);
    expect(await screen.findByRole('button', { name: 'Start run' })).toBeOnTheScreen();
  });

  test('an unrecognized line can be kept out of the pantry', async () => {
    const app = await checkLemonsInRun();
    await chooseMenuItem('Check off everything');

    await pressControl('Finish run');
    await pressControl('<b>zorb</b>', 'switch');
    await pressControl('Put it all away');

    expect(readPantry(app).map((item) => item.name)).toEqual(['Lemons', 'Milk']);
  });

  test('a household good that is checked while the confirmation is open stays out of the pantry', async () => {
    const app = await checkLemonsInRun();
    await runInAct(() => app.actions.shopping.addFoods([{ name: 'paper towels' }]));
    const { item } = readLines(app).find((line) => line.item.name === 'paper towels');
    await pressControl('Finish run');

    await runInAct(() => saveRows(app, { listItems: [setItemChecked(item, true)] }));
    await pressControl('Put it all away');

    expect(readPantry(app)).toMatchObject([{ name: 'Lemons' }]);
  });

  test('an unreadable total changes nothing', async () => {
    const app = await checkLemonsInRun();

    await pressControl('Finish run');
    await typeText('What did you pay?', 'lots');
    await pressControl('Put it all away');

    expect(screen.getByText('Enter an amount, such as 4.50.')).toBeOnTheScreen();
    expect(readPantry(app)).toEqual([]);
  });

  test('a link to a run that has ended leads to the list', async () => {
    await renderList({ route: 'GroceryRun' });

    await pressControl('Open your list');

    expect(await screen.findByText('2 lemons')).toBeOnTheScreen();
  });
});

test('the empty state of spending opens the shopping list', async () => {
  await renderApp({ route: 'Budget', hasPlus: true });
  await screen.findByText('No spending yet');

  await pressControl('Open your list');

  expect(await screen.findByText('Nothing to buy yet')).toBeOnTheScreen();
});
