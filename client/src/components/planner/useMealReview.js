import { listUnconfirmedSlots } from '@thyme-left/domain/planner';
import { useState } from 'react';
import { useRunAction } from '../../hooks/useRunAction';
import { useRuntime } from '../../hooks/useRuntime';
import { findRecipe } from '../../store/recipeSelectors';
import { MealReviewSheet } from './feedback/MealReviewSheet';

/**
 * Returns runAfterReview(callback) and the element reviewSheet, which the caller renders. callback runs at once
 * unless past meals are unconfirmed. A review that was skipped is not shown again on the same day.
 */
export function useMealReview() {
  const { stores } = useRuntime();
  const runAction = useRunAction();
  const [review, setReview] = useState(null);

  function runAfterReview(callback) {
    const { today } = stores.clock.getState();
    const slotIds = listUnconfirmedSlots(stores.planner.getState().planSlots, today)
      .filter((slot) => findRecipe(stores.recipes.getState(), slot.recipeId))
      .map((slot) => slot.id);
    if (slotIds.length === 0 || stores.device.getState().mealReviewDismissedOn === today) {
      return callback();
    }
    return setReview({ slotIds, callback });
  }

  async function finishReview() {
    await runAction((actions) => actions.planner.dismissMealReview());
    setReview(null);
    review.callback();
  }

  const reviewSheet = review && (
    <MealReviewSheet slotIds={review.slotIds} onContinue={finishReview} onClose={() => setReview(null)} />
  );
  return { runAfterReview, reviewSheet };
}
