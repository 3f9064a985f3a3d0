import { createCookDraft, findUnmeasuredDeduction, isCookRecorded, toStockUses } from '@thyme-left/domain/cooking';
import { toCalendarDate } from '@thyme-left/domain/dates';
import { listRecipes } from '../../store/recipeSelectors';
import { storeRecipe } from '../recipeWrites';
import { saveCook } from './mealWrites';
import { readSession, removeSession } from './sessionWrites';

/**
 * Records a cook: { recipe, servings?, slotId?, isSession? }.
 * Resolves to { status, isExcluded?, hasDeductions?, leftoverServings? }.
 * adjustments, { uses, leftovers }, replaces the defaults. status is 'recorded', 'duplicate' (recorded earlier) or
 * 'needsAmounts' (nothing is deducted, because a unit cannot be converted and there are no adjustments).
 */
export async function recordCook(repositories, { isSession = false, adjustments, ...cook }, context) {
  const { recipe } = cook;
  const session = isSession ? await readSession(repositories, recipe.id) : null;
  if (isSession && !session) {
    return { status: 'duplicate' };
  }
  const request = { ...cook, session };
  const draft = createCookDraft(request, await readDraftInput(repositories, context));
  if (isCookRecorded(draft, request, await repositories.cookEvents.listBetween(draft.date, draft.date))) {
    await closeSession(repositories, draft);
    return { status: 'duplicate' };
  }
  await storeRecipe(repositories, recipe);
  if (!adjustments && findUnmeasuredDeduction(draft.deductions)) {
    return { status: 'needsAmounts' };
  }

  const { uses = toStockUses(draft.deductions), leftovers = { servings: draft.leftoverServings } } = adjustments ?? {};
  const { isExcluded } = await saveCook(repositories, { draft, uses, leftovers }, context);
  await closeSession(repositories, draft);
  return { status: 'recorded', isExcluded, hasDeductions: uses.length > 0, leftoverServings: leftovers.servings };
}

async function readDraftInput({ pantryItems, planSlots }, { services, stores }) {
  return {
    now: services.clock.now(),
    profile: stores.profile.getState().profile,
    recipes: listRecipes(stores.recipes.getState()),
    pantryItems: await pantryItems.listAll(),
    slots: await planSlots.listFrom(stores.planner.getState().historyStart),
  };
}

/** Ends the session of the recipe, unless draft confirms a meal from a day before that session. */
async function closeSession(repositories, { recipe, date }) {
  const session = await readSession(repositories, recipe.id);
  if (session && toCalendarDate(session.activeAt) <= date) {
    await removeSession(repositories, recipe.id);
  }
}
