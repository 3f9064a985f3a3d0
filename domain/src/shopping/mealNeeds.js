import { difference, differenceBy, isEqual } from 'es-toolkit';
import { groupToMap } from '../collections/groupToMap.js';
import { getFoodById } from '../foods/catalog.js';
import { normalizeFoodName } from '../foods/normalizeFoodName.js';
import { allocatePlan } from '../planner/allocateStock.js';
import { createPlanContext } from '../planner/planContext.js';
import { compareSlots, isPendingSlot } from '../planner/slots.js';
import { updateItems } from './listEntries.js';
import { isEmptyItem, setItemNeeds } from './listItem.js';
import { createNeed, isPlanNeed } from './needs.js';
import { listPurchaseShortages } from './purchaseShortages.js';
import { listRequiredStock } from './requiredStock.js';

/**
 * Returns { name, foodId, needs } for each food that the pending meals on planDates lack. input is the planner's.
 * Meals on earlier dates take their stock first, whether or not they are shopped for.
 */
export function listPlanShortages(input, planDates) {
  const shortages = listShortages(joinWeeks(input, planDates), getLastDate(planDates));
  return filterNeeds(shortages, (need) => planDates.includes(need.date));
}

/** Returns the stock that the pending meals on planDates rely on, as listRequiredStock does. */
export function listPlanStock(input, planDates) {
  const joinedInput = joinWeeks(input, planDates);
  const lastDate = getLastDate(planDates);
  const slots = joinedInput.plan.slots.filter((slot) => slot.date <= lastDate);
  const shoppedSlotIds = slots.filter((slot) => planDates.includes(slot.date)).map((slot) => slot.id);
  return listRequiredStock({ ...joinedInput, plan: { ...joinedInput.plan, slots } }).filter(({ slotIds }) =>
    slotIds.some((slotId) => shoppedSlotIds.includes(slotId)),
  );
}

/** Returns the items that result from replacing the plan's needs on a list with the shortages not dismissed. */
export function replacePlanNeeds({ shortages, dismissedNeedIds }, context) {
  const isListed = (need, shortage) => !dismissedNeedIds.includes(getNeedId(need, shortage));
  return replaceNeeds(filterNeeds(shortages, isListed), isPlanNeed, context);
}

/** Returns the ids that keep a removed item off its list until another meal needs it. */
export function listPlanNeedIds(item) {
  return item.needs.filter(isPlanNeed).map((need) => getNeedId(need, item));
}

/** Returns the items that result from listing what the pantry lacks for servings of recipe, once for each recipe. */
export function replaceRecipeNeeds({ recipe, servings, ...input }, context) {
  const plan = { weekStart: input.today, slots: [{ day: 0, meal: 'dinner', recipeId: recipe.id, servings }] };
  const recipeInput = { ...input, plan, recentPlans: [], recipes: [recipe] };
  const shortages = listShortages(recipeInput, input.today).map((shortage) => ({
    ...shortage,
    needs: shortage.needs.map((need) => ({ ...need, slotId: null, date: null })),
  }));
  return replaceNeeds(shortages, (need) => need.recipeId === recipe.id && !isPlanNeed(need), context);
}

/** Counts the items that updatedItems would add to, change on and remove from listItems. */
export function countListChanges(listItems, updatedItems) {
  const storedItemById = new Map(listItems.map((item) => [item.id, item]));
  const counts = { added: 0, changed: 0, removed: 0 };
  for (const item of updatedItems) {
    const storedItem = storedItemById.get(item.id);
    if (!storedItem) {
      counts.added += 1;
    } else if (isEmptyItem(item)) {
      counts.removed += 1;
    } else if (!isEqual(item.amounts, storedItem.amounts) || hasNewMeals(item, storedItem)) {
      counts.changed += 1;
    }
  }
  return counts;
}

/** A moved meal can leave the amounts equal and still change what must be frozen. */
function hasNewMeals(item, storedItem) {
  return difference(listPlanNeedIds(item), listPlanNeedIds(storedItem)).length > 0;
}

function getLastDate(dates) {
  return [...dates].sort().at(-1);
}

function getNeedId(need, { name }) {
  return `${need.slotId}/${need.recipeId}/${normalizeFoodName(name)}`;
}

function filterNeeds(shortages, isKept) {
  return shortages
    .map((shortage) => ({ ...shortage, needs: shortage.needs.filter((need) => isKept(need, shortage)) }))
    .filter((shortage) => shortage.needs.length > 0);
}

function replaceNeeds(shortages, isReplaced, context) {
  const setNeeds = (item, { needs }) => {
    const isUnchanged = isEqual(item.needs.filter(isReplaced), needs);
    return isUnchanged ? item : setItemNeeds(item, [...item.needs.filter((need) => !isReplaced(need)), ...needs]);
  };
  const neededItems = updateItems(shortages, setNeeds, context);
  const unneededItems = differenceBy(context.listItems, neededItems, (item) => item.id);
  return [...neededItems, ...unneededItems.map((item) => setNeeds(item, { needs: [] }))];
}

/** Meals after lastDate are not bought for, so the packs that they would add cannot cover an earlier meal. */
function listShortages(input, lastDate) {
  const context = createPlanContext(input);
  const recipeById = new Map(input.recipes.map((recipe) => [recipe.id, recipe]));
  const shoppedAllocations = allocatePlan(context).filter(({ slot }) => slot.date <= lastDate);
  const shortages = listPurchaseShortages(shoppedAllocations, context);
  return [...groupToMap(shortages, ({ ingredient }) => ingredient.foodKey).values()].map((allocations) => ({
    name: getFoodById(allocations[0].ingredient.foodId)?.name ?? allocations[0].ingredient.name,
    foodId: allocations[0].ingredient.foodId,
    needs: allocations.map(({ slot, missingAmount, unit }) => {
      const recipe = recipeById.get(slot.recipeId);
      return createNeed({
        ...slot,
        slotId: slot.id,
        amount: missingAmount,
        unit,
        title: recipe.shortTitle ?? recipe.title,
      });
    }),
  }));
}

/**
 * Returns input with the slots of every week from today on as its one plan. Its shoppingDate is that of the week
 * with the first pending meal on planDates.
 */
function joinWeeks(input, planDates) {
  const { plan, recentPlans = [], today } = input;
  const plans = [plan, ...recentPlans.filter(({ weekStart }) => weekStart !== plan.weekStart)];
  const slots = plans.flatMap((week) => week.slots).filter((slot) => slot.date >= today);
  const [firstSlot] = slots
    .filter((slot) => isPendingSlot(slot, today) && planDates.includes(slot.date))
    .sort(compareSlots);
  const shoppingDate = plans.find((week) => week.slots.includes(firstSlot))?.shoppingDate;
  return { ...input, plan: { weekStart: today, shoppingDate, slots }, recentPlans: [] };
}
