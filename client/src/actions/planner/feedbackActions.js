import { saveDeviceValue } from '../deviceValues';

export function createFeedbackActions({ database, stores }) {
  async function removeFeedback({ planSlots }, recipeId) {
    const slots = (await planSlots.listWithFeedback()).filter((slot) => slot.recipeId === recipeId);
    await planSlots.saveAll(slots.map(({ id }) => ({ id, feedback: 'none' })));
  }

  /** Only the latest opinion of a recipe is kept, so at most one slot a recipe has feedback. */
  function setFeedback({ id, recipeId }, feedback) {
    return database.runTransaction(async (repositories) => {
      await removeFeedback(repositories, recipeId);
      await repositories.planSlots.save({ id, feedback });
    });
  }

  function clearFeedback(recipeId) {
    return database.runTransaction((repositories) => removeFeedback(repositories, recipeId));
  }

  function saveDismissal(id, date) {
    return database.runTransaction((repositories) => saveDeviceValue(repositories, id, date));
  }

  return {
    setFeedback,
    clearFeedback,
    dismissRatingPrompt: (weekStart) => saveDismissal('dismissedRatingWeekStart', weekStart),
    dismissMealReview: () => saveDismissal('mealReviewDismissedOn', stores.clock.getState().today),
  };
}
