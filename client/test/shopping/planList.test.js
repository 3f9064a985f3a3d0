import { addDays } from '@thyme-left/domain/dates';
import { SHOPPING_RECORD_SCHEMAS } from '@thyme-left/domain/shopping';
import { omit } from 'es-toolkit';
import { TODAY, saveRows, startTestRuntime } from '../support/testRuntime';
import { createRecipe, planDinner, readLines, readPantry, readTitles, shopDinner } from './shoppingFixtures';

const LEMON_PASTA = createRecipe('Lemon pasta', [[1, 'item', 'lemon']]);
const LEMON_TART = createRecipe('Lemon tart', [[2, 'item', 'lemons']]);
const PILAF = createRecipe('Pilaf', [[200, 'g', 'rice']]);

let runtime;
let shopping;

beforeEach(async () => {
  runtime = await startTestRuntime();
  shopping = runtime.actions.shopping;
});

describe('shopping a week', () => {
  test('merges a food across recipes and plurals', async () => {
    await planDinner(runtime, LEMON_PASTA);
    await shopDinner(runtime, LEMON_TART, { dayIndex: 1 });

    expect(readTitles(runtime)).toEqual(['3 lemons']);
  });

  test('merges a food across units before rounding up to packs', async () => {
    await planDinner(runtime, PILAF);
    await shopDinner(runtime, createRecipe('Fried rice', [[1, 'cup', 'rice']]), { dayIndex: 1 });

    expect(readTitles(runtime)).toEqual(['1 bag rice']);
  });

  test('shows amounts that do not convert on one unpriced line', async () => {
    await shopDinner(
      runtime,
      createRecipe('Stew', [
        [200, 'g', 'zorbleberry'],
        [2, 'jar', 'zorbleberry'],
      ]),
    );

    expect(readTitles(runtime)).toEqual(['200 g + 2 jars zorbleberry']);
    expect(readLines(runtime)[0].estPrice).toBeNull();
  });

  test('writes nothing when it is repeated', async () => {
    await shopDinner(runtime, LEMON_TART);
    const { listItems } = runtime.stores.shopping.getState();

    await shopping.shopWeeks([TODAY]);

    expect(runtime.stores.shopping.getState().listItems).toBe(listItems);
  });

  test('omits a meal that is already cooked', async () => {
    await planDinner(runtime, LEMON_PASTA);
    await saveRows(runtime, { planSlots: [{ id: `${TODAY}:dinner`, status: 'cooked' }] });

    await shopDinner(runtime, PILAF, { dayIndex: 1 });

    expect(readTitles(runtime)).toEqual(['1 bag rice']);
  });

  test('covers the coming week only once it is added, and uses stock once', async () => {
    await runtime.actions.pantry.addItems([{ name: 'Lemons', qty: 2 }]);
    await planDinner(runtime, LEMON_TART, { dayIndex: 7 });
    await shopDinner(runtime, LEMON_PASTA);
    expect(readTitles(runtime)).toEqual([]);

    await shopping.shopWeeks([addDays(TODAY, 7)]);

    expect(readTitles(runtime)).toEqual(['1 lemon']);
  });

  test('stores rows that the sync schemas accept without loss', async () => {
    await shopDinner(runtime, PILAF);
    await shopping.addFoods([{ name: 'paper towels' }]);

    for (const tableName of ['shoppingLists', 'listItems']) {
      const rows = runtime.stores.shopping.getState()[tableName].map((row) => omit(row, ['updatedAt', 'deletedAt']));
      expect(rows.map((row) => SHOPPING_RECORD_SCHEMAS[tableName].parse(row))).toEqual(rows);
    }
  });
});

