import { getRecipePictures } from '@thyme-left/domain/recipes';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { getArtworkTint } from '../../utils/artworkTint';
import { ArtworkScene } from '../common/ArtworkScene';
import { RecipePhoto } from './RecipePhoto';

/** The photo of recipe, or its dish among its main ingredients. topInset extends the background above the scene. */
export const RecipeArtwork = memo(function RecipeArtwork({ recipe, height, topInset = 0 }) {
  const { colors } = useTheme();
  const { dish, ingredients } = getRecipePictures(recipe);

  return (
    <View style={[styles.frame, { paddingTop: topInset, backgroundColor: getArtworkTint(colors, recipe.id) }]}>
      <ArtworkScene emoji={dish} sideEmojis={ingredients} height={height} tintKey={recipe.id} style={styles.scene} />
      <RecipePhoto recipe={recipe} />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  scene: { overflow: 'visible' },
});
