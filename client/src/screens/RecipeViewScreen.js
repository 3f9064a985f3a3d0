import { getCookedServings } from '@thyme-left/domain/planner';
import { analyzeRecipe } from '@thyme-left/domain/recipes';
import { RecipeNotFound } from '../components/recipes/RecipeNotFound';
import { RecipePage } from '../components/recipes/view/RecipePage';
import { useRecipe } from '../hooks/useRecipes';
import { useStoreValue } from '../hooks/useStoreValue';

export function RecipeViewScreen({ route }) {
  const { recipeId, recipe: unstoredRecipe, servings, slotId } = route.params;
  const recipe = useRecipe(recipeId) ?? (unstoredRecipe && analyzeRecipe(unstoredRecipe));
  const slots = useStoreValue('planner', (state) => state.planSlots);
  if (!recipe) {
    return <RecipeNotFound />;
  }

  // Cooking from the page of a leftovers slot, or of a meal that is already cooked, is a new cook.
  const slot = slots.find(({ id, kind, status }) => id === slotId && kind === 'recipe' && status !== 'cooked');
  const initialServings = slot ? getCookedServings(slot, slots, recipe) : (servings ?? recipe.servings);

  return (
    <RecipePage
      key={`${recipe.id}:${recipe.servings}`}
      recipe={recipe}
      initialServings={initialServings}
      slotId={slot?.id}
    />
  );
}