describe('shopping again after the plan changes', () => {
  test('removes the unchecked lines of a replaced meal', async () => {
    await shopDinner(runtime, LEMON_TART);
    await shopDinner(runtime, PILAF);

    expect(readTitles(runtime)).toEqual(['1 bag rice']);
  });

  test('keeps a checked line that no meal needs', async () => {
    await shopDinner(runtime, LEMON_TART);
    await shopping.setChecked('main:lemon', true);

    await shopDinner(runtime, PILAF);

    expect(readTitles(runtime)).toEqual(['[x] 2 lemons', '1 bag rice']);
  });

  test('keeps the manual part of a merged line', async () => {
    await shopDinner(runtime, LEMON_TART);
    await shopping.addFoods([{ name: 'Lemons', qty: 3 }]);

    await shopDinner(runtime, PILAF);

    expect(readTitles(runtime)).toEqual(['3 lemons', '1 bag rice']);
  });

  test('keeps the amount that the user added with the stepper', async () => {
    await shopDinner(runtime, LEMON_TART);
    await shopping.setAmount(readLines(runtime)[0], 5);

    await shopDinner(runtime, LEMON_PASTA);

    expect(readTitles(runtime)).toEqual(['4 lemons']);
  });

  test('keeps a lowered amount while its meals are unchanged', async () => {
    await shopDinner(runtime, LEMON_TART);
    await shopping.setAmount(readLines(runtime)[0], 1);

    await shopDinner(runtime, PILAF, { dayIndex: 1 });

    expect(readTitles(runtime)).toEqual(['1 lemon', '1 bag rice']);
  });

  test('lists only the difference when a checked food is needed in a larger amount', async () => {
    await shopDinner(runtime, LEMON_TART);
    await shopping.setChecked('main:lemon', true);

    await shopDinner(runtime, LEMON_PASTA, { dayIndex: 1 });

    expect(readTitles(runtime)).toEqual(['1 lemon', '[x] 2 lemons']);
  });

  test('adds nothing when the checked pack also covers the new meal', async () => {
    await shopDinner(runtime, PILAF);
    await shopping.setChecked('main:rice', true);

    await shopDinner(runtime, PILAF, { dayIndex: 1 });

    expect(readTitles(runtime)).toEqual(['[x] 1 bag rice']);
  });
});

describe('updating the list', () => {
  test('leaves out a line that the user removed', async () => {
    await shopDinner(runtime, LEMON_TART);
    await shopping.deleteLine(readLines(runtime)[0]);

    await shopping.updateFromPlan();

    expect(readTitles(runtime)).toEqual([]);
  });

  test('lists a removed food again for another meal', async () => {
    await shopDinner(runtime, LEMON_TART);
    await shopping.deleteLine(readLines(runtime)[0]);
    await planDinner(runtime, LEMON_PASTA, { dayIndex: 1 });

    await shopping.updateFromPlan();

    expect(readTitles(runtime)).toEqual(['1 lemon']);
  });

  test('lists stock that the user reports as gone', async () => {
    await runtime.actions.pantry.addItems([{ name: 'Rice' }]);
    await shopDinner(runtime, PILAF);

    await shopping.replaceMissingStock(readPantry(runtime)[0].id);

    expect(readTitles(runtime)).toEqual(['1 bag rice']);
    expect(readPantry(runtime)).toMatchObject([{ qty: 0 }]);
  });

  test('empties every batch of a food that the user reports as gone', async () => {
    await runtime.actions.pantry.addItems([{ name: 'Rice' }, { name: 'Rice' }]);
    await shopDinner(runtime, PILAF);

    await shopping.replaceMissingStock(readPantry(runtime)[0].id);

    expect(readPantry(runtime)).toMatchObject([{ qty: 0 }, { qty: 0 }]);
  });
});

describe('adding the missing ingredients of a recipe', () => {
  test('sums two recipes that each lack a lemon', async () => {
    await shopping.addMissingIngredients({ recipe: LEMON_PASTA, servings: 2 });
    await shopping.addMissingIngredients({ recipe: { ...LEMON_PASTA, id: 'other' }, servings: 2 });

    expect(readTitles(runtime)).toEqual(['2 lemons']);
  });

  test('adds nothing twice', async () => {
    await shopping.addMissingIngredients({ recipe: LEMON_TART, servings: 2 });

    const { result } = await shopping.addMissingIngredients({ recipe: LEMON_TART, servings: 2 });

    expect(result).toEqual({ count: 0 });
    expect(readTitles(runtime)).toEqual(['2 lemons']);
  });

  test('scales to the servings and subtracts the stock', async () => {
    await runtime.actions.pantry.addItems([{ name: 'Lemon', qty: 1 }]);

    await shopping.addMissingIngredients({ recipe: LEMON_TART, servings: 6 });

    expect(readTitles(runtime)).toEqual(['5 lemons']);
  });

  test.each([
    [2, '2 lemons'],
    [4, '4 lemons'],
  ])('counts a recipe that is also planned once, at %i servings', async (servings, expectedTitle) => {
    await shopDinner(runtime, LEMON_TART);

    await shopping.addMissingIngredients({ recipe: LEMON_TART, servings });

    expect(readTitles(runtime)).toEqual([expectedTitle]);
  });
});
