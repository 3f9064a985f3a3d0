import { AISLES, ALLERGENS, CATEGORIES, LOCATIONS } from '@thyme-left/domain/foods';
import { CUISINES, DIETARY_FILTER_IDS, MEALS } from '@thyme-left/domain/recipes';
import { UNITS } from '@thyme-left/domain/units';
import { createInstance } from 'i18next';
import foods from '../../src/locales/en/foods.json';
import units from '../../src/locales/en/units.json';
import { createQuantityFormat } from '../../src/utils/quantityFormat';

function createFormat(measurementSystem) {
  const i18n = createInstance();
  i18n.init({ lng: 'en', resources: { en: { translation: { units } } } });
  return createQuantityFormat({ t: i18n.t, measurementSystem });
}

test.each([
  [1.5, 'cup', 'us', '1½ cups'],
  [0.25, 'cup', 'us', '¼ cup'],
  [1.02, 'cup', 'us', '1 cup'],
  [2, 'item', 'us', '2'],
  [227, 'g', 'us', '8 oz'],
  [180.4, 'g', 'metric', '180 g'],
  [1250, 'g', 'metric', '1.25 kg'],
  [0.04, 'g', 'metric', '0.04 g'],
  [null, null, 'metric', ''],
])('formats %s %s in %s as "%s"', (amount, unit, measurementSystem, expected) => {
  expect(createFormat(measurementSystem).formatQuantity(amount, unit)).toBe(expected);
});

test('keeps the typed unit in an exact quantity', () => {
  expect(createFormat('us').formatExactQuantity(100, 'g')).toBe('100 g');
});

test.each([
  [2, 'can', 'black beans', '2 cans black beans'],
  [3, 'item', 'lemon', '3 lemons'],
  [0.5, 'item', 'lemons', '½ lemon'],
  [1, 'item', 'large eggs', '1 large egg'],
  [2, 'item', 'courgette', '2 courgettes'],
  [1, 'cup', 'blueberry', '1 cup blueberries'],
  [1, 'head', 'cabbage', '1 head cabbage'],
  [2, 'cup', 'cabbage', '2 cups cabbage'],
  [1, 'lb', 'potato', '1 lb potatoes'],
  [2, 'clove', 'garlic', '2 cloves garlic'],
  [1, 'item', 'ginger', '1 ginger root'],
  [2, 'item', 'fennel', '2 fennel bulbs'],
  [2, 'item', 'zorblax', '2 zorblax'],
  [null, null, 'salt', 'salt'],
])('formats %s %s of %s as "%s"', (amount, unit, name, expected) => {
  expect(createFormat('us').formatFoodQuantity({ amount, unit, name })).toBe(expected);
});

test('has a singular and a plural name for each unit', () => {
  expect(Object.keys(units)).toEqual(UNITS.flatMap((unit) => [`${unit}_one`, `${unit}_other`]));
});

test.each([
  ['categories', CATEGORIES],
  ['aisles', AISLES],
  ['locations', LOCATIONS],
  ['allergens', ALLERGENS],
  ['meals', MEALS],
  ['cuisines', CUISINES],
  ['diets', DIETARY_FILTER_IDS],
])('has text for all %s', (section, ids) => {
  expect(Object.keys(foods[section])).toEqual(ids);
});
