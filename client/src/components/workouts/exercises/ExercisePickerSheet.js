import { MAX_EXERCISE_COUNT } from '@thyme-left/domain/workouts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toggleValue } from '../../../utils/toggleValue';
import { Button } from '../../common/Button';
import { CheckCircle } from '../../common/CheckCircle';
import { Sheet } from '../../common/Sheet';
import { ExerciseBrowser } from './ExerciseBrowser';
import { ExerciseRow } from './ExerciseRow';

/**
 * Chooses up to maxCount exercises that are not among currentItems, each of which has an exerciseId, and calls
 * onSelect(exerciseIds). When maxCount is 1, the first press chooses.
 */
export function ExercisePickerSheet({
  title,
  currentItems,
  maxCount = MAX_EXERCISE_COUNT - currentItems.length,
  onSelect,
  onClose,
}) {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState([]);
  const isSingleChoice = maxCount === 1;

  function submitSelection(exerciseIds) {
    onClose();
    onSelect(exerciseIds);
  }

  function renderExercise(exerciseId) {
    const isCurrent = currentItems.some((item) => item.exerciseId === exerciseId);
    const isChecked = isCurrent || selectedIds.includes(exerciseId);
    const changeSelection = isSingleChoice ? submitSelection : setSelectedIds;
    return (
      <ExerciseRow
        role="checkbox"
        aria-checked={isChecked}
        exerciseId={exerciseId}
        disabled={isCurrent || (!isChecked && selectedIds.length >= maxCount)}
        trailing={<CheckCircle isChecked={isChecked} />}
        onPress={() => changeSelection(toggleValue(selectedIds, exerciseId))}
      />
    );
  }

  const footer = selectedIds.length > 0 && (
    <Button
      grows
      label={t('workouts.library.add', { count: selectedIds.length })}
      onPress={() => submitSelection(selectedIds)}
    />
  );

  return (
    <Sheet isFlush isScrollable={false} title={title} footer={footer} onClose={onClose}>
      <ExerciseBrowser renderExercise={renderExercise} />
    </Sheet>
  );
}
