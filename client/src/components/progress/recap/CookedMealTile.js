import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { useRecipe } from '../../../hooks/useRecipes';
import { AppText } from '../../common/AppText';
import { Column } from '../../common/Column';
import { PictureTile } from '../../common/PictureTile';
import { Touchable } from '../../common/Touchable';
import { RecipeThumbnail } from '../../recipes/RecipeThumbnail';

const TILE_SIZE = 104;

/** Opens the recipe of cookEvent, unless that recipe has been deleted. */
export function CookedMealTile({ cookEvent }) {
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const recipe = useRecipe(cookEvent.recipeId);
  const content = (
    <Column gap="xs" style={styles.tile}>
      {recipe ? <RecipeThumbnail recipe={recipe} size={TILE_SIZE} /> : <PictureTile emoji="🍽️" size={TILE_SIZE} />}
      <AppText variant="micro" color="secondaryText" maxScale={1.4}>
        {formatDate(cookEvent.date, 'weekdayLong')}
      </AppText>
      <AppText variant="badge" maxScale={1.4} numberOfLines={4}>
        {cookEvent.title}
      </AppText>
    </Column>
  );
  if (!recipe) {
    return content;
  }

  return <Touchable onPress={() => navigation.navigate('RecipeView', { recipeId: recipe.id })}>{content}</Touchable>;
}

const styles = StyleSheet.create({
  tile: { width: TILE_SIZE },
});
