import { listExpiringFoodNames } from '../../src/online/index.js';

const TODAY = '2027-01-11';

function listNames(expiryByName) {
  const items = Object.entries(expiryByName).map(([name, expiresOn]) => ({
    id: name,
    name,
    qty: 1,
    unit: 'item',
    location: 'fridge',
    expiresOn,
  }));
  return listExpiringFoodNames(items, TODAY);
}

test('returns the catalog names of the three most urgent foods', () => {
  const names = listNames({ Milk: '2027-01-14', Leeks: '2027-01-13', Spinach: '2027-01-12', Avocados: TODAY });

  expect(names).toEqual(['avocado', 'spinach', 'leek']);
});

test('omits unknown, unusable, undated and fresh items', () => {
  expect(listNames({ 'Zorblax surprise': TODAY, Salmon: '2027-01-10', Rice: null, Milk: '2027-01-20' })).toEqual([]);
});
