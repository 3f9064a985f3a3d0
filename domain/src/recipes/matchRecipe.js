import { memoize, sumBy } from 'es-toolkit';
import { createConsumptionComparator } from '../pantry/consumptionOrder.js';
import { EXPIRING_DAYS, compareByExpiry, getDaysLeft, getUrgency } from '../pantry/expiry.js';
import { createStockIndex } from '../pantry/stockIndex.js';
import { sortBatchesForDemand } from '../planner/reservations.js';
import { analyzeRecipe } from './analyzeRecipe.js';
import { matchIngredient } from './matchIngredient.js';

const MATCH_RATIO_WEIGHT = 0.5;

/** Returns true when item is still urgent and has at most EXPIRING_DAYS left. */
export function isRescuable(item, today) {
  return getUrgency(item, today) > 0 && getDaysLeft(item.expiresOn, today) <= EXPIRING_DAYS;
}

/** Returns the lookups and caches that matchRecipe uses for one state of the pantry on today. */
export function createMatchContext({ pantryItems, today, profile, reservations }) {
  const stockIndex = createStockIndex({ pantryItems, today, profile });
  const findStock = (ingredient) => ({
    batches: [...stockIndex.findBatches(ingredient)].sort(createConsumptionComparator(ingredient, today)),
    isAssumed: stockIndex.isOnHandByDefault(ingredient),
  });

  return {
    today,
    reservations,
    stockIndex,
    findStock: memoize(findStock, { getCacheKey: (ingredient) => ingredient.foodKey }),
    getItemUrgency: memoize((item) => getUrgency(item, today)),
    isItemRescuable: memoize((item) => isRescuable(item, today)),
    matchByRecipe: new WeakMap(),
  };
}

/**
 * Compares servings of recipe with the pantry. Optional ingredients and those that are on hand by default appear in
 * `ingredients` only, and count toward neither `shortages`, `matchRatio` nor `useItUpScore`.
 */
export function matchRecipe(recipe, context, servings = recipe.servings) {
  if (servings !== recipe.servings) {
    return calculateMatch(recipe, context, servings / recipe.servings);
  }
  if (!context.matchByRecipe.has(recipe)) {
    context.matchByRecipe.set(recipe, calculateMatch(recipe, context));
  }
  return context.matchByRecipe.get(recipe);
}

/** Returns the result of matchRecipe for amounts multiplied by scale, without caching it. */
export function calculateMatch(recipe, context, scale = 1) {
  const ingredients = matchIngredients(analyzeRecipe(recipe).ingredients, context, scale);
  const requiredEntries = ingredients.filter((entry) => !entry.ingredient.optional && !entry.isAssumed);
  const shortages = requiredEntries.filter((entry) => entry.status !== 'have');
  const matchRatio = requiredEntries.length === 0 ? 1 : 1 - shortages.length / requiredEntries.length;
  const matchedItems = listFirstBatches(requiredEntries, context);

  return {
    ingredients,
    shortages,
    matchRatio,
    matchedItems,
    rescuedItems: matchedItems.filter(context.isItemRescuable).sort(compareByExpiry),
    useItUpScore: sumBy(matchedItems, context.getItemUrgency) + MATCH_RATIO_WEIGHT * matchRatio,
  };
}

function matchIngredients(ingredients, { findStock, today, reservations }, scale) {
  const remainingQtyByBatch = new Map();

  function createEntry(ingredient) {
    const amount = ingredient.amount ? ingredient.amount * scale : null;
    const { batches, isAssumed } = findStock(ingredient);
    const demand = { ingredient, amount, date: today };
    const sortedBatches = reservations ? sortBatchesForDemand(batches, demand, reservations) : batches;
    const entry = matchIngredient(demand, sortedBatches, remainingQtyByBatch);
    return isAssumed
      ? { ingredient, amount, status: 'have', missingAmount: 0, stockUses: entry.stockUses, isAssumed }
      : entry;
  }

  // Required ingredients take their stock first, so that an optional one cannot cause a shortage.
  const requiredEntries = ingredients.map((ingredient) => (ingredient.optional ? null : createEntry(ingredient)));
  return requiredEntries.map((entry, index) => entry ?? createEntry(ingredients[index]));
}

/** Returns the batch that is consumed first for each food that entries require, once. */
function listFirstBatches(entries, { findStock }) {
  const stockedEntries = entries.filter((entry) => entry.status !== 'missing');
  return [...new Set(stockedEntries.map((entry) => findStock(entry.ingredient).batches[0]))];
}
