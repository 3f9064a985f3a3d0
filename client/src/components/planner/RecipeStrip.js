import { compact, uniq } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { useRecipes } from '../../hooks/useRecipes';
import { RecipeThumbnail } from '../recipes/RecipeThumbnail';

const MAX_PICTURE_COUNT = 4;

/** A row of pictures that stands for slots, dinners first. */
export function RecipeStrip({ slots }) {
  const recipes = useRecipes();
  const orderedSlots = [...slots.filter((slot) => slot.meal === 'dinner'), ...slots];
  const recipeIds = uniq(compact(orderedSlots.map((slot) => slot.recipeId))).slice(0, MAX_PICTURE_COUNT);

  return (
    <View style={styles.strip}>
      {recipes
        .filter((recipe) => recipeIds.includes(recipe.id))
        .map((recipe) => (
          <RecipeThumbnail key={recipe.id} recipe={recipe} size={72} style={styles.picture} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 2 },
  picture: { flex: 1, height: 84, borderRadius: 0 },
});
