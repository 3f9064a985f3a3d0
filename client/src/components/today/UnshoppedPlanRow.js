import { useNavigation } from '@react-navigation/native';
import { getWeekStart } from '@thyme-left/domain/dates';
import { isPendingSlot } from '@thyme-left/domain/planner';
import { MAIN_LIST_ID } from '@thyme-left/domain/shopping';
import { useTranslation } from 'react-i18next';
import { useGroceryRun, useRemainingCount } from '../../hooks/useShoppingLists';
import { useProfile, useStoreValue, useToday } from '../../hooks/useStoreValue';
import { openTab } from '../../navigation/openTab';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

/** With meals planned and no stock, links to the shopping list, or to the plan while that list is empty. */
export function UnshoppedPlanRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const weekStartsOn = useProfile((profile) => profile.weekStartsOn);
  const groceryRun = useGroceryRun();
  const remainingCount = useRemainingCount(MAIN_LIST_ID);
  const mealDates = useStoreValue('planner', (state) => state.planSlots)
    .filter((slot) => slot.recipeId && isPendingSlot(slot, today))
    .map((slot) => slot.date)
    .sort();

  function openNextStep() {
    if (remainingCount > 0) {
      navigation.navigate('Shopping');
    } else {
      openTab(navigation, 'Planner', { weekStart: getWeekStart(mealDates[0], weekStartsOn) });
    }
  }

  if (mealDates.length === 0 || groceryRun) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        emoji="🛒"
        title={t('today.unshoppedPlan.title', { count: mealDates.length })}
        subtitle={t('today.unshoppedPlan.message', { count: remainingCount })}
        onPress={openNextStep}
      />
    </RowGroup>
  );
}
