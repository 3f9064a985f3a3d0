import { getMealAt, pickDailyIdea } from '@thyme-left/domain/suggestions';
import { useDeferredValue, useEffect, useMemo } from 'react';
import { usePlanInput } from '../../hooks/usePlanInput';
import { useLibraryRecipes } from '../../hooks/useRecipes';
import { useRuntime } from '../../hooks/useRuntime';

/** Returns today's idea, or null, and stores its recipe id so that the next pick on this date prefers it. */
export function useDailyIdea() {
  const { actions, services, stores } = useRuntime();
  // After a change, the rest of Today is drawn before the recipes are ranked again.
  const input = useDeferredValue(usePlanInput());
  const recipes = useDeferredValue(useLibraryRecipes());
  // The stored id is read without a subscription, because storing a pick must not rank the recipes again.
  const idea = useMemo(() => {
    const previousId = stores.device.getState().dailyIdea?.[input.today];
    return pickDailyIdea(recipes, input, { previousId, currentMeal: getMealAt(services.clock.now()) });
  }, [recipes, input, services, stores]);
  const recipeId = idea?.recipe.id;

  useEffect(() => {
    if (recipeId) {
      actions.cooking.saveDailyIdea(input.today, recipeId).catch(actions.privacy.recordError);
    }
  }, [actions, input.today, recipeId]);

  return idea;
}
