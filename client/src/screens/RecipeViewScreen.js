import { getCookedServings } from '@thyme-left/domain/planner';
import { analyzeRecipe } from '@thyme-left/domain/recipes';
import { RecipeNotFound } from '../components/recipes/RecipeNotFound';
import { RecipePage } from '../components/recipes/view/RecipePage';
import { useCookSession } from '../hooks/useCookSessions';
import { useRecipe } from '../hooks/useRecipes';
import { useStoreValue } from '../hooks/useStoreValue';

export function RecipeViewScreen({ route }) {
  const { recipeId, recipe: unstoredRecipe, servings, slotId } = route.params;
  const recipe = useRecipe(recipeId) ?? (unstoredRecipe && analyzeRecipe(unstoredRecipe));
  const slots = useStoreValue('planner', (state) => state.planSlots);
  const session = useCookSession(recipeId);
  if (!recipe) {
    return <RecipeNotFound />;
  }

  // Cooking from the page of a leftovers slot, or of a meal that is already cooked, is a new cook.
  const slot = slots.find(({ id, kind, status }) => id === slotId && kind === 'recipe' && status !== 'cooked');
  const requestedServings = slot ? getCookedServings(slot, slots, recipe) : (servings ?? recipe.servings);

  return (
    <RecipePage
      key={`${recipe.id}:${recipe.servings}:${session?.servings}`}
      recipe={recipe}
      initialServings={session?.servings ?? requestedServings}
      slotId={slot?.id}
    />
  );
}
