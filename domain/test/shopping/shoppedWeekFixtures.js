import { createCookDraft, toStockUses } from '../../src/cooking/index.js';
import { listWeekDates, toLocalInstant } from '../../src/dates/index.js';
import { isAssumedOnHand } from '../../src/foods/index.js';
import { consumeBatch, createPantryItem } from '../../src/pantry/index.js';
import { listReservations } from '../../src/planner/reservations.js';
import { compareSlots } from '../../src/planner/slots.js';
import { DEFAULT_PROFILE } from '../../src/profile/index.js';
import { analyzeRecipe, createMatchContext, matchRecipe } from '../../src/recipes/index.js';
import {
  listLines,
  listPlanShortages,
  MAIN_LIST_ID,
  planLineStorage,
  replacePlanNeeds,
  toPantryDrafts,
} from '../../src/shopping/index.js';
import { WEEK_START } from '../planner/plannerFixtures.js';

let idCount = 0;

function createId() {
  idCount += 1;
  return `batch-${idCount}`;
}

export function listStoredLines(input) {
  const shortages = listPlanShortages(input, listWeekDates(WEEK_START));
  const context = { listId: MAIN_LIST_ID, listItems: [], packSizes: input.packSizes, createId };
  return listLines(replacePlanNeeds({ shortages, dismissedNeedIds: [] }, context), MAIN_LIST_ID);
}

/**
 * Buys and stores the list of input.plan, builds the list again, and cooks each meal on its date.
 * warnings and cookShortages have one { foodId, date } for each occurrence.
 */
export function simulateWeek(input) {
  const shoppingDate = input.plan.shoppingDate ?? input.today;
  const lines = listStoredLines(input).map((line) => ({ ...line, ...planLineStorage(line, { shoppingDate }) }));
  const purchasedItems = lines
    .flatMap((line) => toPantryDrafts(line, line.frozenShare))
    .map((draft) => createPantryItem(draft, { now: toLocalInstant(shoppingDate), createId }));
  const shoppedInput = { ...input, pantryItems: [...input.pantryItems, ...purchasedItems] };

  return {
    lines,
    warnings: lines
      .filter((line) => line.unavailableDate)
      .map((line) => ({ foodId: line.item.foodId, date: line.unavailableDate })),
    relistedFoodIds: listStoredLines(shoppedInput).map(({ item }) => item.foodId),
    cookShortages: listCookShortages(shoppedInput),
  };
}

function listCookShortages(input) {
  const recipes = input.recipes.map((recipe) => analyzeRecipe(recipe));
  const getRecipe = (recipeId) => recipes.find(({ id }) => id === recipeId);
  const profile = { ...DEFAULT_PROFILE, ...input.profile };
  const shortages = [];
  let { pantryItems } = input;
  let { slots } = input.plan;

  for (const slot of slots.filter(({ kind }) => kind === 'recipe').sort(compareSlots)) {
    const { date } = slot;
    const recipe = getRecipe(slot.recipeId);
    const now = toLocalInstant(date, profile.mealTimes[slot.meal]);
    const draft = createCookDraft({ recipe, slotId: slot.id }, { now, slots, recipes, pantryItems, profile });
    const reservations = listReservations(slots, getRecipe);
    const match = matchRecipe(
      recipe,
      createMatchContext({ pantryItems, today: date, profile, reservations }),
      draft.servings,
    );
    shortages.push(...match.shortages.map(({ ingredient }) => ({ foodId: ingredient.foodId, date })));
    pantryItems = applyDeductions(pantryItems, draft);
    slots = slots.filter((other) => other !== slot);
  }
  // The list assumes that salt, pepper and water do not run out.
  return shortages.filter(({ foodId }) => !isAssumedOnHand({ id: foodId }));
}

function applyDeductions(pantryItems, { deductions, date }) {
  const qtyByItemId = new Map(toStockUses(deductions).map(({ itemId, qty }) => [itemId, qty]));
  return pantryItems.flatMap((item) =>
    qtyByItemId.get(item.id) ? consumeBatch(item, qtyByItemId.get(item.id), { today: date, createId }) : [item],
  );
}
