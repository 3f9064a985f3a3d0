import { listSatisfiedFoodIds } from '../foods/catalog.js';
import { resolveFood } from '../foods/resolveFood.js';
import { compareSlots, getCookedServings, isPendingSlot } from './slots.js';

/**
 * Returns a demand { slot, ingredient, amount, unit } for each required ingredient of the pending slots, in
 * chronological order. amount is null where the recipe gives none. A slot whose recipe is deleted has no demands.
 */
export function listDemands(slots, context) {
  return slots
    .filter((slot) => slot.kind === 'recipe' && isPendingSlot(slot, context.today))
    .sort(compareSlots)
    .flatMap((slot) => listSlotDemands(slot, context));
}

export function listSlotDemands(slot, context) {
  const recipe = context.getRecipe(slot.recipeId);
  if (!recipe) {
    return [];
  }
  const scale = getCookedServings(slot, context.leftoverSlots, recipe) / recipe.servings;
  return listRequiredIngredients(recipe, context.stockIndex).map((ingredient) => ({
    slot,
    ingredient,
    amount: ingredient.amount ? ingredient.amount * scale : null,
    unit: ingredient.unit ?? null,
  }));
}

/** Returns the most general food of a demand. Only demands with the same one can use the same batch. */
export function getFoodGroup({ ingredient }) {
  return listSatisfiedFoodIds(resolveFood(ingredient)).at(-1) ?? ingredient.foodKey;
}

/** Returns the ingredients of recipe that must be in stock or bought. */
function listRequiredIngredients(recipe, stockIndex) {
  return recipe.ingredients.filter((ingredient) => !ingredient.optional && !stockIndex.isOnHandByDefault(ingredient));
}
