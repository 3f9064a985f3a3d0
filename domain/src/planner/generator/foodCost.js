import { DAYS_PER_WEEK } from '../../dates/calendarDate.js';
import { WASTE_MODEL, WEIGHTS } from './weights.js';

const LAST_DAY = DAYS_PER_WEEK - 1;

/**
 * Projects one food through the week and returns the cost of its waste, spending and timing. The grams of each day
 * come from the opened pack, then from the stock packs in order of expiry, then from purchased packs.
 */
export function calculateFoodCost(ledger) {
  const projection = {
    pack: null,
    grams: 0,
    expiryDay: 0,
    lastDay: 0,
    stockIndex: 0,
    purchaseCount: 0,
    wastedGrams: 0,
    timingCost: 0,
  };
  const { gramsByDay } = ledger;
  for (let day = 0; day <= LAST_DAY; day += 1) {
    if (gramsByDay[day] > 0) {
      consumeGrams(projection, ledger, day);
    }
  }
  const wastedGrams = projection.wastedGrams + estimateSurplusWaste(projection, ledger);
  return wastedGrams * ledger.costPerWastedGram + projection.purchaseCount * ledger.costPerPack + projection.timingCost;
}

/** Returns the probability that food of pack which outlasts the week's meals, and keeps until lastDay, is wasted. */
export function estimateWasteRisk(pack, lastDay, reuseRate) {
  if (lastDay <= LAST_DAY) {
    return 1;
  }
  const risk = Math.exp((LAST_DAY - lastDay) * reuseRate);
  return pack.isFrozen ? Math.max(risk, WASTE_MODEL.frozenRisk) : risk;
}

function consumeGrams(projection, ledger, day) {
  let requiredGrams = ledger.gramsByDay[day];
  while (requiredGrams > 0) {
    if (projection.grams === 0 || day > projection.lastDay) {
      openNextPack(projection, ledger, day, requiredGrams);
    }
    const grams = Math.min(requiredGrams, projection.grams);
    requiredGrams -= grams;
    projection.grams -= grams;
    projection.wastedGrams += grams * WASTE_MODEL.skipProbability * projection.pack.wasteRisk;
  }
  projection.timingCost += getTimingCost(projection, day);
}

/** Discards the rest of the opened pack, then opens the next usable stock pack or buys enough for requiredGrams. */
function openNextPack(projection, { stockPacks, purchasePack }, day, requiredGrams) {
  const expiredGrams = projection.grams;
  projection.wastedGrams += expiredGrams;
  while (projection.stockIndex < stockPacks.length && stockPacks[projection.stockIndex].lastDay < day) {
    projection.wastedGrams += stockPacks[projection.stockIndex].grams;
    projection.stockIndex += 1;
  }
  if (projection.stockIndex < stockPacks.length) {
    openPacks(projection, stockPacks[projection.stockIndex], 1, day);
    projection.stockIndex += 1;
    return;
  }
  const packCount = Math.ceil(requiredGrams / purchasePack.grams);
  // The shopping list sums the week, so it counts on the rest of an earlier purchase that has expired by now.
  if (projection.purchaseCount > 0 && Math.ceil((requiredGrams - expiredGrams) / purchasePack.grams) < packCount) {
    projection.timingCost += WEIGHTS.unavailableFood;
  }
  openPacks(projection, purchasePack, packCount, day);
  projection.purchaseCount += packCount;
}

function openPacks(projection, pack, packCount, day) {
  projection.pack = pack;
  projection.grams = pack.grams * packCount;
  projection.expiryDay = Math.min(pack.expiryDay, day + pack.openedExpiryDays);
  projection.lastDay = Math.min(pack.lastDay, day + pack.openedLastDays);
}

function getTimingCost({ pack, expiryDay, lastDay }, day) {
  if (day < pack.firstDay || day > lastDay) {
    return WEIGHTS.unavailableFood;
  }
  if (day > expiryDay) {
    return WEIGHTS.pastExpiryFood;
  }
  return day > pack.lastUnfrozenDay ? WEIGHTS.thawedFood : 0;
}

/** Returns the expected wasted grams of the opened pack and of the stock packs that the week does not open. */
function estimateSurplusWaste({ pack, grams, lastDay, stockIndex }, { stockPacks, reuseRate }) {
  let wastedGrams = pack ? grams * estimateWasteRisk(pack, lastDay, reuseRate) : 0;
  for (let index = stockIndex; index < stockPacks.length; index += 1) {
    wastedGrams += stockPacks[index].grams * stockPacks[index].wasteRisk;
  }
  return wastedGrams;
}
