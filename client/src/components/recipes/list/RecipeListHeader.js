import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { Chip } from '../../common/Chip';
import { Column } from '../../common/Column';
import { HorizontalScroller } from '../../common/HorizontalScroller';
import { HiddenRecipesChip } from './HiddenRecipesChip';

export function RecipeListHeader({ criteria, onChange, children }) {
  const { t } = useTranslation();

  return (
    <Column gap="md" style={styles.header}>
      <HorizontalScroller>
        <Chip
          icon="leaf"
          label={t('recipes.orders.useItUp')}
          isSelected={criteria.order === 'useItUp'}
          onPress={() => onChange({ order: 'useItUp' })}
        />
        <Chip
          label={t('recipes.orders.match')}
          isSelected={criteria.order === 'match'}
          onPress={() => onChange({ order: 'match' })}
        />
        <Chip
          label={t('recipes.favorites')}
          isSelected={criteria.isFavoritesOnly}
          onPress={() => onChange({ isFavoritesOnly: !criteria.isFavoritesOnly })}
        />
        {criteria.tab === 'builtin' && <HiddenRecipesChip />}
      </HorizontalScroller>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACE.md },
});
