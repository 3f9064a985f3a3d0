import { addCookToFeedback, createCookEvent, createLeftoverDraft, createServingLog } from '@thyme-left/domain/cooking';
import { logPlannedServing } from '../nutritionWrites';
import { addPantryBatches, consumePantryBatches } from '../pantryWrites';

/** Writes every effect of a cook. uses is [{ itemId, qty }], and leftovers is { servings, location? }. */
export async function saveCook(repositories, { draft, uses, leftovers }, { services }) {
  const { recipe, slot, cookedAt, date, meal } = draft;
  const pantryContext = createDatedContext(services, cookedAt);
  const usedItems = await repositories.pantryItems.listByIds(uses.map((use) => use.itemId));
  const feedback = await repositories.recipeFeedback.getById(recipe.id);

  await consumePantryBatches(repositories, uses, pantryContext);
  if (leftovers.servings > 0) {
    await addPantryBatches(repositories, [createLeftoverDraft(recipe, leftovers)], pantryContext);
  }
  await repositories.recipeFeedback.save({ id: recipe.id, ...addCookToFeedback(feedback, date) });
  await repositories.cookEvents.save(createCookEvent({ id: services.createId(), draft, usedItems }));
  return saveServing(
    repositories,
    createServingLog({ id: services.createId(), recipe, slot, meal, eatenAt: cookedAt }),
  );
}

/** Deducts uses and logs one serving. serving is { recipe, name?, slot, eatenAt }. */
export async function saveLeftoverMeal(repositories, { uses, ...serving }, { services }) {
  await consumePantryBatches(repositories, uses, createDatedContext(services, serving.eatenAt));
  return saveServing(repositories, createServingLog({ id: services.createId(), ...serving }));
}

/** Saves log, and confirms its slot if it has one. Resolves to { isExcluded }, as logPlannedServing does. */
async function saveServing(repositories, log) {
  if (log.slotId) {
    await repositories.planSlots.save({ id: log.slotId, status: 'cooked' });
    return logPlannedServing(repositories, log);
  }
  await repositories.foodLogs.save(log);
  return { isExcluded: false };
}

/** Makes the pantry date its events, opened packs and leftovers from instant, which is earlier for a past meal. */
function createDatedContext(services, instant) {
  return { services: { ...services, clock: { now: () => instant } } };
}
