import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { playSuccessHaptic } from '../utils/haptics';
import { useRunAction } from './useRunAction';
import { useToast } from './useToast';

/** Returns the cooking commands, with their toasts and navigation. Each resolves to false on failure. */
export function useCookCommands() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const showToast = useToast();

  /** finishParams opens the finish screen when the user has to enter an amount first. */
  function presentOutcome({ result, undo }, finishParams) {
    if (result.status === 'needsAmounts') {
      navigation.navigate('FinishCooking', finishParams);
    } else if (result.status === 'duplicate') {
      showToast({ message: t('cooking.toasts.duplicate') });
    } else {
      playSuccessHaptic();
      showToast({ message: describeRecordedMeal(result, t), undo });
    }
  }

  /** cook is { recipe, servings?, slotId?, meal? }. */
  function startCooking(cook) {
    return runAction(async (actions) => {
      await actions.cooking.startCook(cook);
      navigation.navigate('Cooking', { recipeId: cook.recipe.id });
    });
  }

  function stopCooking(recipeId) {
    return runAction((actions) => actions.cooking.cancelCook(recipeId), {
      message: t('cooking.toasts.stopped'),
      canUndo: true,
    });
  }

  /** cook is the parameter of actions.cooking.finishCook. */
  function markRecipeMade(cook) {
    const finishParams = { recipeId: cook.recipe.id, servings: cook.servings, slotId: cook.slotId };
    return runAction(async (actions) => presentOutcome(await actions.cooking.finishCook(cook), finishParams));
  }

  function markSlotMade(slot) {
    const finishParams = { recipeId: slot.recipeId, slotId: slot.id };
    return runAction(async (actions) => presentOutcome(await actions.cooking.confirmSlot(slot.id), finishParams));
  }

  function eatLeftovers(item, qty) {
    return runAction(async (actions) => presentOutcome(await actions.cooking.eatLeftovers(item.id, qty)));
  }

  return { startCooking, stopCooking, markRecipeMade, markSlotMade, eatLeftovers };
}

function describeRecordedMeal({ isExcluded, hasDeductions, leftoverServings }, t) {
  if (isExcluded) {
    return t('cooking.toasts.excluded');
  }
  if (leftoverServings > 0) {
    return t('cooking.toasts.leftovers', { count: leftoverServings });
  }
  return t(hasDeductions ? 'cooking.toasts.deducted' : 'cooking.toasts.recorded');
}
