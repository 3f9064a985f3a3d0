import { useNavigation } from '@react-navigation/native';
import { isExpired, listMealsNeedingItem } from '@thyme-left/domain/pantry';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useRecipes } from '../../../hooks/useRecipes';
import { useProfile, useStoreValue, useToday } from '../../../hooks/useStoreValue';
import { Badge } from '../../common/Badge';
import { RowGroup } from '../../common/RowGroup';
import { SectionHeader } from '../../common/SectionHeader';
import { RecipeRow } from '../../recipes/RecipeRow';

/** The coming meals of the plan that need the food of item. */
export function ItemPlannedMeals({ item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const today = useToday();
  const profile = useProfile();
  const recipes = useRecipes();
  const slots = useStoreValue('planner', (state) => state.planSlots);
  const meals = useMemo(
    () => listMealsNeedingItem(item, { slots, recipes, profile, today }),
    [item, slots, recipes, profile, today],
  );

  if (meals.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('pantry.item.plannedMeals')} />
      <RowGroup>
        {meals.map(({ slot, recipe }) => (
          <RecipeRow
            key={slot.id}
            recipe={recipe}
            subtitle={`${formatDate(slot.date, 'weekdayMonthDay')} · ${t(`foods.meals.${slot.meal}`)}`}
            detail={
              item.qty > 0 &&
              isExpired(item, slot.date) && <Badge tone="warning" label={t('pantry.item.afterExpiry')} />
            }
            onPress={() => navigation.navigate('RecipeView', { recipeId: recipe.id, slotId: slot.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
