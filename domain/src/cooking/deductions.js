import { groupBy, sumBy, uniqBy } from 'es-toolkit';
import { toCalendarDate } from '../dates/calendarDate.js';
import { getFoodById } from '../foods/catalog.js';
import { PACK_SIZE_TOLERANCE } from '../foods/constants.js';
import { SHORTAGE_TOLERANCE, coverAmount } from '../pantry/coverAmount.js';
import { listSatisfiedFoodKeys } from '../pantry/stockIndex.js';
import { compareSlots } from '../planner/slots.js';
import { createMatchContext, matchRecipe } from '../recipes/matchRecipe.js';
import { roundQuantity } from '../units/roundQuantity.js';

/**
 * Returns { item, ingredient, qty, isSelected } for each batch that servings of recipe use when cooked on date.
 * ingredient has the scaled amount. qty is in item.unit, and null when the amount is unknown or cannot be converted.
 * isSelected is false for an ingredient that is optional or has no amount, and for water, which is assumed to be
 * tap water. Batches added after date are not used.
 * meal is that of the planned slot, if there is one.
 * Possible substitutes for what is missing follow, unselected and with isSubstitute true.
 */
export function listDeductions({ recipe, servings, date, meal, pantryItems, profile, reservations = [] }) {
  const heldItems = pantryItems.filter((item) => !item.addedAt || toCalendarDate(item.addedAt) <= date);
  const context = createMatchContext({ pantryItems: heldItems, today: date, profile, reservations });
  const { ingredients, shortages } = matchRecipe(recipe, context, servings);
  const getItemId = ({ item }) => item.id;
  const laterFoodKeys = reservations
    .filter((other) => compareSlots(other, { date, meal }) > 0)
    .map(({ foodKey }) => foodKey);
  const isRequiredLater = ({ item }) => listSatisfiedFoodKeys(item, profile).some((key) => laterFoodKeys.includes(key));
  const deductions = Object.values(groupBy(ingredients.flatMap(listIngredientDeductions), getItemId))
    .map(mergeBatchDeductions)
    .map((deduction) => roundUpToWholeBatch(deduction, isRequiredLater(deduction)));
  const substitutes = shortages.flatMap((shortage) => listSubstituteDeductions(shortage, context));
  return uniqBy([...deductions, ...substitutes], getItemId);
}

/** Returns the first selected deduction whose quantity the user has to enter, or undefined. */
export function findUnmeasuredDeduction(deductions) {
  return deductions.find(({ isSelected, qty }) => isSelected && qty === null);
}

/** Returns { itemId, qty } for each selected deduction. */
export function toStockUses(deductions) {
  return deductions.filter(({ isSelected }) => isSelected).map(({ item, qty }) => ({ itemId: item.id, qty }));
}

function listIngredientDeductions({ ingredient, amount, stockUses }) {
  const isSelected = !ingredient.optional && amount !== null && ingredient.foodId !== 'water';
  return stockUses.map(({ item, qty }) => ({ item, ingredient: { ...ingredient, amount }, qty, isSelected }));
}

/** Offers stock of the same general food, such as plain rice for missing basmati rice. */
function listSubstituteDeductions({ ingredient, missingAmount }, { stockIndex }) {
  const parentId = getFoodById(ingredient.foodId)?.parentId;
  if (!parentId) {
    return [];
  }
  const missingIngredient = { ...ingredient, amount: missingAmount };
  const { stockUses } = coverAmount(missingIngredient, stockIndex.findBatches({ foodKey: parentId }));
  return stockUses.map((use) => ({ ...use, ingredient: missingIngredient, isSelected: false, isSubstitute: true }));
}

function mergeBatchDeductions(batchDeductions) {
  const selectedDeductions = batchDeductions.filter(({ isSelected }) => isSelected);
  const deductions = selectedDeductions.length > 0 ? selectedDeductions : batchDeductions;
  const unmeasuredDeduction = deductions.find(({ qty }) => qty === null);
  return unmeasuredDeduction ?? { ...deductions[0], qty: roundQuantity(sumBy(deductions, ({ qty }) => qty)) };
}

/**
 * 1 lb from a 454 g batch must not leave 0.4 g in stock. The shopping list relies on the remainder of a food that
 * isRequiredLater, so only a conversion error is rounded off it.
 */
function roundUpToWholeBatch(deduction, isRequiredLater) {
  const { item, qty } = deduction;
  const tolerance = isRequiredLater ? PACK_SIZE_TOLERANCE : SHORTAGE_TOLERANCE;
  const isWholeBatch = qty !== null && item.qty - qty <= qty * tolerance;
  return isWholeBatch ? { ...deduction, qty: item.qty } : deduction;
}
