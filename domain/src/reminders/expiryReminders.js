import { groupBy, partition, uniq, uniqBy } from 'es-toolkit';
import { addDays, toCalendarDate, toLocalInstant } from '../dates/calendarDate.js';
import { benefitsFromFreezing } from '../pantry/batchTransitions.js';
import { compareForDisplay } from '../pantry/expiry.js';
import { getItemKey, resolveItemFood } from '../pantry/itemFood.js';
import { findRecipesUsingItem, listMealsNeedingItem } from '../pantry/itemRecipes.js';
import { createStockIndex } from '../pantry/stockIndex.js';
import { isPendingSlot } from '../planner/slots.js';
import { isRecipeAllowed } from '../recipes/recipeConflicts.js';
import { createReminder } from './reminderId.js';

export const EXPIRY_ALERT_TIME = '09:00';
export const EXPIRY_WARNING_DAYS = 2;

/** The recipe of a later alert ignores the stock, so that one pantry change does not rewrite every notification. */
const STOCK_FORECAST_DAYS = 7;

/** Returns the dates of the alerts still to come for an item that expires on expiresOn. */
export function listExpiryAlertDates(expiresOn, now) {
  const today = toCalendarDate(now);
  return [addDays(expiresOn, -EXPIRY_WARNING_DAYS), expiresOn].filter(
    (date) => date > today || (date === today && toLocalInstant(date, EXPIRY_ALERT_TIME) > now),
  );
}

/** Returns the earliest maxCount expiry reminders. One reminder covers every item that has an alert on its date. */
export function buildExpiryReminders({ pantryItems, recipes, slots, profile, now, maxCount }) {
  const today = toCalendarDate(now);
  const datedItems = pantryItems.filter((item) => item.qty > 0 && item.expiresOn >= today);
  const itemsByExpiry = groupBy(datedItems, (item) => item.expiresOn);
  // Each expiry date after today has an alert of its own, so later dates cannot be among the earliest maxCount.
  const expiryDates = Object.keys(itemsByExpiry)
    .sort()
    .slice(0, maxCount + 1 + EXPIRY_WARNING_DAYS);
  const alertDates = uniq(expiryDates.flatMap((expiresOn) => listExpiryAlertDates(expiresOn, now))).sort();
  const suggestionContext = {
    recipes,
    profile,
    today,
    slots: slots.filter((slot) => slot.date >= today),
    stockIndex: createStockIndex({ pantryItems, today, profile }),
  };

  return alertDates.slice(0, maxCount).map((date) => {
    const dueItems = listDistinctFoods(itemsByExpiry[date]);
    const upcomingItems = listDistinctFoods(itemsByExpiry[addDays(date, EXPIRY_WARNING_DAYS)]);
    const items = [...dueItems, ...upcomingItems];
    const [plannedLeftovers, otherItems] = partition(items, (item) => isPlannedLeftovers(item, date, slots));
    const freezableItem = otherItems.find((item) => benefitsFromFreezing(item, date));
    return createReminder({
      kind: 'expiry',
      key: date,
      targetId: items.length === 1 ? items[0].id : null,
      date: toLocalInstant(date, EXPIRY_ALERT_TIME),
      dueNames: dueItems.map((item) => item.name),
      upcomingNames: upcomingItems.map((item) => item.name),
      recipeSuggestion: suggestRecipe(items, date, suggestionContext),
      plannedLeftoversName: plannedLeftovers[0]?.name ?? null,
      freezableName: freezableItem ? getMidSentenceName(freezableItem) : null,
    });
  });
}

/** Returns true if a slot serves item as leftovers between date and its expiry. */
function isPlannedLeftovers(item, date, slots) {
  const servesItem = (slot) => slot.kind === 'leftovers' && slot.recipeId === item.recipeId;
  return (
    Boolean(item.recipeId) &&
    slots.some((slot) => servesItem(slot) && isPendingSlot(slot, date) && slot.date <= item.expiresOn)
  );
}

function listDistinctFoods(items = []) {
  return uniqBy([...items].sort(compareForDisplay), getItemKey);
}

/**
 * Returns { itemName, title, isPlanned } for the first of items that a planned meal or another recipe uses, or null.
 */
function suggestRecipe(items, date, { recipes, slots, profile, stockIndex, today }) {
  const candidateCount = date > addDays(today, STOCK_FORECAST_DAYS) ? 1 : undefined;
  for (const item of items) {
    const timelySlots = slots.filter((slot) => slot.date <= item.expiresOn);
    const meal = listMealsNeedingItem(item, { slots: timelySlots, recipes, profile, today: date }).find(({ recipe }) =>
      isRecipeAllowed(recipe, profile),
    );
    const recipe =
      meal?.recipe ?? findRecipesUsingItem(item, { recipes, profile, stockIndex, date, candidateCount })[0];
    if (recipe) {
      return { itemName: getMidSentenceName(item), title: recipe.title, isPlanned: Boolean(meal) };
    }
  }
  return null;
}

function getMidSentenceName(item) {
  return resolveItemFood(item)?.pluralName ?? item.name;
}
