import * as fc from 'fast-check';
import { createPurchases, listPeriodStarts, summarizeSpending, sumPurchases } from '../../src/shopping/index.js';

const WEEK_STARTS = ['2026-12-21', '2026-12-28', '2027-01-04', '2027-01-11'];

function summarizeTotals(totalsByDate, pantryEvents = []) {
  const purchases = Object.entries(totalsByDate).map(([date, total]) => ({ date, total, category: 'produce' }));
  return summarizeSpending({ purchases, pantryEvents, periodStarts: WEEK_STARTS });
}

test('the purchases of a run sum to exactly its total', () => {
  const lineArbitrary = fc.record({
    item: fc.record({ batchId: fc.uuid(), foodId: fc.constantFrom('milk', 'rice', 'lemon', null) }),
    estPrice: fc.constantFrom(null, 0, 0.33, 7.5),
  });

  fc.assert(
    fc.property(fc.array(lineArbitrary, { minLength: 1 }), fc.nat(100_000), (lines, cents) => {
      expect(sumPurchases(createPurchases(lines, { total: cents / 100, date: '2027-01-11' }))).toBe(cents / 100);
    }),
    { seed: 1 },
  );
});

test('lists six months across a new year, from the 31st too', () => {
  expect(listPeriodStarts('month', { today: '2027-03-31' })).toEqual([
    '2026-10-01',
    '2026-11-01',
    '2026-12-01',
    '2027-01-01',
    '2027-02-01',
    '2027-03-01',
  ]);
});

test('sums purchases by period and ignores earlier ones', () => {
  const { periods } = summarizeTotals({ '2026-12-20': 99, '2027-01-04': 0.1, '2027-01-10': 0.2, '2027-01-11': 5 });

  expect(periods.map((period) => period.spent)).toEqual([0, 0, 0.3, 5]);
});

test('the trend omits the current period and those before the first purchase', () => {
  const spending = summarizeTotals({ '2026-12-29': 100, '2027-01-05': 50, '2027-01-11': 5 });

  expect(spending).toMatchObject({ average: 75, change: -0.5 });
});

test('has no trend before a period is complete', () => {
  expect(summarizeTotals({ '2027-01-11': 5 })).toMatchObject({ average: null, change: null });
});

test('reports no change for a period without purchases', () => {
  expect(summarizeTotals({ '2026-12-28': 90, '2027-01-11': 100 })).toMatchObject({ average: 45, change: null });
});

test('counts only discarded food as waste', () => {
  const event = { date: '2027-01-05', name: 'Spinach', foodKey: 'spinach', category: 'produce' };
  const events = [
    { ...event, type: 'discarded', value: 2 },
    { ...event, type: 'discarded', value: null },
    { ...event, type: 'used', value: 9 },
  ];

  expect(summarizeTotals({}, events)).toMatchObject({ wasted: 2, wastedFoods: [{ name: 'Spinach', count: 2 }] });
});
