import { array, assert, constantFrom, integer, property, record, uniqueArray } from 'fast-check';
import { generateWeekPlan } from '../../src/planner/index.js';
import { MEALS } from '../../src/recipes/constants.js';
import { pantryArbitrary, profileArbitrary } from '../planner/plannerArbitraries.js';
import { createDinner, createInput, createItem, createRecipe, getDate } from '../planner/plannerFixtures.js';
import { simulateWeek } from './shoppedWeekFixtures.js';

const COVERED_WEEK = { warnings: [], relistedFoodIds: [], cookShortages: [] };

/** Each meal is [day, amount, unit, name, meal], and has its own recipe of that one ingredient. */
function createWeekInput(meals, fields) {
  return createInput({
    recipes: meals.map(([, amount, unit, name], index) => createRecipe(`recipe-${index}`, [[amount, unit, name]])),
    slots: meals.map(([day, , , , meal = 'dinner'], index) => createDinner(day, `recipe-${index}`, { meal })),
    ...fields,
  });
}

/** Returns the foods that are listed again without a warning, or that a meal lacks before the date of one. */
function listUnwarnedShortages(input) {
  const { warnings, relistedFoodIds, cookShortages } = simulateWeek(input);
  const relistedNeeds = relistedFoodIds.map((foodId) => ({ foodId, date: getDate(6) }));
  return [...relistedNeeds, ...cookShortages].filter(
    ({ foodId, date }) => !warnings.some((warning) => warning.foodId === foodId && warning.date <= date),
  );
}

/** Returns weeks in which every meal and every batch is one of names, so that they compete for the same stock. */
function createCompetingWeekArbitrary(names) {
  const quantityFields = { name: constantFrom(...names), amount: constantFrom(0.5, 1, 1.5, 2, 3) };
  const mealArbitrary = record({ ...quantityFields, day: integer({ min: 0, max: 6 }), meal: constantFrom(...MEALS) });
  const batchArbitrary = record({ ...quantityFields, expiryDay: integer({ min: -1, max: 10 }) });
  return record({
    meals: uniqueArray(mealArbitrary, { minLength: 2, maxLength: 8, selector: ({ day, meal }) => `${day}:${meal}` }),
    batches: array(batchArbitrary, { minLength: 1, maxLength: 3 }),
  }).map(({ meals, batches }) =>
    createWeekInput(
      meals.map(({ day, amount, name, meal }) => [day, amount, 'item', name, meal]),
      {
        pantryItems: batches.map(({ name, amount, expiryDay }, index) =>
          createItem(name, amount, 'item', { id: `item-${index}`, expiresOn: getDate(expiryDay) }),
        ),
      },
    ),
  );
}

test('one more tomato is bought when Monday cuts a new one because the half in stock expires later', () => {
  const pantryItems = [createItem('tomato', 0.5, 'item', { expiresOn: getDate(6), openedOn: getDate(0) })];
  const meals = [
    [0, 0.5, 'item', 'tomato'],
    [4, 3, 'item', 'tomato'],
  ];

  const week = simulateWeek(createWeekInput(meals, { pantryItems }));

  expect(week).toMatchObject({ ...COVERED_WEEK, lines: [{ item: { packs: 4 } }] });
});

test('the purchase grows by one pack, not by all that Monday takes from it', () => {
  const pantryItems = [createItem('tomato', 4.5, 'item', { expiresOn: getDate(9) })];
  const meals = [
    [0, 4.5, 'item', 'tomato'],
    [4, 6, 'item', 'tomato'],
  ];

  const week = simulateWeek(createWeekInput(meals, { pantryItems }));

  expect(week).toMatchObject({ ...COVERED_WEEK, lines: [{ item: { packs: 7 } }] });
});

test('a purchase that changes the consumption order without a loss does not grow', () => {
  const pantryItems = [createItem('tomato', 1, 'item', { expiresOn: getDate(9) })];
  const meals = [
    [0, 1, 'item', 'tomato'],
    [4, 3, 'item', 'tomato'],
  ];

  const week = simulateWeek(createWeekInput(meals, { pantryItems }));

  expect(week).toMatchObject({ ...COVERED_WEEK, lines: [{ item: { packs: 3 } }] });
});

test("the purchase is dated from the plan's shopping date, so the half in stock is consumed first", () => {
  const pantryItems = [createItem('tomato', 0.5, 'item', { expiresOn: getDate(6), openedOn: getDate(0) })];
  const input = createWeekInput(
    [
      [2, 0.5, 'item', 'tomato'],
      [6, 3, 'item', 'tomato'],
    ],
    { pantryItems },
  );

  const week = simulateWeek({ ...input, plan: { ...input.plan, shoppingDate: getDate(2) } });

  expect(week).toMatchObject({ ...COVERED_WEEK, lines: [{ item: { packs: 3 } }] });
});

test('Sunday is covered when Monday counts the large potatoes bought instead of the small ones in stock', () => {
  const pantryItems = [createItem('new potatoes', 8, 'item', { expiresOn: getDate(12) })];
  const meals = [
    [0, 8, 'item', 'potato'],
    [6, 3, 'lb', 'potato'],
  ];

  expect(simulateWeek(createWeekInput(meals, { pantryItems }))).toMatchObject(COVERED_WEEK);
});

test("cooking 495 g of 500 g leaves the 5 g that Tuesday's meal needs", () => {
  const pantryItems = [createItem('flour', 500, 'g')];
  const meals = [
    [0, 495, 'g', 'flour'],
    [1, 5, 'g', 'flour'],
  ];

  expect(simulateWeek(createWeekInput(meals, { pantryItems }))).toMatchObject(COVERED_WEEK);
});

test('a line warns about the second meal of a recipe that is planned twice', () => {
  const input = createInput({
    recipes: [createRecipe('toast', [[0.5, 'item', 'tomato']]), createRecipe('salad', [[1, 'item', 'tomato']])],
    slots: [createDinner(0, 'salad'), createDinner(1, 'toast'), createDinner(5, 'salad', { servings: 1 })],
  });

  expect(simulateWeek(input).warnings).toEqual([{ foodId: 'tomato', date: getDate(5) }]);
});

test('corrected packs, which the pantry stores as one batch, do not expire without a warning', () => {
  const packSizes = [{ id: 'chickpeas', name: 'can', size: 400, unit: 'g', price: 1 }];
  const meals = [
    [0, 400, 'g', 'chickpeas'],
    [6, 400, 'g', 'chickpeas'],
  ];

  expect(listUnwarnedShortages(createWeekInput(meals, { packSizes }))).toEqual([]);
});

test.each([[['avocado']], [['tomato', 'cherry tomato']], [['onion', 'red onion']], [['potato', 'new potato']]])(
  'meals that compete for %j lack nothing and relist nothing without a warning',
  (names) => {
    assert(
      property(createCompetingWeekArbitrary(names), (input) => {
        expect(listUnwarnedShortages(input)).toEqual([]);
      }),
      { seed: 7, numRuns: 300 },
    );
  },
);

test('a generated week lacks nothing and relists nothing without a warning', () => {
  assert(
    property(profileArbitrary, pantryArbitrary, integer(), (profile, pantryItems, seed) => {
      const input = createInput({ profile, pantryItems, seed });

      expect(listUnwarnedShortages({ ...input, plan: generateWeekPlan(input) })).toEqual([]);
    }),
    { seed: 7, numRuns: 15, endOnFailure: true },
  );
});
