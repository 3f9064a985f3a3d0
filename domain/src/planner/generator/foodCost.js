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
    isStockUsed: false,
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
  return (
    wastedGrams * ledger.costPerWastedGram +
    projection.purchaseCount * ledger.costPerPack +
    projection.timingCost +
    (projection.isStockUsed ? 0 : ledger.unusedStockCost)
  );
}

/** Returns the probability that food of pack is wasted if the week does not use it and it keeps until lastDay. */
export function estimateWasteRisk({ isFrozen }, lastDay, reuseRate) {
  const risk = lastDay > LAST_DAY ? Math.exp(-reuseRate * (lastDay - LAST_DAY)) : 1;
  return isFrozen ? Math.max(risk, WASTE_MODEL.frozenUnusedProbability) : risk;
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
  }
  const { pack } = projection;
  const skipWasteRisk = pack.isFrozenOnArrival && day <= pack.lastUnfrozenDay ? 1 : pack.wasteRisk;
  projection.wastedGrams += ledger.gramsByDay[day] * WASTE_MODEL.skipProbability * skipWasteRisk;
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
    projection.isStockUsed = true;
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
  projection.lastDay = projection.expiryDay + pack.graceDays;
}

function getTimingCost({ pack, expiryDay }, day) {
  if (day < pack.firstDay || day > pack.lastDay) {
    return WEIGHTS.unavailableFood;
  }
  if (day > expiryDay && pack.graceDays < Infinity) {
    return WEIGHTS.pastExpiryFood;
  }
  return pack.isFrozenOnArrival && day > pack.lastUnfrozenDay ? WEIGHTS.thawedFood : 0;
}

/** Returns the expected wasted grams of the opened pack and of the stock packs that the week does not open. */
function estimateSurplusWaste({ pack, grams, lastDay, stockIndex }, { stockPacks, reuseRate }) {
  let wastedGrams = pack ? grams * estimateWasteRisk(pack, lastDay, reuseRate) : 0;
  for (let index = stockIndex; index < stockPacks.length; index += 1) {
    wastedGrams += stockPacks[index].grams * stockPacks[index].wasteRisk;
  }
  return wastedGrams;
}
