import { getRecipePictures } from '@thyme-left/domain/recipes';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { getArtworkTint } from '../../utils/artworkTint';
import { Picture } from '../common/Picture';
import { RecipePhoto } from './RecipePhoto';

/** The photo of recipe, or its dish with its main ingredient, on a square tile. */
export function RecipeThumbnail({ recipe, size = 48, style }) {
  const { colors } = useTheme();
  const { dish, ingredients } = getRecipePictures(recipe);
  const tileStyle = { width: size, height: size, backgroundColor: getArtworkTint(colors, recipe.id) };
  const overlapStyle = { marginLeft: -size * 0.24, marginTop: size * 0.46 };

  return (
    <View style={[styles.tile, tileStyle, style]}>
      <Picture emoji={dish} size={size * 0.68} />
      {ingredients.length > 0 && <Picture emoji={ingredients[0]} size={size * 0.4} style={overlapStyle} />}
      <RecipePhoto recipe={recipe} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.tile,
  },
});
