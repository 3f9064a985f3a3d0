import { addPantryBatches } from '@thyme-left/client/src/actions/pantryWrites';
import { findRecipe } from '@thyme-left/client/src/store/recipeSelectors';
import { addCookToFeedback, createCookEvent, createLeftoverDraft, createServingLog } from '@thyme-left/domain/cooking';
import { toLocalInstant } from '@thyme-left/domain/dates';
import { compareSlots, isSuitableForLeftovers } from '@thyme-left/domain/planner';

const RESCUED_COUNTS = [0, 1, 0, 2, 0];

/** Records each cooked slot of the sample plan, and keeps leftovers of the latest one that keeps well. */
export function seedCooking(runtime) {
  const { mealTimes } = runtime.stores.profile.getState().profile;

  function createDraft(slot) {
    const recipe = findRecipe(runtime.stores.recipes.getState(), slot.recipeId);
    return { ...slot, slot, recipe, cookedAt: toLocalInstant(slot.date, mealTimes[slot.meal]) };
  }

  return runtime.database.runTransaction(async (repositories) => {
    const cookedSlots = (await repositories.planSlots.listAll()).filter((slot) => slot.status === 'cooked');
    const drafts = cookedSlots.sort(compareSlots).map(createDraft);
    const { recipe, date } = drafts.findLast((draft) => isSuitableForLeftovers(draft.recipe));

    await repositories.cookEvents.saveAll(drafts.map(createSampleEvent));
    await repositories.foodLogs.saveAll(
      drafts.map((draft) => createServingLog({ ...draft, id: `sample_log_${draft.id}` })),
    );
    await repositories.recipeFeedback.saveAll(listFeedback(drafts));
    await addPantryBatches(
      repositories,
      [{ ...createLeftoverDraft(recipe, { servings: 2 }), purchasedOn: date }],
      runtime,
    );
  });
}

function createSampleEvent(draft, index) {
  const event = createCookEvent({ id: `sample_cook_${draft.id}`, draft, usedItems: [] });
  return { ...event, rescuedCount: RESCUED_COUNTS[index % RESCUED_COUNTS.length] };
}

function listFeedback(drafts) {
  const feedbackById = new Map();
  for (const { recipe, date } of drafts) {
    feedbackById.set(recipe.id, { id: recipe.id, ...addCookToFeedback(feedbackById.get(recipe.id), date) });
  }
  return [...feedbackById.values()];
}
