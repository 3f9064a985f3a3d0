import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII } from '../../constants/theme';
import { useIsFavorite } from '../../hooks/useRecipes';
import { createStylesHook } from '../../hooks/useTheme';
import { Icon } from '../common/Icon';

/** A heart on the corner of its parent, when the recipe is a favorite. */
export function FavoriteMark({ recipeId }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFavorite = useIsFavorite(recipeId);
  if (!isFavorite) {
    return null;
  }

  return (
    <View role="img" aria-label={t('recipes.favorite')} style={styles.mark}>
      <Icon name="heart" size={14} color="dangerGraphic" />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  mark: {
    position: 'absolute',
    top: -5,
    left: -5,
    padding: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
}));
