import { DAYS_PER_WEEK } from '../../dates/calendarDate.js';
import { compareByExpiry } from '../../pantry/expiry.js';
import { listSatisfiedFoodKeys } from '../../pantry/stockIndex.js';
import { roundQuantity } from '../../units/roundQuantity.js';
import { createPlanAllocator } from '../allocateStock.js';
import { groupToMap } from '../groupToMap.js';
import { calculateFoodCost } from './foodCost.js';
import { createPurchasePack, createStockPacks } from './projectedPacks.js';
import { HOUSEHOLD_EXPONENTS, WEIGHTS } from './weights.js';

/**
 * Returns a Map from food key to a ledger for each food of recipes that is not assumed to be on hand. A ledger holds
 * the food's supply, the grams that the week requires on each day, and cached costs.
 */
export function createFoodLedgers(recipes, context) {
  const ingredientsByFoodKey = new Map();
  for (const { ingredients } of recipes) {
    ingredients.forEach((ingredient) => ingredientsByFoodKey.set(ingredient.foodKey, ingredient));
  }
  // A batch supplies only the most specific food that it satisfies, so that no stock is counted twice.
  const batchesByFoodKey = groupToMap(listUnallocatedBatches(context), (batch) =>
    listSatisfiedFoodKeys(batch, context.profile).find((foodKey) => ingredientsByFoodKey.has(foodKey)),
  );

  const ledgers = new Map();
  for (const [foodKey, ingredient] of ingredientsByFoodKey) {
    if (!context.stockIndex.isOnHandByDefault(ingredient)) {
      ledgers.set(foodKey, createLedger(ingredient, batchesByFoodKey.get(foodKey) ?? [], context));
    }
  }
  return ledgers;
}

/** Adds grams, which may be negative, to the demand for the ledger's food on day. */
export function addDemand(ledger, day, grams) {
  ledger.gramsByDay[day] = roundQuantity(ledger.gramsByDay[day] + grams);
  clearCachedCosts(ledger);
}

/** Returns the change in the ledger's cost that grams more on day would cause. It is negative for a rescue. */
export function getMarginalCost(ledger, day, grams) {
  const costsByGrams = (ledger.marginalCostsByDay[day] ??= new Map());
  let marginalCost = costsByGrams.get(grams);
  if (marginalCost === undefined) {
    marginalCost = calculateMarginalCost(ledger, day, grams);
    costsByGrams.set(grams, marginalCost);
  }
  return marginalCost;
}

/** Multiplies the weight of spending in the ledger's cost by factor. */
export function scaleSpendWeight(ledger, factor) {
  ledger.costPerPack *= factor;
  clearCachedCosts(ledger);
}

function calculateMarginalCost(ledger, day, grams) {
  ledger.cost ??= calculateFoodCost(ledger);
  const plannedGrams = ledger.gramsByDay[day];
  ledger.gramsByDay[day] = plannedGrams + grams;
  const cost = calculateFoodCost(ledger);
  ledger.gramsByDay[day] = plannedGrams;
  return cost - ledger.cost;
}

function clearCachedCosts(ledger) {
  ledger.cost = null;
  ledger.marginalCostsByDay.fill(null);
}

function listUnallocatedBatches(context) {
  return context.pantryItems
    .flatMap(createPlanAllocator(context).listRemainders)
    .filter((batch) => batch.qty > 0)
    .sort(compareByExpiry);
}

function createLedger(ingredient, batches, context) {
  const { householdSize } = context.profile;
  const purchasePack = createPurchasePack(ingredient, context);
  const pricePerGram = purchasePack.price / purchasePack.grams;
  const wasteCost = WEIGHTS.wastedGram + WEIGHTS.wastedPrice * pricePerGram;
  return {
    stockPacks: batches.flatMap((batch) => createStockPacks(batch, context.weekStart)),
    purchasePack,
    pricePerGram,
    costPerWastedGram: wasteCost / householdSize ** HOUSEHOLD_EXPONENTS.waste,
    costPerPack: (WEIGHTS.spentPrice * purchasePack.price) / householdSize ** HOUSEHOLD_EXPONENTS.spend,
    gramsByDay: Array(DAYS_PER_WEEK).fill(0),
    cost: null,
    marginalCostsByDay: Array(DAYS_PER_WEEK).fill(null),
  };
}
