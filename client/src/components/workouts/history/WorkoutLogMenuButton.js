import { useNavigation } from '@react-navigation/native';
import { toTargets } from '@thyme-left/domain/workouts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStartWorkout } from '../../../hooks/useActiveWorkout';
import { useRunAction } from '../../../hooks/useRunAction';
import { IconButton } from '../../common/IconButton';
import { MenuSheet } from '../../common/MenuSheet';
import { NameSheet } from '../../common/NameSheet';

export function WorkoutLogMenuButton({ workout: { id, name, sets } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const startWorkout = useStartWorkout();
  const [sheetName, setSheetName] = useState(null);

  const closeSheet = () => setSheetName(null);
  const renameWorkout = (newName) => runAction(({ workouts }) => workouts.renameWorkout(id, newName));

  async function deleteWorkout() {
    const toast = { message: t('workouts.toasts.workoutDeleted'), canUndo: true };
    if (await runAction(({ workouts }) => workouts.deleteWorkout(id), toast)) {
      navigation.goBack();
    }
  }

  const items = [
    {
      label: t('workouts.log.repeat'),
      icon: 'repeat',
      onPress: () => startWorkout({ name, targets: toTargets(sets) }),
    },
    { label: t('workouts.log.rename'), icon: 'pencil', onPress: () => setSheetName('rename') },
    { label: t('workouts.log.delete'), icon: 'trash-outline', isDestructive: true, onPress: deleteWorkout },
  ];

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={() => setSheetName('menu')} />
      {sheetName === 'menu' && <MenuSheet title={name} items={items} onClose={closeSheet} />}
      {sheetName === 'rename' && (
        <NameSheet
          title={t('workouts.log.rename')}
          label={t('workouts.log.name')}
          initialName={name}
          onSubmit={renameWorkout}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
