import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '../../constants/theme';
import { useRunAction } from '../../hooks/useRunAction';
import { useStoreValue } from '../../hooks/useStoreValue';
import { createStylesHook } from '../../hooks/useTheme';
import { findRecipe } from '../../store/recipeSelectors';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/** A bookmark on the top right corner of its parent, which adds recipe to My Recipes or removes it. */
export function SaveRecipeButton({ recipe }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const runAction = useRunAction();
  const isSaved = useStoreValue('recipes', (state) => Boolean(findRecipe(state, recipe.id)?.isInMyRecipes));
  const textKey = isSaved ? 'online.search.remove' : 'online.search.save';

  function toggleSaved() {
    const toggleRecipe = ({ recipes }) => (isSaved ? recipes.deleteRecipe(recipe.id) : recipes.saveToMyRecipes(recipe));
    runAction(toggleRecipe, { message: t(`${textKey}.done`), canUndo: true });
  }

  return (
    <Touchable aria-label={t(`${textKey}.label`, { title: recipe.title })} onPress={toggleSaved} style={styles.button}>
      <View style={[styles.circle, isSaved && styles.savedCircle]}>
        <Icon name={isSaved ? 'bookmark' : 'bookmark-outline'} size={16} color={isSaved ? 'onPrimary' : 'text'} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
  },
  circle: {
    padding: 6,
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  savedCircle: { backgroundColor: colors.primary },
}));
