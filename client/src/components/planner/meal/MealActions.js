import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePlanEdits } from '../../../hooks/usePlanEdits';
import { useRunAction } from '../../../hooks/useRunAction';
import { playSelectionHaptic } from '../../../utils/haptics';
import { ActionTiles } from './ActionTiles';

/** The edits that cell allows. Those that need a further choice call onOpenSheet with the name of its sheet. */
export function MealActions({ cell, hasLeftoverOptions, onOpenSheet, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const { planEatingOut, clearMeal } = usePlanEdits();
  const { slot, recipe, isEditable } = cell;
  const hasRecipe = recipe !== null;

  function toggleLock() {
    playSelectionHaptic();
    runAction((actions) => actions.planner.setLocked(slot, !slot.isLocked));
  }

  function closeAndEdit(edit) {
    onClose();
    edit(cell);
  }

  function openRecipe() {
    const isCookPending = slot.kind === 'recipe' && slot.status === 'planned';
    navigation.navigate('RecipeView', { recipeId: recipe.id, slotId: isCookPending ? slot.id : undefined });
  }

  const actions = [
    { name: 'swap', icon: 'shuffle', isOffered: isEditable && hasRecipe },
    { name: 'move', icon: 'move', isOffered: isEditable },
    {
      name: slot.isLocked ? 'unlock' : 'lock',
      icon: slot.isLocked ? 'lock-closed' : 'lock-open-outline',
      isOffered: isEditable && hasRecipe,
      isActive: slot.isLocked,
      onPress: toggleLock,
    },
    { name: 'reschedule', icon: 'calendar-outline', isOffered: !isEditable && hasRecipe && slot.status !== 'cooked' },
    { name: 'leftovers', icon: 'return-down-forward', isOffered: hasLeftoverOptions },
    { name: 'recipe', icon: 'book-outline', isOffered: hasRecipe, onPress: openRecipe },
    { name: 'rotation', icon: 'repeat', isOffered: hasRecipe },
    {
      name: 'eatingOut',
      icon: 'restaurant-outline',
      isOffered: isEditable && slot.kind !== 'eating_out',
      onPress: () => closeAndEdit(planEatingOut),
    },
    { name: 'clear', icon: 'trash-outline', isOffered: isEditable, onPress: () => closeAndEdit(clearMeal) },
  ];

  return (
    <ActionTiles
      actions={actions
        .filter((action) => action.isOffered)
        .map((action) => ({
          label: t(`planner.meal.actions.${action.name}`),
          onPress: () => onOpenSheet(action.name),
          ...action,
        }))}
    />
  );
}
