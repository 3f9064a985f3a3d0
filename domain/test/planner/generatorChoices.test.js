import { intersection, range, sumBy } from 'es-toolkit';
import { generateWeekPlan } from '../../src/planner/index.js';
import { BUILT_IN_RECIPES } from '../../src/recipes/index.js';
import {
  createDinner,
  createInput,
  createItem,
  createRecipe,
  getDate,
  getSlot,
  listCookedRecipeIds,
} from './plannerFixtures.js';

const RICE_RECIPES = range(7).map((index) => createRecipe(`rice-${index}`, [[150, 'g', 'rice']]));

function generateDinners({ profile, ...fields }) {
  return generateWeekPlan(createInput({ profile: { plannedMeals: ['dinner'], ...profile }, ...fields }));
}

describe('packs and dates', () => {
  test('finishes a pack that another meal opens, before it spoils', () => {
    const coconutRecipes = ['curry', 'soup'].map((id) => createRecipe(id, [[0.5, 'can', 'coconut milk']]));
    const slots = [createDinner(0, 'curry', { isLocked: true })];

    const plan = generateDinners({ recipes: [...RICE_RECIPES, ...coconutRecipes], slots });

    expect(plan.slots.find((slot) => slot.recipeId === 'soup').day).toBeLessThanOrEqual(4);
  });

  test('cooks a short-lived purchase early in the week', () => {
    const recipes = [...RICE_RECIPES.slice(1), createRecipe('sprouts', [[1, 'bag', 'bean sprouts']])];

    const plan = generateDinners({ recipes });

    expect(plan.slots.find((slot) => slot.recipeId === 'sprouts').day).toBeLessThanOrEqual(3);
  });

  test('cooks from the pantry before the shopping date', () => {
    const recipes = [...RICE_RECIPES, createRecipe('quinoa', [[150, 'g', 'quinoa']])];

    const plan = generateDinners({ recipes, pantryItems: [createItem('quinoa', 500, 'g')], shoppingDate: getDate(1) });

    expect(getSlot(plan, 0).recipeId).toBe('quinoa');
  });

  test('does not plan around stock that an uncooked meal of the week before takes', () => {
    const input = {
      today: getDate(-1),
      recipes: [...RICE_RECIPES, ...['baked', 'seared'].map((id) => createRecipe(id, [[340, 'g', 'salmon']]))],
      pantryItems: [createItem('salmon', 340, 'g', { expiresOn: getDate(0) })],
    };
    const recentPlans = [{ weekStart: getDate(-7), slots: [createDinner(-1, 'baked')] }];
    const countSalmonDinners = (plan) => intersection(listCookedRecipeIds(plan), ['baked', 'seared']).length;

    expect(countSalmonDinners(generateDinners(input))).toBe(1);
    expect(countSalmonDinners(generateDinners({ ...input, recentPlans }))).toBe(0);
  });
});

describe('indivisible recipes', () => {
  const pilaf = createRecipe('pilaf', [[300, 'g', 'rice']], { servings: 4, minimumServings: 4 });
  const lunchRecipes = RICE_RECIPES.map((recipe) => ({ ...recipe, id: `${recipe.id}-lunch`, meals: ['lunch'] }));
  const slowRecipes = RICE_RECIPES.map((recipe) => ({ ...recipe, minutes: 120 }));

  function listPilafKinds(plannedMeals) {
    const profile = { plannedMeals, weeknightMaxMinutes: null };
    const plan = generateWeekPlan(createInput({ recipes: [pilaf, ...slowRecipes, ...lunchRecipes], profile }));
    return plan.slots.filter((slot) => slot.recipeId === 'pilaf').map((slot) => slot.kind);
  }

  test('chooses a recipe whose surplus servings become a later lunch', () => {
    expect(listPilafKinds(['lunch', 'dinner'])).toEqual(['recipe', 'leftovers']);
  });

  test('avoids a recipe whose surplus servings no planned meal can take', () => {
    expect(listPilafKinds(['dinner'])).toEqual([]);
  });
});

