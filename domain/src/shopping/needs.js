import { partition, sortBy, sumBy } from 'es-toolkit';
import { groupToMap } from '../collections/groupToMap.js';
import { getFoodById } from '../foods/catalog.js';
import { mergeAmounts } from './mergeAmounts.js';

/**
 * A need is one reason for a food to be on a list. A planned meal sets every field, a recipe added by hand has no
 * slotId or date, and a manual entry has no recipe. A null amount stands for any amount, which one pack covers.
 */
export function createNeed({ amount = null, unit = null, recipeId = null, title = null, slotId = null, date = null }) {
  return { amount, unit: amount === null ? null : (unit ?? 'item'), recipeId, title, slotId, date };
}

export function isPlanNeed(need) {
  return need.slotId !== null;
}

export function isManualNeed(need) {
  return need.recipeId === null;
}

/** Returns the needs of recipes. A recipe that is both planned and added by hand counts once, by its larger need. */
export function listMealNeeds(item) {
  const recipeNeeds = item.needs.filter((need) => !isManualNeed(need));
  return [...groupToMap(recipeNeeds, (need) => need.recipeId).values()].flatMap((needs) => {
    const [planNeeds, unplannedNeeds] = partition(needs, isPlanNeed);
    const isCoveredByPlan = planNeeds.length > 0 && sumNeeds(planNeeds) >= sumNeeds(unplannedNeeds);
    return isCoveredByPlan ? planNeeds : unplannedNeeds;
  });
}

/** Returns { key, title, date, needs } for each meal or unplanned recipe that needs item, earliest first. */
export function groupNeedsByMeal(item) {
  const needsByMeal = groupToMap(
    sortBy(listMealNeeds(item), [(need) => need.date ?? '']),
    (need) => need.slotId ?? need.recipeId,
  );
  return [...needsByMeal].map(([key, needs]) => ({ key, title: needs[0].title, date: needs[0].date, needs }));
}

/** Returns the quantities that recipes need in total. "1 can" in a recipe is the catalog's can, not a corrected one. */
export function sumMealNeeds(item) {
  return mergeAmounts(listMealNeeds(item), { food: getFoodById(item.foodId), preferredUnit: item.pack?.unit });
}

function sumNeeds(needs) {
  return sumBy(needs, (need) => need.amount ?? 0);
}
