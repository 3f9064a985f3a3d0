import { uniq } from 'es-toolkit';
import { array, constantFrom, integer, record, subarray } from 'fast-check';
import { ALLERGENS, getFoodById } from '../../src/foods/index.js';
import { BUILT_IN_RECIPES, PROFILE_DIETS } from '../../src/recipes/index.js';
import { createDinner, createItem, getDate } from './plannerFixtures.js';

const RECIPE_FOODS = uniq(
  BUILT_IN_RECIPES.flatMap((recipe) => recipe.ingredients.map(({ foodId }) => getFoodById(foodId))),
);

export const recipeArbitrary = constantFrom(...BUILT_IN_RECIPES);

export const householdSizeArbitrary = integer({ min: 1, max: 12 });

export const profileArbitrary = record({
  householdSize: householdSizeArbitrary,
  diets: subarray(PROFILE_DIETS, { maxLength: 2 }),
  allergies: subarray(ALLERGENS, { maxLength: 3 }),
  hasLeftoverLunches: constantFrom(false, true),
});

const batchArbitrary = record({
  food: constantFrom(...RECIPE_FOODS),
  packs: constantFrom(0.25, 0.5, 1, 2),
  expiryDay: integer({ min: -3, max: 10 }),
});

export const pantryArbitrary = array(batchArbitrary, { maxLength: 80, size: 'max' }).map((batches) =>
  batches.map(({ food, packs, expiryDay }, index) =>
    createItem(food.name, packs * food.pack.size, food.pack.unit, {
      id: `item-${index}`,
      expiresOn: getDate(expiryDay),
    }),
  ),
);

export const dinnersArbitrary = array(record({ recipe: recipeArbitrary, servings: householdSizeArbitrary }), {
  minLength: 1,
  maxLength: 7,
}).map((dinners) => dinners.map(({ recipe, servings }, day) => createDinner(day, recipe.id, { servings })));
