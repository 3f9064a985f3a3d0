import { sumPurchases } from '@thyme-left/domain/shopping';
import { TODAY, saveRows, startTestRuntime } from '../support/testRuntime';
import { createRecipe, planDinner, readPantry, readPurchases, readTitles, shopDinner } from './shoppingFixtures';

const ROAST = createRecipe('Roast', [[227, 'g', 'chicken breast']]);
const CHICKEN_PACK = { name: 'pack', size: 500, unit: 'g', price: 5 };

let runtime;
let shopping;

beforeEach(async () => {
  runtime = await startTestRuntime();
  shopping = runtime.actions.shopping;
});

async function purchaseAllLines(targetRuntime, options) {
  await targetRuntime.actions.shopping.checkAllLines('main');
  return targetRuntime.actions.shopping.finishRun({ listId: 'main', ...options });
}

test('moves checked lines to the pantry with dates and keeps unchecked ones', async () => {
  await shopping.addFoods([{ name: 'milk', qty: 2 }, { name: 'rice' }]);
  await shopping.setChecked('main:milk', true);

  await shopping.finishRun({ listId: 'main' });

  expect(readPantry(runtime)).toMatchObject([{ name: 'Milk', qty: 2, unit: 'carton', expiresOn: '2027-01-18' }]);
  expect(readTitles(runtime)).toEqual(['1 bag rice']);
});

test('records the real total by category', async () => {
  await shopping.addFoods([{ name: 'milk' }, { name: 'rice' }, { name: 'paper towels' }]);

  await purchaseAllLines(runtime, { total: 10.01 });

  const purchases = await readPurchases(runtime);
  expect(purchases.map(({ date, category }) => [date, category])).toEqual([
    [TODAY, 'dairy'],
    [TODAY, 'grains'],
    [TODAY, 'other'],
  ]);
  expect(sumPurchases(purchases)).toBe(10.01);
});

test('keeps a non-food entry out of the pantry', async () => {
  await shopping.addFoods([
    { name: 'paper towels' },
    { name: 'AA batteries' },
    { name: 'rice paper' },
    { name: 'zorblat' },
  ]);

  await purchaseAllLines(runtime);

  expect(readPantry(runtime).map((item) => item.name)).toEqual(['Rice paper', 'Zorblat']);
  expect(readTitles(runtime)).toEqual([]);
});

test('freezes the part that the plan cooks after its date', async () => {
  await shopping.setPack({ name: 'chicken breast' }, CHICKEN_PACK);
  await planDinner(runtime, ROAST);
  await shopDinner(runtime, ROAST, { dayIndex: 5 });

  await purchaseAllLines(runtime);

  expect(readPantry(runtime)).toMatchObject([
    { qty: 227, unit: 'g', location: 'fridge' },
    { qty: 273, unit: 'g', location: 'freezer' },
  ]);
});

test('freezes the part that an opened pack would not last for', async () => {
  const toast = createRecipe('Toast', [[2, 'slice', 'ham']]);
  await planDinner(runtime, toast);
  await shopDinner(runtime, createRecipe('Galettes', [[6, 'slice', 'ham']]), { dayIndex: 5 });
  await purchaseAllLines(runtime);

  await shopping.updateFromPlan();

  expect(readTitles(runtime)).toEqual([]);
});

test('keeps an item out of the freezer when the user opts out', async () => {
  await shopDinner(runtime, ROAST, { dayIndex: 5 });

  await purchaseAllLines(runtime, { unfrozenItemIds: ['main:chicken_breast'] });

  expect(readPantry(runtime)).toMatchObject([{ location: 'fridge' }]);
});

test('never freezes a manual entry', async () => {
  await shopping.addFoods([{ name: 'chicken breast' }]);

  await purchaseAllLines(runtime);

  expect(readPantry(runtime)).toMatchObject([{ location: 'fridge' }]);
});

test('leaves nothing to shop for afterwards', async () => {
  await planDinner(runtime, ROAST);
  await shopDinner(runtime, ROAST, { dayIndex: 5 });
  await purchaseAllLines(runtime);

  await shopping.shopWeeks([TODAY]);

  expect(readTitles(runtime)).toEqual([]);
});

test('adds a second batch when the rest of a partly bought food is bought later', async () => {
  await shopping.addFoods([{ name: 'lemon', qty: 2 }]);
  await shopping.setChecked('main:lemon', true);
  await shopping.addFoods([{ name: 'lemon', qty: 3 }]);
  await shopping.finishRun({ listId: 'main' });
  expect(readTitles(runtime)).toEqual(['3 lemons']);

  await purchaseAllLines(runtime);

  expect(readPantry(runtime).map((item) => item.qty)).toEqual([2, 3]);
  expect(await readPurchases(runtime)).toHaveLength(2);
});

test('gives the same batch and purchase ids on two phones that finish one list', async () => {
  await shopping.addFoods([{ name: 'milk' }, { name: 'rice' }]);
  const otherRuntime = await startTestRuntime();
  await saveRows(otherRuntime, { listItems: runtime.stores.shopping.getState().listItems });
  const readIds = async (targetRuntime) =>
    [...readPantry(targetRuntime), ...(await readPurchases(targetRuntime))].map((row) => row.id);

  await purchaseAllLines(runtime);
  await purchaseAllLines(otherRuntime);

  expect(await readIds(runtime)).toHaveLength(4);
  expect(await readIds(otherRuntime)).toEqual(await readIds(runtime));
});

test('undo restores the list, the pantry, the spending and the run', async () => {
  await shopping.addFoods([{ name: 'milk' }]);
  await shopping.startRun('main');
  const { undo } = await purchaseAllLines(runtime);

  await undo();

  expect(readTitles(runtime)).toEqual(['[x] 1 carton milk']);
  expect([...readPantry(runtime), ...(await readPurchases(runtime))]).toEqual([]);
  expect(runtime.stores.device.getState().groceryRun).toMatchObject({ listId: 'main' });
});

test('a run and its checked lines survive a restart', async () => {
  await shopping.addFoods([{ name: 'milk' }]);
  await shopping.startRun('main');
  await shopping.setChecked('main:milk', true);
  runtime.stop();
  await runtime.database.waitUntilIdle();

  const restartedRuntime = await startTestRuntime({ services: runtime.services });

  expect(restartedRuntime.stores.device.getState().groceryRun).toMatchObject({ listId: 'main' });
  expect(readTitles(restartedRuntime)).toEqual(['[x] 1 carton milk']);
});
