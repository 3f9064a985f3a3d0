import { createCookDraft } from '@thyme-left/domain/cooking';
import { useState } from 'react';
import { FinishForm } from '../components/cooking/finish/FinishForm';
import { RecipeNotFound } from '../components/recipes/RecipeNotFound';
import { useCookCommands } from '../hooks/useCookCommands';
import { useCookSession } from '../hooks/useCookSessions';
import { usePantryItems } from '../hooks/usePantry';
import { useRecipe, useRecipes } from '../hooks/useRecipes';
import { useServices } from '../hooks/useRuntime';
import { useProfile, useStoreValue } from '../hooks/useStoreValue';

/** route.params.isSession is true when cooking mode opened this screen, and then both screens close together. */
export function FinishCookingScreen({ navigation, route }) {
  const { servings, slotId, isSession } = route.params;
  const { markRecipeMade } = useCookCommands();
  const draft = useInitialDraft(route.params);

  async function finishCook(adjustments) {
    if (await markRecipeMade({ recipe: draft.recipe, servings, slotId, isSession, adjustments })) {
      navigation.pop(isSession ? 2 : 1);
    }
  }

  return draft ? <FinishForm draft={draft} onSubmit={finishCook} /> : <RecipeNotFound />;
}

/** The draft is created once, so that no row changes while the user adjusts it or while the screen closes. */
function useInitialDraft({ recipeId, servings, slotId, isSession }) {
  const recipe = useRecipe(recipeId);
  const session = useCookSession(recipeId);
  const input = {
    now: useServices().clock.now(),
    profile: useProfile(),
    recipes: useRecipes(),
    pantryItems: usePantryItems(),
    slots: useStoreValue('planner', (state) => state.planSlots),
  };
  const [draft] = useState(
    () => recipe && createCookDraft({ recipe, servings, slotId, session: isSession ? session : null }, input),
  );
  return draft;
}
