import { addBatches, findLowStockBatches, listLowStockUpdates } from '../../src/pantry/index.js';
import { buildItem, CONTEXT, NOW, TODAY } from './pantryFixtures.js';

const NOTIFIED_AT = '2027-01-10T08:00:00.000Z';

function listLowKeys(pantryItems) {
  return [...findLowStockBatches(pantryItems, TODAY).keys()];
}

describe('findLowStockBatches', () => {
  test('includes a food that is exactly at its threshold', () => {
    expect(listLowKeys([buildItem('egg', { qty: 2, lowThreshold: 2 })])).toEqual(['egg']);
  });

  test('sums batches across units', () => {
    const batches = [
      buildItem('rice', { qty: 100, unit: 'g', lowThreshold: 200 }),
      buildItem('rice', { qty: 1, unit: 'kg' }),
    ];

    expect(listLowKeys(batches)).toEqual([]);
  });

  test('does not count an unusable batch', () => {
    expect(listLowKeys([buildItem('milk', { qty: 3, lowThreshold: 1, daysLeft: -1 })])).toEqual(['milk']);
  });
});

describe('listLowStockUpdates', () => {
  test('schedules an alert a minute after a food becomes low', () => {
    const [update] = listLowStockUpdates([buildItem('egg', { qty: 1, lowThreshold: 2 })], NOW);

    expect(new Date(update.lowStockNotifiedAt) - NOW).toBe(60_000);
  });

  test('schedules no second alert while the food stays low', () => {
    expect(
      listLowStockUpdates([buildItem('egg', { qty: 0, lowThreshold: 2, lowStockNotifiedAt: NOTIFIED_AT })], NOW),
    ).toEqual([]);
  });

  test('allows a new alert after a restock', () => {
    const batches = [buildItem('egg', { qty: 1, lowThreshold: 2, lowStockNotifiedAt: NOTIFIED_AT }), buildItem('egg')];

    expect(listLowStockUpdates(batches, NOW)).toEqual([{ ...batches[0], lowStockNotifiedAt: null }]);
  });
});

describe('addBatches', () => {
  test('replaces the Out row of a restocked food and keeps its threshold', () => {
    const emptyBatch = buildItem('rice', { qty: 0, unit: 'g', lowThreshold: 200 });

    const result = addBatches([emptyBatch], [{ name: 'Rice', qty: 1, unit: 'kg' }], CONTEXT);

    expect(result).toMatchObject({ addedItems: [{ lowThreshold: 0.2 }], replacedItems: [emptyBatch] });
  });

  test('keeps an earlier purchase as its own batch', () => {
    expect(addBatches([buildItem('milk')], [{ name: 'Milk' }], CONTEXT).replacedItems).toEqual([]);
  });
});
