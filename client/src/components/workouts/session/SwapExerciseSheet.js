import { useTranslation } from 'react-i18next';
import { useActiveWorkout } from '../../../hooks/useActiveWorkout';
import { useRunAction } from '../../../hooks/useRunAction';
import { ExercisePickerSheet } from '../exercises/ExercisePickerSheet';

export function SwapExerciseSheet({ exerciseId, onClose }) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const { entries } = useActiveWorkout();

  return (
    <ExercisePickerSheet
      title={t('workouts.session.swap')}
      currentItems={entries}
      maxCount={1}
      onSelect={([replacementId]) => runAction(({ workouts }) => workouts.replaceExercise(exerciseId, replacementId))}
      onClose={onClose}
    />
  );
}
