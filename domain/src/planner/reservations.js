import { memoize } from 'es-toolkit';
import { getFoodKey } from '../foods/resolveFood.js';
import { createConsumptionComparator } from '../pantry/consumptionOrder.js';
import { isUsableOn } from '../pantry/expiry.js';
import { getItemKey } from '../pantry/itemFood.js';

/** Returns { foodKey, date } for each required ingredient of the slots that are still to be cooked. */
export function listReservations(slots, getRecipe) {
  return slots
    .filter((slot) => slot.kind === 'recipe' && slot.status === 'planned')
    .flatMap(({ recipeId, date }) =>
      (getRecipe(recipeId)?.ingredients ?? [])
        .filter((ingredient) => !ingredient.optional)
        .map(({ foodKey }) => ({ foodKey, date })),
    );
}

/**
 * Returns the consumption comparator for ingredient on date, except that a substitute which lasts until a meal that
 * reserves it comes last. Breakfast's onion does not take the red onion that lunch needs.
 */
export function createReservationComparator(ingredient, date, reservations = []) {
  const ingredientKey = getFoodKey(ingredient);
  const compareBatches = createConsumptionComparator(ingredient, date);
  // A sort compares each batch several times.
  const isReserved = memoize((batch) => {
    const batchKey = getItemKey(batch);
    return (
      batchKey !== ingredientKey &&
      reservations.some(
        (reservation) =>
          reservation.foodKey === batchKey && reservation.date >= date && isUsableOn(batch, reservation.date),
      )
    );
  });
  return (first, second) => Number(isReserved(first)) - Number(isReserved(second)) || compareBatches(first, second);
}
