import { PANTRY_RECORD_SCHEMAS } from '@thyme-left/domain/pantry';
import { startTestRuntime } from '../support/testRuntime';

async function startPantry(drafts) {
  const { actions, stores, database } = await startTestRuntime();
  for (const draft of drafts) {
    await actions.pantry.addItem(draft);
  }
  return { pantry: actions.pantry, getState: stores.pantry.getState, database };
}

test('records only the stock that existed when more is used', async () => {
  const { pantry } = await startPantry([{ id: 'eggs', name: 'Eggs', qty: 3 }]);

  const { result: events } = await pantry.consumeItems([
    { itemId: 'eggs', qty: 2 },
    { itemId: 'eggs', qty: 2 },
    { itemId: 'removed', qty: 1 },
  ]);

  expect(events).toMatchObject([{ itemId: 'eggs', qty: 3 }]);
});

test('leaves exactly 0 after a third is used three times', async () => {
  const { pantry, getState } = await startPantry([{ id: 'milk', name: 'Milk' }]);

  for (let useCount = 0; useCount < 3; useCount += 1) {
    await pantry.consumeItems([{ itemId: 'milk', qty: 1 / 3 }]);
  }

  expect(getState().pantryItems).toMatchObject([{ qty: 0 }]);
});

test('joins a split batch again on undo', async () => {
  const { pantry, getState } = await startPantry([{ id: 'beans', name: 'Black beans', qty: 2 }]);

  const { undo } = await pantry.consumeItems([{ itemId: 'beans', qty: 0.5 }]);
  await undo();

  expect(getState().pantryItems).toMatchObject([{ qty: 2, openedOn: null }]);
});

test('keeps a staple as Out when it is thrown away', async () => {
  const { pantry, getState } = await startPantry([{ id: 'eggs', name: 'Eggs', lowThreshold: 2 }]);

  await pantry.finishItems(['eggs'], 'discarded');

  expect(getState().pantryItems).toMatchObject([{ qty: 0, lowThreshold: 2 }]);
});

test('turns the low-stock alert off for every batch of a food', async () => {
  const { pantry, getState } = await startPantry([{ id: 'eggs', name: 'Eggs', lowThreshold: 2 }, { name: 'egg' }]);

  await pantry.updateItem('eggs', { lowThreshold: null });

  expect(getState().pantryItems.map((item) => item.lowThreshold)).toEqual([null, null]);
});

test('deletes the hidden empty batches of a deleted food', async () => {
  const { pantry, getState } = await startPantry([
    { id: 'first', name: 'Milk' },
    { id: 'second', name: 'Milk' },
  ]);
  await pantry.consumeItems([{ itemId: 'first' }]);

  await pantry.deleteItems(['second']);

  expect(getState().pantryItems).toEqual([]);
});

test('forgets a mistyped name once it is corrected', async () => {
  const { pantry, getState } = await startPantry([{ id: 'milk', name: 'Mlik' }]);

  await pantry.updateItem('milk', { name: 'Milk' });

  expect(getState().foodDefaults).toEqual([]);
});

test.each(['???', '🥑', "'); DROP TABLE pantryItems; --", '닭'.repeat(80)])(
  'stores the name %s in rows that sync and backups accept',
  async (name) => {
    const { database } = await startPantry([{ name }]);

    for (const [tableName, schema] of Object.entries(PANTRY_RECORD_SCHEMAS)) {
      const [row] = await database.runQuery((repositories) => repositories[tableName].listAll());
      expect(schema.parse(row).name).toBe(name);
    }
  },
);

test('remembers a food outside the catalog that is added in a list', async () => {
  const { pantry, getState } = await startPantry([]);

  await pantry.addItems([{ name: 'Milk' }, { name: 'Zorblax', location: 'cupboard' }]);

  expect(getState().foodDefaults).toMatchObject([{ name: 'Zorblax', location: 'cupboard' }]);
});

test('values used food at the price that the user corrected', async () => {
  const { pantry, database } = await startPantry([{ id: 'milk', name: 'Milk' }]);
  const packSize = { id: 'milk', name: 'carton', size: 1000, unit: 'ml', price: 9 };
  await database.runTransaction((repositories) => repositories.packSizes.save(packSize));

  const { result: events } = await pantry.consumeItems([{ itemId: 'milk' }]);

  expect(events).toMatchObject([{ value: 9 }]);
});
