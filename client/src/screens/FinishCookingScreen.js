import { createCookDraft } from '@thyme-left/domain/cooking';
import { FinishForm } from '../components/cooking/finish/FinishForm';
import { RecipeNotFound } from '../components/recipes/RecipeNotFound';
import { useCookCommands } from '../hooks/useCookCommands';
import { useCookSession } from '../hooks/useCookSessions';
import { useNow } from '../hooks/useNow';
import { usePantryItems } from '../hooks/usePantry';
import { useRecipe } from '../hooks/useRecipes';
import { useProfile, useStoreValue } from '../hooks/useStoreValue';

/** route.params.isSession is true when cooking mode opened this screen, and then both screens close together. */
export function FinishCookingScreen({ navigation, route }) {
  const { recipeId, servings, slotId, isSession = false } = route.params;
  const { markRecipeMade } = useCookCommands();
  const recipe = useRecipe(recipeId);
  const session = useCookSession(recipeId);
  const draftInput = {
    now: useNow(),
    profile: useProfile(),
    pantryItems: usePantryItems(),
    slots: useStoreValue('planner', (state) => state.planSlots),
  };

  async function finishCook(adjustments) {
    if (await markRecipeMade({ recipe, servings, slotId, isSession, adjustments })) {
      navigation.pop(isSession ? 2 : 1);
    }
  }

  if (!recipe) {
    return <RecipeNotFound />;
  }
  const draft = createCookDraft({ recipe, servings, slotId, session: isSession ? session : null }, draftInput);
  return <FinishForm draft={draft} onSubmit={finishCook} />;
}
