import { useNavigation } from '@react-navigation/native';
import { isExpired, listMealsNeedingItem } from '@thyme-left/domain/pantry';
import { compact } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useRecipes } from '../../../hooks/useRecipes';
import { useProfile, useStoreValue, useToday } from '../../../hooks/useStoreValue';
import { Icon } from '../../common/Icon';
import { RowGroup } from '../../common/RowGroup';
import { SectionHeading } from '../../common/SectionHeading';
import { RecipeRow } from '../../recipes/RecipeRow';

const COLLAPSED_COUNT = 3;

/** The coming meals of the plan that need the food of item. It flags a meal that none of batches lasts until. */
export function ItemPlannedMeals({ item, batches }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const today = useToday();
  const profile = useProfile();
  const recipes = useRecipes();
  const slots = useStoreValue('planner', (state) => state.planSlots);
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_COUNT);
  const meals = useMemo(
    () => listMealsNeedingItem(item, { slots, recipes, profile, today }),
    [item, slots, recipes, profile, today],
  );

  function renderMeal({ slot, recipe }) {
    const isAfterExpiry = item.qty > 0 && batches.every((batch) => batch.qty === 0 || isExpired(batch, slot.date));
    const facts = [
      formatDate(slot.date, 'weekdayMonthDay'),
      t(`foods.meals.${slot.meal}`),
      isAfterExpiry && t('pantry.item.afterExpiry'),
    ];
    return (
      <RecipeRow
        key={slot.id}
        recipe={recipe}
        subtitle={compact(facts).join(' · ')}
        trailing={isAfterExpiry ? <Icon name="warning" color="warning" /> : undefined}
        onPress={() => navigation.navigate('RecipeView', { recipeId: recipe.id, slotId: slot.id })}
      />
    );
  }

  if (meals.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading
        title={t('pantry.item.plannedMeals')}
        actionLabel={meals.length > visibleCount && t('pantry.seeAll', { count: meals.length })}
        onAction={() => setVisibleCount(Infinity)}
      />
      <RowGroup>{meals.slice(0, visibleCount).map(renderMeal)}</RowGroup>
    </>
  );
}
