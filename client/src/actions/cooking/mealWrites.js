import { addCookToFeedback, createCookEvent, createLeftoverDraft, createServingLog } from '@thyme-left/domain/cooking';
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
  await saveServing(repositories, createServingLog({ id: services.createId(), recipe, slot, meal, eatenAt: cookedAt }));
}

/** Deducts uses and logs one serving. serving is { recipe, name?, slot, eatenAt }. */
export async function saveLeftoverMeal(repositories, { uses, ...serving }, { services }) {
  await consumePantryBatches(repositories, uses, createDatedContext(services, serving.eatenAt));
  await saveServing(repositories, createServingLog({ id: services.createId(), ...serving }));
}

/** Confirms the slot of log, if it has one. A slot that has a log of the same recipe already gets no second one. */
async function saveServing({ foodLogs, planSlots }, log) {
  if (log.slotId) {
    await planSlots.save({ id: log.slotId, status: 'cooked' });
    const dayLogs = await foodLogs.listBetween(log.date, log.date);
    if (dayLogs.some(({ slotId, recipeId }) => slotId === log.slotId && recipeId === log.recipeId)) {
      return;
    }
  }
  await foodLogs.save(log);
}

/** Makes the pantry date its events, opened packs and leftovers from instant, which is earlier for a past meal. */
function createDatedContext(services, instant) {
  return { services: { ...services, clock: { now: () => instant } } };
}
