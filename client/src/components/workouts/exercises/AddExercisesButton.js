import { MAX_EXERCISE_COUNT } from '@thyme-left/domain/workouts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../common/Button';
import { ExercisePickerSheet } from './ExercisePickerSheet';

/** Calls onAdd(exerciseIds) with the exercises that the user adds to currentItems. */
export function AddExercisesButton({ currentItems, variant, onAdd }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('workouts.addExercises');

  return (
    <>
      <Button
        variant={variant}
        icon="add"
        label={label}
        disabled={currentItems.length >= MAX_EXERCISE_COUNT}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ExercisePickerSheet
          title={label}
          currentItems={currentItems}
          onSelect={onAdd}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
