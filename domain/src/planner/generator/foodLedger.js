import { groupToMap } from '../../collections/groupToMap.js';
import { DAYS_PER_WEEK } from '../../dates/calendarDate.js';
import { compareByExpiry, isUsableOn } from '../../pantry/expiry.js';
import { listSatisfiedFoodKeys } from '../../pantry/stockIndex.js';
import { roundQuantity } from '../../units/roundQuantity.js';
import { createPlanAllocator } from '../allocateStock.js';
import { calculateFoodCost, estimateWasteRisk } from './foodCost.js';
import { createPurchasePack, createStockPacks } from './projectedPacks.js';
import { getDietFactors, HOUSEHOLD_EXPONENTS, WASTE_MODEL, WEIGHTS } from './weights.js';

/**
 * Returns a Map from food key to a ledger for each food of recipes that is not assumed to be on hand. A ledger holds
 * the food's supply, the grams that the week requires on each day, and cached costs.
 */
export function createFoodLedgers(recipes, context) {
  const usageByFoodKey = measureFoodUsage(recipes);
  // A batch supplies only the most specific food that it satisfies, so that no stock is counted twice.
  const batchesByFoodKey = groupToMap(listUnallocatedBatches(context), (batch) =>
    listSatisfiedFoodKeys(batch, context.profile).find((foodKey) => usageByFoodKey.has(foodKey)),
  );

  const ledgers = new Map();
  for (const [foodKey, usage] of usageByFoodKey) {
    if (!context.stockIndex.isOnHandByDefault(usage.ingredient)) {
      ledgers.set(foodKey, createLedger(usage, batchesByFoodKey.get(foodKey) ?? [], context));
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

/** Returns a Map from food key to { ingredient, meanServingGrams }. The mean includes the recipes without the food. */
function measureFoodUsage(recipes) {
  const usageByFoodKey = new Map();
  for (const { ingredients, servings } of recipes) {
    ingredients.forEach((ingredient) => {
      const usage = usageByFoodKey.get(ingredient.foodKey) ?? { ingredient, meanServingGrams: 0 };
      usage.meanServingGrams += ingredient.optional ? 0 : (ingredient.grams ?? 0) / servings / recipes.length;
      usageByFoodKey.set(ingredient.foodKey, usage);
    });
  }
  return usageByFoodKey;
}

function listUnallocatedBatches(context) {
  return context.pantryItems
    .flatMap(createPlanAllocator(context).listRemainders)
    .filter((batch) => isUsableOn(batch, context.today))
    .sort(compareByExpiry);
}

function createLedger({ ingredient, meanServingGrams }, batches, context) {
  const { householdSize } = context.profile;
  const purchasePack = createPurchasePack(ingredient, context);
  const packsPerMeal = (meanServingGrams * householdSize) / purchasePack.grams;
  const reuseRate = WASTE_MODEL.baseReuseRate + WASTE_MODEL.reuseRatePerPack * packsPerMeal;
  const addWasteRisk = (pack) => ({ ...pack, wasteRisk: estimateWasteRisk(pack, pack.lastDay, reuseRate) });
  const pricePerGram = purchasePack.price / purchasePack.grams;
  const priceFactor = getDietFactors(context.profile).price;
  const wasteCost = WEIGHTS.wastedGram + WEIGHTS.wastedPrice * priceFactor * pricePerGram;
  const stockPacks = batches.flatMap((batch) => createStockPacks(batch, context.weekStart)).map(addWasteRisk);
  return {
    stockPacks,
    purchasePack: addWasteRisk(purchasePack),
    reuseRate,
    pricePerGram,
    costPerWastedGram: wasteCost / householdSize ** HOUSEHOLD_EXPONENTS.waste,
    costPerPack: (WEIGHTS.spentPrice * purchasePack.price) / householdSize ** HOUSEHOLD_EXPONENTS.spend,
    unusedStockCost: WEIGHTS.unrescuedFood * (stockPacks[0]?.wasteRisk ?? 0),
    gramsByDay: Array(DAYS_PER_WEEK).fill(0),
    cost: null,
    marginalCostsByDay: Array(DAYS_PER_WEEK).fill(null),
  };
}
