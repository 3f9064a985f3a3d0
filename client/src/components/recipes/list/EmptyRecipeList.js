import { useNavigation } from '@react-navigation/native';
import { countActiveFilters } from '@thyme-left/domain/recipes';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { NoRecipeResults } from '../NoRecipeResults';
import { AddRecipeButtons } from './AddRecipeButtons';

const NEXT_TAB_BY_TAB = { mine: 'builtin', builtin: 'online' };

/** Explains why no recipe meets criteria. */
export function EmptyRecipeList({ criteria, onChange, onClear }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nextTab = NEXT_TAB_BY_TAB[criteria.tab];

  if (criteria.query.trim() !== '' || countActiveFilters(criteria.filters) > 0) {
    return (
      <NoRecipeResults onShowAll={onClear}>
        <Button
          variant="text"
          label={t(`recipes.empty.search.${nextTab}`)}
          onPress={() => onChange({ tab: nextTab })}
        />
      </NoRecipeResults>
    );
  }
  if (criteria.isFavoritesOnly) {
    return (
      <EmptyState
        emoji="💚"
        sideEmojis={['🍝', '🥗', '🌮', '🥞']}
        title={t('recipes.empty.favorites.title')}
        message={t('recipes.empty.favorites.message')}
        actionLabel={t('recipes.empty.showAll')}
        onAction={onClear}
      />
    );
  }
  if (criteria.tab === 'mine') {
    return (
      <EmptyState
        emoji="📖"
        sideEmojis={['🍅', '🥧', '🌿', '🥄']}
        title={t('recipes.empty.mine.title')}
        message={t('recipes.empty.mine.message')}
      >
        <AddRecipeButtons style={styles.buttons} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      emoji="🍽️"
      sideEmojis={['🥦', '🥜']}
      title={t('recipes.empty.excluded.title')}
      message={t('recipes.empty.excluded.message')}
      actionLabel={t('recipes.empty.excluded.action')}
      onAction={() => navigation.navigate('DietSettings')}
    />
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: SPACE.sm },
});
