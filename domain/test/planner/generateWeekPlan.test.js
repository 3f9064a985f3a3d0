import { countBy, intersection, range, sumBy, uniq } from 'es-toolkit';
import { generateWeekPlan, summarizePlan } from '../../src/planner/index.js';
import {
  createInput,
  createItem,
  getBuiltInRecipe,
  getDate,
  listCookedRecipeIds,
  WEEK_START,
} from './plannerFixtures.js';

describe.each([1, 2, 3])('the week of seed %i from an empty pantry', (seed) => {
  const plan = generateWeekPlan(createInput({ seed, profile: { weeknightMaxMinutes: 30 } }));
  const listRecipes = (predicate) => plan.slots.filter(predicate).map(getBuiltInRecipe);
  const getMaxWeekdayMinutes = (meal) =>
    Math.max(...listRecipes((slot) => slot.meal === meal && slot.day < 5).map((recipe) => recipe.minutes));
  const dinners = listRecipes((slot) => slot.meal === 'dinner');

  test('has 21 meals for the household and no notice', () => {
    expect(plan.slots.map((slot) => slot.servings)).toEqual(Array(21).fill(2));
    expect(plan.notices).toEqual([]);
  });

  test('cooks no recipe twice', () => {
    expect(listCookedRecipeIds(plan)).toEqual(uniq(listCookedRecipeIds(plan)));
  });

  test('has at most three dinners on one main protein', () => {
    const proteins = dinners.map((recipe) => recipe.mainProtein).filter(Boolean);

    expect(Math.max(...Object.values(countBy(proteins, (protein) => protein)))).toBeLessThanOrEqual(3);
  });

  test.each(['cuisine', 'dishType'])('has dinners with at least five values of %s', (field) => {
    expect(uniq(dinners.map((recipe) => recipe[field])).length).toBeGreaterThanOrEqual(5);
  });

  test('has a dinner with meat', () => {
    expect(dinners.some((recipe) => !recipe.diets.includes('pescatarian'))).toBe(true);
  });

  test('keeps weeknight dinners within the time limit', () => {
    expect(getMaxWeekdayMinutes('dinner')).toBeLessThanOrEqual(30);
  });

  test('has quick weekday breakfasts and lunches', () => {
    expect(getMaxWeekdayMinutes('breakfast')).toBeLessThanOrEqual(20);
    expect(getMaxWeekdayMinutes('lunch')).toBeLessThanOrEqual(30);
  });

  test('has 1,200 to 2,100 kcal on each day', () => {
    const dailyKcal = range(7).map((day) =>
      sumBy(
        listRecipes((slot) => slot.day === day),
        (recipe) => recipe.nutritionPerServing.kcal,
      ),
    );

    expect(dailyKcal.filter((kcal) => kcal < 1200 || kcal > 2100)).toEqual([]);
  });

  test('buys nothing that spoils before its meal', () => {
    const { listItems } = summarizePlan(createInput({ plan }));

    expect(listItems.filter((item) => item.unavailableSlotIds.length > 0)).toEqual([]);
  });
});

test('accepts a weekStart without a current plan', () => {
  const { plan, ...input } = createInput();

  expect(generateWeekPlan({ ...input, weekStart: WEEK_START }).slots).toHaveLength(21);
});

test('the same seed gives the same week', () => {
  expect(generateWeekPlan(createInput({ seed: 7 }))).toEqual(generateWeekPlan(createInput({ seed: 7 })));
});

test('each new seed gives a different week', () => {
  const weeks = range(10).map((seed) =>
    listCookedRecipeIds(generateWeekPlan(createInput({ seed })))
      .sort()
      .join(),
  );

  expect(uniq(weeks)).toHaveLength(10);
});

test('generating a week again replaces most of its meals', () => {
  const firstPlan = generateWeekPlan(createInput({ seed: 1 }));

  const secondPlan = generateWeekPlan(createInput({ seed: 2, plan: firstPlan }));

  expect(intersection(listCookedRecipeIds(firstPlan), listCookedRecipeIds(secondPlan)).length).toBeLessThanOrEqual(7);
});

test('repeats no recipe of the last two weeks', () => {
  const recentPlans = [];
  for (const weekStart of [-14, -7, 0].map(getDate)) {
    recentPlans.push(generateWeekPlan(createInput({ weekStart, today: weekStart, recentPlans })));
  }

  const recipeIds = recentPlans.flatMap(listCookedRecipeIds);
  expect(recipeIds).toEqual(uniq(recipeIds));
});

test('uses each expiring food in time', () => {
  const pantryItems = [
    createItem('salmon', 340, 'g', { expiresOn: getDate(1) }),
    createItem('avocado', 1, 'item', { expiresOn: getDate(1) }),
    createItem('mushrooms', 227, 'g', { expiresOn: getDate(2) }),
    createItem('spinach', 150, 'g', { expiresOn: getDate(3) }),
  ];

  const plan = generateWeekPlan(createInput({ pantryItems }));

  expect(new Set(summarizePlan(createInput({ plan, pantryItems })).rescuedItems)).toEqual(new Set(pantryItems));
});

test('stays within a budget that is 20% below the usual cost', () => {
  const getCost = (plan) => summarizePlan(createInput({ plan })).cost;
  const budget = 0.8 * getCost(generateWeekPlan(createInput()));

  const plan = generateWeekPlan(createInput({ budget }));

  expect(getCost(plan)).toBeLessThanOrEqual(budget);
  expect(plan.notices).toEqual([]);
});

test('plans the whole week and reports its cost when the budget cannot be met', () => {
  const plan = generateWeekPlan(createInput({ budget: 5 }));

  expect(plan.slots).toHaveLength(21);
  expect(plan.notices).toEqual([{ type: 'overBudget', budget: 5, cost: summarizePlan(createInput({ plan })).cost }]);
});
