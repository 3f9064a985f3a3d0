import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRunAction } from '../../../hooks/useRunAction';
import { useTimers } from '../../../hooks/useTimers';
import { useCurrentRecords } from '../../../hooks/useWorkoutQueries';
import { BackButton } from '../../common/BackButton';
import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { IconButton } from '../../common/IconButton';
import { MenuSheet } from '../../common/MenuSheet';
import { Screen } from '../../common/Screen';
import { MutedTimerNotice } from '../../timers/MutedTimerNotice';
import { AddExercisesButton } from '../exercises/AddExercisesButton';
import { WorkoutSettingsSheet } from '../WorkoutSettingsSheet';
import { EndWorkoutSheet } from './EndWorkoutSheet';
import { EntryCard } from './EntryCard';
import { RestBar } from './RestBar';
import { SessionProgress } from './SessionProgress';
import { useSetProgress } from './useSetProgress';

export function SessionView({ workout }) {
  const { entries } = workout;
  const { t } = useTranslation();
  const runAction = useRunAction();
  const [restTimer] = useTimers('rest');
  const [sheetName, setSheetName] = useState(null);
  const { data: records = [] } = useCurrentRecords(entries.map((entry) => entry.exerciseId));
  const { progress } = useSetProgress(workout);
  const isEmpty = entries.length === 0;

  const closeSheet = () => setSheetName(null);
  const finishItem = { label: t('workouts.finish.open'), icon: 'flag', onPress: () => setSheetName('finish') };
  const menuItems = [
    finishItem,
    { label: t('workouts.settings.title'), icon: 'options-outline', onPress: () => setSheetName('settings') },
    {
      label: t('workouts.discard.open'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => setSheetName('discard'),
    },
  ];
  const finishButton = <Button grows variant={progress === 1 ? 'primary' : 'secondary'} {...finishItem} />;

  return (
    <Screen
      hasInputs
      hasTransparentBars
      title={workout.name}
      leading={<BackButton isClose />}
      trailing={<IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={() => setSheetName('menu')} />}
      footer={restTimer ? <RestBar timer={restTimer} /> : finishButton}
    >
      {isEmpty ? (
        <EmptyState
          emoji="🏋️"
          sideEmojis={['💪', '⏱️', '👟', '💧']}
          title={t('workouts.session.empty.title')}
          message={t('workouts.session.empty.message')}
        />
      ) : (
        <SessionProgress workout={workout} />
      )}
      {entries.map((entry, index) => (
        <EntryCard
          key={entry.exerciseId}
          entry={entry}
          record={records.find((record) => record.exerciseId === entry.exerciseId)}
          isFirst={index === 0}
          isLast={index === entries.length - 1}
        />
      ))}
      <AddExercisesButton
        variant={isEmpty ? 'primary' : 'secondary'}
        currentItems={entries}
        onAdd={(exerciseIds) => runAction(({ workouts }) => workouts.addExercises(exerciseIds))}
      />
      {restTimer && <MutedTimerNotice />}
      {sheetName === 'menu' && <MenuSheet title={workout.name} items={menuItems} onClose={closeSheet} />}
      {sheetName === 'settings' && <WorkoutSettingsSheet onClose={closeSheet} />}
      {sheetName === 'finish' && <EndWorkoutSheet workout={workout} onClose={closeSheet} />}
      {sheetName === 'discard' && <EndWorkoutSheet isDiscard workout={workout} onClose={closeSheet} />}
    </Screen>
  );
}
