import { uniqBy } from 'es-toolkit';
import { toCalendarDate } from '../dates/calendarDate.js';
import { getItemKey } from '../pantry/itemFood.js';
import { isRescuable } from '../recipes/matchRecipe.js';
import { getMealAt } from '../suggestions/mealClock.js';

/** Outside cooking mode, a second unplanned cook of one recipe within this interval is a repeated tap. */
const DUPLICATE_INTERVAL_MS = 60 * 60 * 1000;

/** Returns true if draft.slot is confirmed already, or if request repeats one of cookEvents, those of draft.date. */
export function isCookRecorded(draft, request, cookEvents) {
  const hasRequestedSlot = Boolean(draft.slot) && draft.slot.id === request.slotId;
  if (hasRequestedSlot) {
    return draft.slot.status === 'cooked';
  }
  const isRecent = (event) => Math.abs(draft.cookedAt - Date.parse(event.cookedAt)) < DUPLICATE_INTERVAL_MS;
  return !request.session && cookEvents.some((event) => event.recipeId === draft.recipe.id && isRecent(event));
}

/** Returns the cookEvents row of draft. usedItems are the deducted batches as they were before the cook. */
export function createCookEvent({ id, draft, usedItems }) {
  const { recipe, slot, servings, cookedAt, date, meal } = draft;
  const rescuedItems = usedItems.filter((item) => isRescuable(item, date));
  return {
    id,
    date,
    meal,
    cookedAt: cookedAt.toISOString(),
    recipeId: recipe.id,
    title: recipe.title,
    cuisine: recipe.cuisine ?? null,
    servings,
    slotId: slot?.id ?? null,
    rescuedCount: uniqBy(rescuedItems, getItemKey).length,
  };
}

/** Returns the foodLogs row of one serving. With a slot, it takes the date and meal of that slot's planned serving. */
export function createServingLog({ id, recipe, name = recipe.title, slot, eatenAt, meal = getMealAt(eatenAt) }) {
  const { kcal = null, protein = null, carbs = null, fat = null } = recipe?.nutritionPerServing ?? {};
  return {
    id,
    date: slot?.date ?? toCalendarDate(eatenAt),
    meal: slot?.meal ?? meal,
    name,
    recipeId: recipe?.id ?? null,
    slotId: slot?.id ?? null,
    servings: 1,
    kcal,
    protein,
    carbs,
    fat,
  };
}

/** Returns the recipeFeedback fields after one more cook on date. feedback is null before the first one. */
export function addCookToFeedback(feedback, date) {
  const { cooked = 0, lastCookedOn = null } = feedback ?? {};
  return { cooked: cooked + 1, lastCookedOn: lastCookedOn > date ? lastCookedOn : date };
}
