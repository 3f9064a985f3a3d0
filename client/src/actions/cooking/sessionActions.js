import { storeRecipe } from '../recipeWrites';
import { readSession, removeSession, saveSession } from './sessionWrites';

/** Each recipe has at most one session, and several recipes can be cooked at once. */
export function createSessionActions({ database, services }) {
  const markActive = (session) => ({ ...session, activeAt: services.clock.now().toISOString() });

  /** A session that recipe already has keeps its step and its timers. */
  function startCook({ recipe, servings = recipe.servings, slotId = null, meal = null }) {
    return database.runTransaction(async (repositories) => {
      const stepIndex = (await readSession(repositories, recipe.id))?.stepIndex ?? 0;
      await storeRecipe(repositories, recipe);
      await saveSession(repositories, markActive({ recipeId: recipe.id, servings, slotId, meal, stepIndex }));
    });
  }

  /** fields has stepIndex or servings. */
  function updateCook(recipeId, fields) {
    return database.runTransaction(async (repositories) => {
      const session = await readSession(repositories, recipeId);
      if (session) {
        await saveSession(repositories, markActive({ ...session, ...fields }));
      }
    });
  }

  function cancelCook(recipeId) {
    return database.runTransaction((repositories) => removeSession(repositories, recipeId));
  }

  return { startCook, updateCook, cancelCook };
}
