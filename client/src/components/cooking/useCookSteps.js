import { analyzeSteps } from '@thyme-left/domain/cooking';
import { clamp } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useOptimisticValue } from '../../hooks/useOptimisticValue';
import { useRunAction } from '../../hooks/useRunAction';
import { playSelectionHaptic } from '../../utils/haptics';

/** Returns { step, stepIndex, stepCount, moveStep(offset) }. A recipe without steps gets one with every ingredient. */
export function useCookSteps(recipe, session) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const steps = useMemo(() => {
    const ingredients = recipe.ingredients.map((ingredient) => ({
      ingredient,
      isPartial: false,
      sourceStepIndex: null,
    }));
    return recipe.steps.length > 0
      ? analyzeSteps(recipe)
      : [{ text: t('cooking.noSteps'), ingredients, durations: [] }];
  }, [recipe, t]);
  const [unclampedIndex, showDuringWrite] = useOptimisticValue(session.stepIndex);
  // An edit of the recipe can remove the stored step.
  const clampIndex = (index) => clamp(index, 0, steps.length - 1);
  const stepIndex = clampIndex(unclampedIndex);

  function moveStep(offset) {
    const nextIndex = clampIndex(stepIndex + offset);
    playSelectionHaptic();
    AccessibilityInfo.announceForAccessibility(steps[nextIndex].text);
    const writePromise = runAction((actions) => actions.cooking.updateCook(recipe.id, { stepIndex: nextIndex }));
    showDuringWrite(nextIndex, writePromise);
  }

  return { step: steps[stepIndex], stepIndex, stepCount: steps.length, moveStep };
}
