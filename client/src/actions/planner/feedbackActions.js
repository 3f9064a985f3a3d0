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

  function saveDeviceValue(id, value) {
    return database.runTransaction((repositories) => repositories.deviceState.save({ id, value }));
  }

  return {
    setFeedback,
    clearFeedback,
    dismissRatingPrompt: (weekStart) => saveDeviceValue('dismissedRatingWeekStart', weekStart),
    dismissMealReview: () => saveDeviceValue('mealReviewDismissedOn', stores.clock.getState().today),
  };
}
