import { useNavigation } from '@react-navigation/native';
import { DIETARY_FILTERS } from '@thyme-left/domain/recipes';
import { groupBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useHasFeature } from '../../hooks/useAccount';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { FilterChipGroup } from './FilterChipGroup';

const FILTERS_BY_GROUP = groupBy(DIETARY_FILTERS, (filter) => filter.group);

/** The dietary filters of Plus, with the meaning of each selected one. */
export function DietaryFilterGroups({ selectedIds, onToggle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasDietaryFilters = useHasFeature('dietaryFilters');

  if (!hasDietaryFilters) {
    return (
      <Notice
        tone="success"
        icon="lock-closed"
        title={t('recipes.filters.locked.title', { count: DIETARY_FILTERS.length })}
        message={t('recipes.filters.locked.message')}
        actionLabel={t('recipes.filters.locked.action')}
        onAction={() => navigation.navigate('Paywall', { feature: 'dietaryFilters' })}
      />
    );
  }

  return Object.entries(FILTERS_BY_GROUP).map(([group, filters]) => (
    <FilterChipGroup
      key={group}
      title={t(`foods.dietGroups.${group}`)}
      options={filters.map(({ id }) => ({ value: id, label: t(`foods.diets.${id}.label`) }))}
      selectedValues={selectedIds}
      onToggle={onToggle}
    >
      {filters
        .filter(({ id }) => selectedIds.includes(id))
        .map(({ id }) => (
          <AppText key={id} variant="caption" color="secondaryText">
            {t(`foods.diets.${id}.meaning`)}
          </AppText>
        ))}
    </FilterChipGroup>
  ));
}
