import * as fc from 'fast-check';
import { UNITS, parseIngredientLine } from '../../src/units/index.js';

const RECIPE_LINES = [
  ['1/8 teaspoon cayenne', 0.125, 'tsp', 'cayenne'],
  ['1½ cups of milk', 1.5, 'cup', 'milk'],
  ['1-1/2 c. flour', 1.5, 'cup', 'flour'],
  ['2 to 3 Tbsp. olive oil', 2, 'tbsp', 'olive oil'],
  ['3–4 bay leaves', 3, 'item', 'bay leaves'],
  ['1 T sugar', 1, 'tbsp', 'sugar'],
  ['1 t sugar', 1, 'tsp', 'sugar'],
  ['4 fl. oz cream', 4, 'fl_oz', 'cream'],
  ['2 (15 oz) cans black beans', 2, 'can', 'black beans'],
  ['1 13 1/2-ounce can coconut milk', 1, 'can', 'coconut milk'],
  ['2 x 400g tins chickpeas', 2, 'can', 'chickpeas'],
  ['400g tin tomatoes', 400, 'g', 'canned tomatoes'],
  ['500g/1lb 2oz potatoes', 500, 'g', 'potatoes'],
  ['2 heaped tbsp cocoa', 2, 'tbsp', 'cocoa'],
  ['3 garlic cloves, minced', 3, 'clove', 'garlic'],
  ['4 whole cloves', 4, 'item', 'whole cloves'],
  ['1 lb 2 oz flour', 18, 'oz', 'flour'],
  ['2 x 500g carrots', 1000, 'g', 'carrots'],
  ['4 x 150g salmon fillets', 4, 'item', 'salmon fillets'],
  ['1 cup toasted, chopped pecans', 1, 'cup', 'toasted chopped pecans'],
  ['2 ribs celery', 2, 'stalk', 'celery'],
  ['4 boneless, skinless chicken thighs', 4, 'item', 'boneless skinless chicken thighs'],
  ['Juice of ½ lemon', 0.5, 'item', 'lemon'],
  ['Juice of half a lemon', 0.5, 'item', 'lemon'],
  ['1 cup 2% milk', 1, 'cup', '2% milk'],
  ['1 cup plus 2 tablespoons sugar', 1, 'cup', 'sugar'],
  ['1 tablespoon plus one pinch salt', 1, 'tbsp', 'salt'],
  ['2 celery sticks', 2, 'stick', 'celery'],
  ['1 small ciabatta loaf', 1, 'loaf', 'small ciabatta'],
  ['4 very thin slices ham', 4, 'slice', 'ham'],
  ['2 loosely packed cups basil', 2, 'cup', 'basil'],
  ['2 cube steaks', 2, 'item', 'cube steaks'],
  ['1 large knob butter', 1, null, 'knob butter'],
  ['2 tbsp vegetable, peanut or canola oil', 2, 'tbsp', 'vegetable or peanut or canola oil'],
  ['2 tbsp butter, melted, or olive oil', 2, 'tbsp', 'butter'],
  ['2 cloves, garlic', 2, 'clove', 'garlic'],
  ['3 drops vanilla', 3, null, 'drops vanilla'],
  ['Pinch of salt', null, 'pinch', 'salt'],
  ['Pastry for a 9-inch pie', null, null, 'Pastry for a 9-inch pie'],
  ['one and a half cups milk', 1.5, 'cup', 'milk'],
  ['three-quarters of a cup milk', 0.75, 'cup', 'milk'],
  ['1 / 2 cup milk', 0.5, 'cup', 'milk'],
  ['1/4th cup milk', 0.25, 'cup', 'milk'],
  ['2 or more cups water', 2, 'cup', 'water'],
  ['100g-150g sugar', 100, 'g', 'sugar'],
  ['½ teaspoon to 1 teaspoon salt', 0.5, 'tsp', 'salt'],
  ['1 stick/113g butter', 1, 'stick', 'butter'],
  ['2-15 oz cans beans', 2, 'can', 'beans'],
  ['4 to 5-pound pork loin', 4, 'lb', 'pork loin'],
  ['2 33cl bottles beer', 2, 'bottle', 'beer'],
  ['1-2 deciliters milk', 100, 'ml', 'milk'],
  ['1 metric cup oil', 1, 'cup', 'oil'],
  ['2 table spoons honey', 2, 'tbsp', 'honey'],
  ['2 spoons sugar', 2, null, 'spoons sugar'],
  ['8 ea. ½-inch slices bread', 8, 'slice', 'bread'],
  ['3 garlic cloves minced', 3, 'clove', 'garlic'],
  ['juice ½ lemon', 0.5, 'item', 'lemon'],
  ['A small handful of parsley', null, 'handful', 'parsley'],
  ['For the sauce: 2 tbsp oil', 2, 'tbsp', 'oil'],
  ['1. 2 cups flour', 2, 'cup', 'flour'],
  ['Olive oil 1/4 cup (40g)', 0.25, 'cup', 'Olive oil'],
];

