import { CUISINES, HIGH_PROTEIN_GRAMS, MEALS, NO_RECIPE_FILTERS, countActiveFilters } from '@thyme-left/domain/recipes';
import { useTranslation } from 'react-i18next';
import { EMOJI_BY_MEAL } from '../../constants/meals';
import { toggleValue } from '../../utils/toggleValue';
import { Button } from '../common/Button';
import { Column } from '../common/Column';
import { Sheet } from '../common/Sheet';
import { DietaryFilterGroups } from './DietaryFilterGroups';
import { FilterChipGroup } from './FilterChipGroup';

const LIMITS_BY_FILTER = {
  maxMinutes: [15, 30, 45, 60],
  maxCalories: [400, 500, 700],
  minProtein: [15, HIGH_PROTEIN_GRAMS, 40],
};

/** Applies each change at once. resultCount is omitted when it is not known. */
export function RecipeFilterSheet({ filters, resultCount, onChange, onClose }) {
  const { t } = useTranslation();
  const toggleOption = (name, value) => onChange({ ...filters, [name]: toggleValue(filters[name], value) });
  const toggleLimit = (name, limit) => onChange({ ...filters, [name]: filters[name] === limit ? null : limit });
  const submitKey = resultCount === undefined ? 'recipes.filters.show' : 'recipes.filters.showCount';

  const footer = (
    <>
      <Button
        grows
        variant="secondary"
        label={t('recipes.filters.clear')}
        disabled={countActiveFilters(filters) === 0}
        onPress={() => onChange(NO_RECIPE_FILTERS)}
      />
      <Button grows label={t(submitKey, { count: resultCount })} onPress={onClose} />
    </>
  );

  return (
    <Sheet title={t('recipes.filters.title')} footer={footer} onClose={onClose}>
      <Column gap="lg">
        <FilterChipGroup
          title={t('recipes.filters.meals')}
          options={MEALS.map((meal) => ({ value: meal, label: t(`foods.meals.${meal}`), emoji: EMOJI_BY_MEAL[meal] }))}
          selectedValues={filters.meals}
          onToggle={(meal) => toggleOption('meals', meal)}
        />
        {Object.entries(LIMITS_BY_FILTER).map(([name, limits]) => (
          <FilterChipGroup
            key={name}
            title={t(`recipes.filters.${name}.title`)}
            options={limits.map((limit) => ({ value: limit, label: t(`recipes.filters.${name}.option`, { limit }) }))}
            selectedValues={[filters[name]]}
            onToggle={(limit) => toggleLimit(name, limit)}
          />
        ))}
        <FilterChipGroup
          title={t('recipes.filters.cuisines')}
          options={CUISINES.map((cuisine) => ({ value: cuisine, label: t(`foods.cuisines.${cuisine}`) }))}
          selectedValues={filters.cuisines}
          onToggle={(cuisine) => toggleOption('cuisines', cuisine)}
        />
        <DietaryFilterGroups selectedIds={filters.diets} onToggle={(diet) => toggleOption('diets', diet)} />
      </Column>
    </Sheet>
  );
}
