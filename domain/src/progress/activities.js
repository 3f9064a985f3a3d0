import { groupBy, partition, uniqBy } from 'es-toolkit';
import { EXPIRING_DAYS } from '../pantry/expiry.js';

/** The XP of each type of activity, and how many of that type count on one date. */
export const XP_RULES = {
  mealCooked: { points: 20, dailyLimit: 3 },
  foodRescued: { points: 10, dailyLimit: 5 },
  leftoversEaten: { points: 10, dailyLimit: 2 },
  foodUsed: { points: 2, dailyLimit: 10 },
};

export function isUsedBeforeExpiry(pantryEvent) {
  return pantryEvent.type === 'used' && pantryEvent.daysLeft !== null && pantryEvent.daysLeft >= 0;
}

/** Returns the events of one week that earn XP, under the keys of XP_RULES. */
export function groupActivities({ cookEvents, pantryEvents }) {
  const uses = listEligibleUses(pantryEvents);
  const [leftoverUses, foodUses] = partition(uses, (event) => event.category === 'leftovers');
  const [rescues, earlyUses] = partition(foodUses, (event) => event.daysLeft <= EXPIRING_DAYS);

  return {
    mealCooked: applyDailyLimit(cookEvents, 'recipeId', XP_RULES.mealCooked),
    foodRescued: applyDailyLimit(listFirstUses(rescues), 'foodKey', XP_RULES.foodRescued),
    leftoversEaten: applyDailyLimit(leftoverUses, 'foodKey', XP_RULES.leftoversEaten),
    foodUsed: applyDailyLimit(listFirstUses(earlyUses), 'foodKey', XP_RULES.foodUsed),
  };
}

/** An item earns nothing on the date of its 'added' event, even if its purchase date was set to an earlier one. */
function listEligibleUses(pantryEvents) {
  const additions = pantryEvents.filter((event) => event.type === 'added');
  const isAddedOnSameDate = (use) =>
    additions.some((addition) => addition.date === use.date && isSamePurchase(addition, use));
  return pantryEvents.filter((event) => isUsedBeforeExpiry(event) && event.daysHeld > 0 && !isAddedOnSameDate(event));
}

/** Compares two events of one date. A batch that is split off a multipack has a new id, but keeps its food and age. */
function isSamePurchase(event, otherEvent) {
  const hasSameFoodAndAge = event.foodKey === otherEvent.foodKey && event.daysHeld === otherEvent.daysHeld;
  return event.itemId === otherEvent.itemId || hasSameFoodAndAge;
}

/** A batch that is used in several portions counts once. */
function listFirstUses(uses) {
  return uniqBy(uses, (event) => event.itemId);
}

/** Keeps, for each date, the first dailyLimit events that have distinct values of keyField. */
function applyDailyLimit(events, keyField, { dailyLimit }) {
  return Object.values(groupBy(events, (event) => event.date)).flatMap((dayEvents) =>
    uniqBy(dayEvents, (event) => event[keyField]).slice(0, dailyLimit),
  );
}