describe('learning', () => {
  test('liked meals return more often', () => {
    const recipeIds = BUILT_IN_RECIPES.filter((_, index) => index % 10 === 0).map((recipe) => recipe.id);
    const countReturns = (feedback) => {
      const recentPlans = [
        { weekStart: getDate(-21), slots: recipeIds.map((recipeId) => ({ recipeId, feedback })) },
        ...[-14, -7].map((day) => ({ weekStart: getDate(day), slots: [createDinner(day, 'other')] })),
      ];
      const plans = range(8).map((seed) => generateWeekPlan(createInput({ recentPlans, seed })));
      return sumBy(plans, (plan) => intersection(listCookedRecipeIds(plan), recipeIds).length);
    };

    expect(countReturns('like')).toBeGreaterThan(1.5 * countReturns('none'));
  });

  test('never suggests a hidden recipe', () => {
    const plan = generateDinners({ recipes: RICE_RECIPES, recipeFeedback: [{ id: 'rice-0', isHidden: true }] });

    expect(listCookedRecipeIds(plan)).not.toContain('rice-0');
  });
});

describe('My Recipes', () => {
  const ingredients = [
    [2, 'item', 'zorblat'],
    [null, null, 'olive oil'],
  ];
  const unknownRecipe = createRecipe('own', ingredients, { minutes: null, meals: undefined });

  test('rescues an unknown food with a recipe that has no time, meals or nutrition', () => {
    const pantryItems = [createItem('zorblat', 2, 'item', { expiresOn: getDate(1) })];

    const plan = generateWeekPlan(createInput({ recipes: [...BUILT_IN_RECIPES, unknownRecipe], pantryItems }));

    expect(plan.slots.find((slot) => slot.recipeId === 'own').day).toBeLessThanOrEqual(1);
  });

  test('does not plan a recipe with an empty meal list', () => {
    expect(generateDinners({ recipes: [createRecipe('dessert', ingredients, { meals: [] })] }).slots).toEqual([]);
  });

  test('does not suggest an unrecognized ingredient to someone with an allergy', () => {
    expect(generateDinners({ recipes: [unknownRecipe], profile: { allergies: ['peanuts'] } }).slots).toEqual([]);
  });

  test('does not suggest a stored recipe that is not in My Recipes', () => {
    expect(generateDinners({ recipes: [{ ...unknownRecipe, isInMyRecipes: false }] }).slots).toEqual([]);
  });
});

describe('too few recipes', () => {
  test('brings back the least recently used recipe and says so', () => {
    const recipes = [...RICE_RECIPES, createRecipe('steak', [[340, 'g', 'sirloin steak']])];
    const recentPlans = [
      { weekStart: getDate(-7), slots: [createDinner(-7, 'rice-0')] },
      { weekStart: getDate(-14), slots: [createDinner(-14, 'steak')] },
    ];

    const plan = generateDinners({ recipes, recentPlans });

    expect(intersection(listCookedRecipeIds(plan), ['steak', 'rice-0'])).toEqual(['steak']);
    expect(plan.notices).toEqual([{ type: 'tooFewRecipes', count: 1, meals: ['dinner'] }]);
  });

  test('alternates the recipes that it has to repeat within the week', () => {
    const recipeIds = listCookedRecipeIds(generateDinners({ recipes: RICE_RECIPES.slice(0, 3) }));

    expect(recipeIds).toHaveLength(7);
    expect(recipeIds.filter((recipeId, index) => recipeId === recipeIds[index - 1])).toEqual([]);
  });

  test('reports the weeknights on which no recipe fits the time limit', () => {
    const plan = generateDinners({ recipes: RICE_RECIPES, profile: { weeknightMaxMinutes: 20 } });

    expect(plan.notices).toEqual([{ type: 'overTimeLimit', count: 5, meals: ['dinner'] }]);
  });

  test('leaves the week empty and says why for a diet that no recipe meets', () => {
    const plan = generateDinners({
      recipes: [createRecipe('ham', [[200, 'g', 'ham']])],
      profile: { diets: ['vegan'] },
    });

    expect(plan).toMatchObject({ slots: [], notices: [{ type: 'noRecipes', count: 7, meals: ['dinner'] }] });
  });
});
