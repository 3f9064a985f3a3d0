import { MAX_SET_COUNT, getExerciseById } from '@thyme-left/domain/workouts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { Divider } from '../../common/Divider';
import { ExerciseRow } from '../exercises/ExerciseRow';
import { LoggedSetRow } from './LoggedSetRow';
import { SetLogSheet } from './SetLogSheet';

/** The sets of one exercise in a finished workout. Each opens a sheet that corrects it. */
export function LoggedExerciseCard({ exerciseId, sets, recordSetIds }) {
  const { t } = useTranslation();
  const [sheetProps, setSheetProps] = useState(null);

  return (
    <Card isFlush>
      <ExerciseRow exerciseId={exerciseId} />
      <Divider isInset />
      {sets.map((set, index) => (
        <LoggedSetRow
          key={set.id}
          set={set}
          number={index + 1}
          isRecord={recordSetIds.includes(set.id)}
          onPress={() => setSheetProps({ set, number: index + 1 })}
        />
      ))}
      <Divider isInset />
      <Button
        isSmall
        variant="text"
        icon="add"
        label={t('workouts.addSet')}
        aria-label={t('workouts.addSetTo', { name: getExerciseById(exerciseId).name })}
        disabled={sets.length >= MAX_SET_COUNT}
        onPress={() => setSheetProps({ set: sets.at(-1), number: sets.length + 1, isCopy: true })}
      />
      {sheetProps && <SetLogSheet {...sheetProps} onClose={() => setSheetProps(null)} />}
    </Card>
  );
}
