import { getCountField, getExerciseById } from '@thyme-left/domain/workouts';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../hooks/useStoreValue';

/** Returns the label of each form field of a set, by field name. */
export function useSetFieldLabels(exerciseId) {
  const { t } = useTranslation();
  const unit = useProfile((profile) => profile.weightUnit);
  const isAddedWeight = getExerciseById(exerciseId).kind === 'bodyweight';
  const countField = getCountField(exerciseId);

  return {
    weight: t(isAddedWeight ? 'workouts.fields.addedWeight' : 'workouts.fields.weight', { unit }),
    [countField]: t(`workouts.fields.${countField}`),
  };
}
