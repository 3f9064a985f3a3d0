import { isNil, omitBy } from 'es-toolkit';
import { storeRecipe } from '../recipeWrites';
import { readSession, removeSession, saveSession } from './sessionWrites';

/** Each recipe has at most one session, and several recipes can be cooked at once. */
export function createSessionActions({ database, services }) {
  const markSessionActive = (session) => ({ ...session, activeAt: services.clock.now().toISOString() });

  /** A session that recipe already has keeps its step, its timers and the fields that are not passed. */
  function startCook({ recipe, ...fields }) {
    return database.runTransaction(async (repositories) => {
      const newSession = { recipeId: recipe.id, servings: recipe.servings, slotId: null, meal: null, stepIndex: 0 };
      const session = (await readSession(repositories, recipe.id)) ?? newSession;
      await storeRecipe(repositories, recipe);
      await saveSession(repositories, markSessionActive({ ...session, ...omitBy(fields, isNil) }));
    });
  }

  /** fields has stepIndex or servings. */
  function updateCook(recipeId, fields) {
    return database.runTransaction(async (repositories) => {
      const session = await readSession(repositories, recipeId);
      if (session) {
        await saveSession(repositories, markSessionActive({ ...session, ...fields }));
      }
    });
  }

  function cancelCook(recipeId) {
    return database.runTransaction((repositories) => removeSession(repositories, recipeId));
  }

  return { startCook, updateCook, cancelCook };
}
