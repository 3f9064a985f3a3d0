import { inflectFoodName } from '@thyme-left/domain/foods';
import { upperFirst } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useRunAction } from '../../hooks/useRunAction';
import { useTimers } from '../../hooks/useTimers';
import { playSelectionHaptic } from '../../utils/haptics';

/**
 * Returns the timers as one step shows them: allTimers, stepTimer (the latest one started from step), otherTimers,
 * idleDurations (those of step that have no timer) and startTimer({ seconds, startIndex?, subject? }).
 */
export function useStepTimers({ recipeId, step, stepIndex }) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const timers = useTimers('cooking');
  const stepTimers = timers.filter((timer) => timer.recipeId === recipeId && timer.stepIndex === stepIndex);
  const stepTimer = stepTimers.at(-1);

  function getTimerLabel({ subject }) {
    return subject
      ? upperFirst(inflectFoodName(subject, { isPluralCount: subject.amount > 1 }))
      : t('cooking.step', { number: stepIndex + 1 });
  }

  function startTimer(duration) {
    const { seconds: durationSeconds, startIndex: textIndex = null } = duration;
    const fields = { kind: 'cooking', label: getTimerLabel(duration), durationSeconds, recipeId, stepIndex, textIndex };
    playSelectionHaptic();
    return runAction((actions) => actions.timers.startTimer(fields));
  }

  return {
    allTimers: timers,
    stepTimer,
    otherTimers: timers.filter((timer) => timer !== stepTimer),
    idleDurations: step.durations.filter(
      ({ startIndex }) => !stepTimers.some(({ textIndex }) => textIndex === startIndex),
    ),
    getTimerLabel,
    startTimer,
  };
}
