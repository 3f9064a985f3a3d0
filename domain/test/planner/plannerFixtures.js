import { addDays } from '../../src/dates/index.js';
import { createSlot } from '../../src/planner/slots.js';
import { BUILT_IN_RECIPES } from '../../src/recipes/builtInRecipes.js';

/** A Monday. */
export const WEEK_START = '2027-01-11';

export function getDate(day) {
  return addDays(WEEK_START, day);
}

/** Returns a user's recipe for 2. Each ingredient is [amount, unit, name]. */
export function createRecipe(id, ingredientRows, fields = {}) {
  const ingredients = ingredientRows.map(([amount, unit, name]) => ({ amount, unit, name }));
  return {
    id,
    source: 'user',
    title: id,
    servings: 2,
    minutes: 30,
    meals: ['dinner'],
    steps: [],
    ingredients,
    ...fields,
  };
}

export function createItem(name, qty, unit, fields = {}) {
  return { id: name, name, qty, unit, location: 'fridge', expiresOn: null, ...fields };
}

export function createDinner(day, recipeId, fields = {}) {
  return createSlot({ date: getDate(day), meal: 'dinner', recipeId, servings: 2, ...fields });
}

export function createLeftoverLunch(dinner, fields = {}) {
  const date = addDays(dinner.date, 1);
  return createDinner(0, dinner.recipeId, {
    date,
    meal: 'lunch',
    kind: 'leftovers',
    sourceSlotId: dinner.id,
    ...fields,
  });
}

/** Returns the input of the planner functions for a household of 2 on WEEK_START. */
export function createInput({ slots = [], profile = {}, ...fields } = {}) {
  return {
    plan: { weekStart: WEEK_START, slots },
    today: WEEK_START,
    recipes: BUILT_IN_RECIPES,
    pantryItems: [],
    profile: { householdSize: 2, diets: [], allergies: [], ...profile },
    ...fields,
  };
}

export function getBuiltInRecipe({ recipeId }) {
  return BUILT_IN_RECIPES.find((recipe) => recipe.id === recipeId);
}

export function getSlot(plan, day, meal = 'dinner') {
  return plan.slots.find((slot) => slot.day === day && slot.meal === meal);
}

/** Returns the recipe id of each slot of plan that is cooked rather than served from leftovers. */
export function listCookedRecipeIds(plan) {
  return plan.slots.filter((slot) => slot.kind === 'recipe').map((slot) => slot.recipeId);
}
