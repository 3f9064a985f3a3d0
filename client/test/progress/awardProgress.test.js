import { PROGRESS_RECORD_SCHEMAS } from '@thyme-left/domain/progress';
import { consumePantryBatches } from '../../src/actions/pantryWrites';
import { startTestRuntime } from '../support/testRuntime';
import { addExpiringItems, cookRecipe, getProgressState, getXp } from './progressFixtures';

const FOOD_NAMES = ['Avocado', 'Spinach', 'Milk', 'Salmon', 'Basil'];

async function startWithExpiringItems() {
  const runtime = await startTestRuntime();
  await addExpiringItems(runtime, FOOD_NAMES);
  return { runtime, pantry: runtime.actions.pantry };
}

function readProgressTables({ database }) {
  return database.runQuery(({ backup }) => backup.readTables(Object.keys(PROGRESS_RECORD_SCHEMAS)));
}

test('awards a cook once when its action is repeated', async () => {
  const runtime = await startTestRuntime();

  await Promise.all([cookRecipe(runtime), cookRecipe(runtime)]);
  runtime.services.clock.advance({ hours: 2 });
  await cookRecipe(runtime);

  expect(getXp(runtime)).toBe(20);
});

test('awards nothing for adding and deleting an item', async () => {
  const { runtime, pantry } = await startWithExpiringItems();

  await pantry.deleteItems(FOOD_NAMES);

  expect(getXp(runtime)).toBe(0);
});

test.each(['2027-01-11', '2027-01-05'])(
  'awards nothing for adding an item bought on %s and using it at once',
  async (purchasedOn) => {
    const runtime = await startTestRuntime();
    await runtime.actions.pantry.addItems([{ id: 'milk', name: 'Milk', purchasedOn, expiresOn: '2027-01-11' }]);

    await runtime.actions.pantry.finishItems(['milk'], 'used');

    expect(getXp(runtime)).toBe(0);
  },
);

test('awards nothing for adding a backdated multipack, splitting it and using every batch', async () => {
  const runtime = await startTestRuntime();
  const { actions, database, stores } = runtime;
  await actions.pantry.addItems([{ id: 'milk', name: 'Milk', qty: 3, unit: 'carton', purchasedOn: '2027-01-06' }]);
  await database.runTransaction((repositories) =>
    consumePantryBatches(repositories, [{ itemId: 'milk', qty: 0.5 }], runtime),
  );
  const batchIds = stores.pantry.getState().pantryItems.map((item) => item.id);
  expect(batchIds).toHaveLength(2);

  await actions.pantry.finishItems(batchIds, 'used');

  expect(getXp(runtime)).toBe(0);
});

test('awards the rescue of an older batch on the date on which the same food is added', async () => {
  const { runtime, pantry } = await startWithExpiringItems();
  await pantry.addItems([{ name: 'Milk' }]);

  await pantry.finishItems(['Milk'], 'used');

  expect(getXp(runtime)).toBe(10);
});

test('pays the bonus of a challenge once', async () => {
  const { runtime, pantry } = await startWithExpiringItems();
  const xpValues = [];

  for (const name of FOOD_NAMES) {
    await pantry.finishItems([name], 'used');
    xpValues.push(getXp(runtime));
  }

  expect(xpValues).toEqual([10, 20, 90, 100, 110]);
});

test('undo restores every progress table, the bonus of a challenge included', async () => {
  const { runtime, pantry } = await startWithExpiringItems();
  const expectedTables = await readProgressTables(runtime);
  const { undo } = await pantry.finishItems(FOOD_NAMES, 'used');

  await undo();

  expect(await readProgressTables(runtime)).toEqual(expectedTables);
});

test('awards an action that is undone and repeated once', async () => {
  const runtime = await startTestRuntime();
  await (await cookRecipe(runtime)).undo();

  await cookRecipe(runtime);

  expect(getXp(runtime)).toBe(20);
});

test('pays no second bonus after the first day of the week changes', async () => {
  const { runtime, pantry } = await startWithExpiringItems();
  await pantry.finishItems(FOOD_NAMES.slice(0, 3), 'used');

  await runtime.actions.settings.updateProfile({ weekStartsOn: 0 });
  await pantry.finishItems(FOOD_NAMES.slice(3), 'used');

  expect(getProgressState(runtime).totals).toMatchObject({ challenges: 1, xp: 110 });
});

test('counts a waste-free week that ended while the app was closed', async () => {
  const { runtime, pantry } = await startWithExpiringItems();
  await pantry.finishItems(FOOD_NAMES, 'used');

  runtime.services.clock.advance({ days: 20 });
  await runtime.database.waitUntilIdle();

  expect(getProgressState(runtime).totals.wasteFreeWeeks).toBe(1);
});

test('counts a finished grocery run', async () => {
  const runtime = await startTestRuntime();
  const { shopping } = runtime.actions;
  await shopping.addFoods([{ name: 'Milk' }]);
  await shopping.setChecked('main:milk', true);

  await shopping.finishRun({ listId: 'main' });

  expect(getProgressState(runtime).totals.shoppingDays).toBe(1);
});

test.each(Object.entries(PROGRESS_RECORD_SCHEMAS))(
  'stores rows of %s that equal their parsed form',
  async (tableName, schema) => {
    const { runtime, pantry } = await startWithExpiringItems();
    await pantry.finishItems(FOOD_NAMES, 'used');

    const rows = (await readProgressTables(runtime))[tableName];

    expect(schema.array().nonempty().parse(rows)).toEqual(rows);
  },
);
