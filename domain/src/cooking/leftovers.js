import { coverAmount } from '../pantry/coverAmount.js';
import { MAX_NAME_LENGTH } from '../pantry/itemFormSchema.js';
import { listLeftoverBatches } from '../planner/pantryLeftovers.js';

/** Returns the pantry draft for servings of a cooked recipe. */
export function createLeftoverDraft(recipe, { servings, location = 'fridge' }) {
  return { name: recipe.title.slice(0, MAX_NAME_LENGTH), recipeId: recipe.id, qty: servings, location };
}

/** Returns the { itemId, qty } uses that serve a leftovers slot from the pantry, earliest expiry first. */
export function listLeftoverUses(slot, pantryItems) {
  const batches = listLeftoverBatches(slot, pantryItems);
  const { stockUses } = coverAmount({ amount: slot.servings, unit: 'item' }, batches);
  return stockUses.map(({ item, qty }) => ({ itemId: item.id, qty }));
}
