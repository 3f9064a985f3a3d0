import { DAYS_PER_WEEK } from '../../dates/calendarDate.js';
import { compareByExpiry } from '../../pantry/expiry.js';
import { listSatisfiedFoodKeys } from '../../pantry/stockIndex.js';
import { roundQuantity } from '../../units/roundQuantity.js';
import { createPlanAllocator } from '../allocateStock.js';
import { groupToMap } from '../groupToMap.js';
import { calculateFoodCost } from './foodCost.js';
import { createPurchasePack, createStockPacks } from './projectedPacks.js';
import { WASTE_MODEL, WEIGHTS } from './weights.js';

/**
 * Returns a Map from food key to a ledger for each food of recipes. A ledger holds the food's supply, the grams
 * that the week requires on each day, and their cost.
 */
export function createFoodLedgers(recipes, context) {
  const ingredients = recipes.flatMap((recipe) => recipe.ingredients);
  const ingredientsByFoodKey = groupToMap(ingredients, (ingredient) => ingredient.foodKey);
  // A batch supplies only the most specific food that it satisfies, so that no stock is counted twice.
  const batchesByFoodKey = groupToMap(listUnallocatedBatches(context), (batch) =>
    listSatisfiedFoodKeys(batch, context.profile).find((foodKey) => ingredientsByFoodKey.has(foodKey)),
  );

  const ledgers = new Map();
  for (const [foodKey, [ingredient, ...otherIngredients]] of ingredientsByFoodKey) {
    if (!context.stockIndex.isOnHandByDefault(ingredient)) {
      const batches = batchesByFoodKey.get(foodKey) ?? [];
      const recipeShare = otherIngredients.length / recipes.length;
      ledgers.set(foodKey, createLedger({ ingredient, batches, recipeShare }, context));
    }
  }
  return ledgers;
}

/** Adds grams, which may be negative, to the demand for the ledger's food on day. */
export function addDemand(ledger, day, grams) {
  ledger.gramsByDay[day] = roundQuantity(ledger.gramsByDay[day] + grams);
  updateCost(ledger);
}

/** Returns the change in the ledger's cost that grams more on day would cause. It is cached until the next change. */
export function getMarginalCost(ledger, day, grams) {
  const costsByGrams = (ledger.marginalCosts[day] ??= new Map());
  let marginalCost = costsByGrams.get(grams);
  if (marginalCost === undefined) {
    const plannedGrams = ledger.gramsByDay[day];
    ledger.gramsByDay[day] = plannedGrams + grams;
    marginalCost = calculateFoodCost(ledger) - ledger.cost;
    ledger.gramsByDay[day] = plannedGrams;
    costsByGrams.set(grams, marginalCost);
  }
  return marginalCost;
}

/** Multiplies the weight of spending in the ledger's cost by factor. */
export function scaleSpendWeight(ledger, factor) {
  ledger.costPerPack *= factor;
  updateCost(ledger);
}

function updateCost(ledger) {
  ledger.cost = calculateFoodCost(ledger);
  ledger.marginalCosts = [];
}

function listUnallocatedBatches(context) {
  return context.pantryItems
    .flatMap(createPlanAllocator(context).listRemainders)
    .filter((batch) => batch.qty > 0)
    .sort(compareByExpiry);
}

function createLedger({ ingredient, batches, recipeShare }, context) {
  const { weekStart, profile } = context;
  const reuseRate = WASTE_MODEL.baseReuseRate + WASTE_MODEL.reuseRatePerRecipeShare * recipeShare;
  const purchasePack = createPurchasePack(ingredient, reuseRate, context);
  const pricePerGram = purchasePack.price / purchasePack.grams;
  const ledger = {
    stockPacks: batches.flatMap((batch) => createStockPacks(batch, { weekStart, reuseRate })),
    purchasePack,
    pricePerGram,
    reuseRate,
    costPerWastedGram: (WEIGHTS.wastedGram + WEIGHTS.wastedPrice * pricePerGram) / profile.householdSize,
    costPerPack: (WEIGHTS.spentPrice * purchasePack.price) / profile.householdSize,
    gramsByDay: Array(DAYS_PER_WEEK).fill(0),
    cost: 0,
    marginalCosts: [],
  };
  updateCost(ledger);
  return ledger;
}
