import { partition, sumBy } from 'es-toolkit';
import { getFoodKey } from '../foods/resolveFood.js';
import { createConsumptionComparator } from '../pantry/consumptionOrder.js';
import { compareByExpiry, isUsableOn } from '../pantry/expiry.js';
import { getItemKey, resolveItemFood } from '../pantry/itemFood.js';
import { convertAmount } from '../units/convertAmount.js';
import { roundQuantity } from '../units/roundQuantity.js';
import { compareSlots, getCookedServings } from './slots.js';

/** Returns { foodKey, date, meal, amount, unit } for each required ingredient of the slots still to be cooked. */
export function listReservations(slots, getRecipe) {
  return slots
    .filter((slot) => slot.kind === 'recipe' && slot.status === 'planned')
    .flatMap((slot) => {
      const recipe = getRecipe(slot.recipeId);
      if (!recipe) {
        return [];
      }
      const { date, meal } = slot;
      const scale = getCookedServings(slot, slots, recipe) / recipe.servings;
      return recipe.ingredients
        .filter((ingredient) => !ingredient.optional)
        .map(({ foodKey, amount, unit }) => ({ foodKey, date, meal, amount: amount && amount * scale, unit }));
    });
}

/**
 * Returns batches in the order in which demand, { ingredient, amount, date, meal }, consumes them. A substitute that
 * reservations depend on comes last: breakfast's onion does not take the only red onion from lunch.
 * Reservations before date and meal are ignored. Without meal, all those of date apply.
 */
export function sortBatchesForDemand(batches, demand, reservations = []) {
  const { ingredient, date } = demand;
  const ingredientKey = getFoodKey(ingredient);
  const isSubstitute = (batch) => getItemKey(batch) !== ingredientKey;
  if (batches.length < 2 || !batches.some(isSubstitute)) {
    return [...batches].sort(compareByExpiry);
  }
  const pendingReservations = reservations.filter((other) => compareSlots(other, demand) >= 0);
  const requiredDates = pendingReservations
    .filter(({ foodKey }) => foodKey === ingredientKey)
    .map((other) => other.date);
  const sortedBatches = [...batches].sort(createConsumptionComparator(ingredient, date, requiredDates));
  const [reservedBatches, unreservedBatches] = partition(
    sortedBatches,
    (batch) => isSubstitute(batch) && isBatchReserved(batch, demand, pendingReservations),
  );
  return [...unreservedBatches, ...reservedBatches];
}

/** Returns true if demand would leave less of batch than the reservations that it lasts until require. */
function isBatchReserved(batch, { ingredient, amount }, reservations) {
  const foodKey = getItemKey(batch);
  const toBatchQty = (value, unit) => convertAmount(value, unit, batch.unit, resolveItemFood(batch)) ?? batch.qty;
  const reservedQty = sumBy(
    reservations.filter((reservation) => reservation.foodKey === foodKey && isUsableOn(batch, reservation.date)),
    (reservation) => toBatchQty(reservation.amount, reservation.unit),
  );
  return reservedQty > 0 && roundQuantity(batch.qty - toBatchQty(amount, ingredient.unit) - reservedQty) < 0;
}
