import { round, sum } from 'es-toolkit';
import { TRACKED_NUTRIENTS } from './constants.js';

/** Returns { kcal, protein, carbs, fat } with the value getValue(nutrient) for each. */
export function mapNutrients(getValue) {
  return Object.fromEntries(TRACKED_NUTRIENTS.map((nutrient) => [nutrient, getValue(nutrient)]));
}

/** Returns the nutrients of all servings of entry, null where unknown. kcal is whole, so that displayed rows add up. */
export function calculateEntryNutrients(entry) {
  return mapNutrients((nutrient) => {
    const precision = nutrient === 'kcal' ? 0 : 1;
    return entry[nutrient] === null ? null : round(entry[nutrient] * entry.servings, precision);
  });
}

/**
 * Returns { amount, unknownCount } for each nutrient. unknownCount is the number of entries that amount omits,
 * and amount is null when it would omit all of them.
 */
export function calculateTotals(entries) {
  const entryNutrients = entries.map(calculateEntryNutrients);
  return mapNutrients((nutrient) => {
    const knownAmounts = entryNutrients.map((nutrients) => nutrients[nutrient]).filter(Number.isFinite);
    const unknownCount = entries.length - knownAmounts.length;
    const isUnknown = unknownCount > 0 && knownAmounts.length === 0;
    return { amount: isUnknown ? null : sum(knownAmounts), unknownCount };
  });
}
