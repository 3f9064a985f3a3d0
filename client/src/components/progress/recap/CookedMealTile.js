import { useNavigation } from '@react-navigation/native';
import { useFormat } from '../../../hooks/useFormat';
import { useLayout } from '../../../hooks/useLayout';
import { useRecipe } from '../../../hooks/useRecipes';
import { AppText } from '../../common/AppText';
import { Column } from '../../common/Column';
import { PictureTile } from '../../common/PictureTile';
import { Touchable } from '../../common/Touchable';
import { RecipeThumbnail } from '../../recipes/RecipeThumbnail';

const TILE_SIZE = 104;
const MAX_SCALE = 1.6;

/** Opens the recipe of cookEvent, unless that recipe has been deleted. */
export function CookedMealTile({ cookEvent }) {
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const recipe = useRecipe(cookEvent.recipeId);
  const size = TILE_SIZE * Math.min(useLayout().textScale, MAX_SCALE);
  const content = (
    <Column gap="xs" style={{ width: size }}>
      {recipe ? <RecipeThumbnail recipe={recipe} size={size} /> : <PictureTile emoji="🍽️" size={size} />}
      <AppText variant="micro" color="secondaryText" maxScale={MAX_SCALE}>
        {formatDate(cookEvent.date, 'weekdayLong')}
      </AppText>
      <AppText variant="badge" maxScale={MAX_SCALE} numberOfLines={4}>
        {cookEvent.title}
      </AppText>
    </Column>
  );
  if (!recipe) {
    return content;
  }

  return <Touchable onPress={() => navigation.navigate('RecipeView', { recipeId: recipe.id })}>{content}</Touchable>;
}
