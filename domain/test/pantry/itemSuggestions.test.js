import { listQuickAddItems, suggestItems } from '../../src/pantry/index.js';

describe('suggestItems', () => {
  test('completes a few letters', () => {
    expect(suggestItems('avo')[0]).toEqual({ name: 'Avocados', foodId: 'avocado' });
  });

  test("lists the user's own foods first", () => {
    expect(suggestItems('mi', { 'mira zorblax': { id: 'mira zorblax', name: 'Mira zorblax' } })[0].name).toBe(
      'Mira zorblax',
    );
  });

  test('lists the varieties of a typed food first', () => {
    expect(suggestItems('Milk')[0].name).toBe('Oat milk');
  });

  test('omits the name that is already typed', () => {
    expect(suggestItems('milk').map(({ name }) => name)).not.toContain('Milk');
  });
});

test('puts the foods that the household buys most first in the quick-add grid, once', () => {
  const items = listQuickAddItems([
    { foodKey: 'kimchi', name: 'kimchi', purchaseCount: 5 },
    { foodKey: 'milk', name: 'milk', purchaseCount: 3 },
    { foodKey: 'sumac', name: 'sumac', purchaseCount: 1 },
  ]);

  expect(items.map(({ name }) => name).filter((name) => ['Kimchi', 'Milk', 'Sumac'].includes(name))).toEqual([
    'Kimchi',
    'Milk',
  ]);
});