const TYPED_GROCERIES = [
  ['6-pack beer', 6, 'item', 'beer'],
  ['6 eggs', 6, 'item', 'eggs'],
  ['500g chicken', 500, 'g', 'chicken'],
  ['chicken 500g', 500, 'g', 'chicken'],
  ['milk x2', 2, 'item', 'milk'],
  ['2x milk', 2, 'item', 'milk'],
  ['2% milk x2', 2, 'item', '2% milk'],
  ['2 x 500g pasta', 1000, 'g', 'pasta'],
  ['milk 1l x2', 2, 'l', 'milk'],
  ['1,5 l milk', 1.5, 'l', 'milk'],
  ['1,500 g flour', 1500, 'g', 'flour'],
  ['2 dl cream', 200, 'ml', 'cream'],
  ['Eggs: 12', 12, 'item', 'Eggs'],
  ['a dozen eggs', 12, 'item', 'eggs'],
  ['half a dozen eggs', 6, 'item', 'eggs'],
  ['- two jars pesto', 2, 'jar', 'pesto'],
  ['1. milk', 1, 'item', 'milk'],
  ['2 LBS GROUND BEEF', 2, 'lb', 'GROUND BEEF'],
  ['2 tomatoes', 2, 'item', 'tomatoes'],
  ['half and half', null, null, 'half and half'],
  ['2% milk', null, null, '2% milk'],
  ['five spice powder', null, null, 'five spice powder'],
  ['00 flour', null, null, '00 flour'],
  ['pound cake', null, null, 'pound cake'],
  ['', null, null, ''],
];

test.each([...RECIPE_LINES, ...TYPED_GROCERIES])('parses "%s"', (line, amount, unit, name) => {
  expect(parseIngredientLine(line)).toMatchObject({ amount, unit, name });
});

test('keeps the pack size and the preparation as the note', () => {
  expect(parseIngredientLine('2 (15 oz) cans black beans, drained').note).toBe('15 oz, drained');
});

test.each(['1 tsp cumin (optional)', '1 tsp cumin, optional', 'Optional: 1 tsp cumin'])(
  'marks "%s" optional',
  (line) => {
    expect(parseIngredientLine(line)).toEqual({ amount: 1, unit: 'tsp', name: 'cumin', note: null, optional: true });
  },
);

test('returns a finite amount and a known unit, or null, for any sequence of tokens', () => {
  const token = fc.constantFrom('1', '0', '½', '/', '.', ',', '-', ' ', ' ', '(', ')', 'x', 'to', 'cup', 'large', '🥑');
  const property = fc.property(fc.array(token, { maxLength: 12 }), (tokens) => {
    const { amount, unit } = parseIngredientLine(tokens.join(''));

    expect(amount === null || Number.isFinite(amount)).toBe(true);
    expect([...UNITS, null]).toContain(unit);
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});
