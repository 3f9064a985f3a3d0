import { saveDeviceValue } from '../deviceValues';

export function createSuggestionActions({ database, stores }) {
  function skipRecipe(recipeId) {
    return database.runTransaction(async ({ recipeFeedback }) => {
      const skipCount = (await recipeFeedback.getById(recipeId))?.skipped ?? 0;
      await recipeFeedback.save({ id: recipeId, skipped: skipCount + 1, lastSkippedOn: stores.clock.getState().today });
    });
  }

  /** Stores the daily idea as { [date]: recipeId }, so that it stays the same after a restart. */
  function saveDailyIdea(date, recipeId) {
    return database.runTransaction((repositories) => saveDeviceValue(repositories, 'dailyIdea', { [date]: recipeId }));
  }

  return { skipRecipe, saveDailyIdea };
}
