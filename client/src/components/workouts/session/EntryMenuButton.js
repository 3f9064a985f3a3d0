import { getExerciseById } from '@thyme-left/domain/workouts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRunAction } from '../../../hooks/useRunAction';
import { IconButton } from '../../common/IconButton';
import { MenuSheet } from '../../common/MenuSheet';
import { SwapExerciseSheet } from './SwapExerciseSheet';

export function EntryMenuButton({ entry: { exerciseId, sets }, isFirst, isLast }) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const [sheetName, setSheetName] = useState(null);
  const { name } = getExerciseById(exerciseId);
  const hasLoggedSets = sets.some((set) => set.isLogged);

  const closeSheet = () => setSheetName(null);
  const moveEntry = (offset) => runAction(({ workouts }) => workouts.moveExercise(exerciseId, offset));

  function removeEntry() {
    runAction(({ workouts }) => workouts.removeExercise(exerciseId), {
      message: t('workouts.toasts.exerciseRemoved'),
      canUndo: true,
    });
  }

  const items = [
    !hasLoggedSets && {
      label: t('workouts.session.swap'),
      icon: 'swap-horizontal',
      onPress: () => setSheetName('swap'),
    },
    !isFirst && { label: t('workouts.moveUp'), icon: 'arrow-up', onPress: () => moveEntry(-1) },
    !isLast && { label: t('workouts.moveDown'), icon: 'arrow-down', onPress: () => moveEntry(1) },
    { label: t('workouts.removeExercise'), icon: 'trash-outline', isDestructive: true, onPress: removeEntry },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('workouts.session.options', { name })}
        onPress={() => setSheetName('menu')}
      />
      {sheetName === 'menu' && <MenuSheet title={name} items={items} onClose={closeSheet} />}
      {sheetName === 'swap' && <SwapExerciseSheet exerciseId={exerciseId} onClose={closeSheet} />}
    </>
  );
}
