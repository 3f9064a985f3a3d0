import { MEALS } from '@thyme-left/domain/recipes';
import { useTranslation } from 'react-i18next';
import { EMOJI_BY_MEAL } from '../../constants/meals';
import { toggleValue } from '../../utils/toggleValue';
import { ChipGroup } from '../common/ChipGroup';

/** Chooses any number of MEALS. onChange receives the new selectedMeals. */
export function MealChips({ selectedMeals, onChange, chipStyle }) {
  const { t } = useTranslation();
  const options = MEALS.map((meal) => ({ value: meal, label: t(`foods.meals.${meal}`), emoji: EMOJI_BY_MEAL[meal] }));

  return (
    <ChipGroup
      options={options}
      selectedValues={selectedMeals}
      onToggle={(meal) => onChange(toggleValue(selectedMeals, meal))}
      chipStyle={chipStyle}
    />
  );
}
