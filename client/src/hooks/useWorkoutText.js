import { formatCountdown } from '@thyme-left/domain/cooking';
import { SECONDS_PER_MINUTE } from '@thyme-left/domain/dates';
import {
  WEIGHT_PRECISION,
  calculateVolume,
  fromKilograms,
  getCountField,
  getDisplayWeight,
  getExerciseById,
} from '@thyme-left/domain/workouts';
import { useTranslation } from 'react-i18next';
import { useFormat } from './useFormat';
import { useProfile } from './useStoreValue';

/** Returns the profile's weightUnit and the functions that describe sets and workouts in it. */
export function useWorkoutText() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const weightUnit = useProfile((profile) => profile.weightUnit);

  function formatWeight(weight, maximumFractionDigits) {
    return t('workouts.format.weight', { weight: formatNumber(weight, maximumFractionDigits), unit: weightUnit });
  }

  function formatSeconds(seconds) {
    return seconds < SECONDS_PER_MINUTE ? t('workouts.format.seconds', { seconds }) : formatCountdown(seconds);
  }

  /** Returns "135 lb × 8", "12 reps", "+25 lb × 6", "45 s" or "50 lb × 40 s". */
  function formatSet(set, exerciseId = set.exerciseId) {
    const isTimed = set.seconds !== null;
    if (set.weight === 0) {
      return isTimed ? formatSeconds(set.seconds) : t('workouts.format.reps', { count: set.reps });
    }
    const isAddedWeight = getExerciseById(exerciseId).kind === 'bodyweight';
    return t(isAddedWeight ? 'workouts.format.addedWeightSet' : 'workouts.format.set', {
      weight: formatWeight(getDisplayWeight(set, weightUnit), WEIGHT_PRECISION),
      amount: isTimed ? formatSeconds(set.seconds) : set.reps,
    });
  }

  function formatTarget({ exerciseId, setCount, targetCount }) {
    const amount = getCountField(exerciseId) === 'seconds' ? formatSeconds(targetCount) : targetCount;
    return t('workouts.format.target', { count: setCount, amount });
  }

  return {
    weightUnit,
    formatSeconds,
    formatSet,
    formatTarget,
    formatSets: (sets, exerciseId) => sets.map((set) => formatSet(set, exerciseId)).join(', '),
    formatVolume: (sets) => formatWeight(fromKilograms(calculateVolume(sets), weightUnit)),
    formatDuration: (seconds) => t('workouts.format.minutes', { minutes: Math.ceil(seconds / SECONDS_PER_MINUTE) }),
  };
}
