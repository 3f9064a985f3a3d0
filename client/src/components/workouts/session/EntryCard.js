import { createSetFormSchema, findRecordSet, getExerciseById } from '@thyme-left/domain/workouts';
import { isEqual } from 'es-toolkit';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useWorkoutText } from '../../../hooks/useWorkoutText';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Row } from '../../common/Row';
import { ExerciseRow } from '../exercises/ExerciseRow';
import { useSetFormOptions } from '../useSetFormOptions';
import { EntryMenuButton } from './EntryMenuButton';
import { SetCountButtons } from './SetCountButtons';
import { SetRow } from './SetRow';
import { SetTableHeader } from './SetTableHeader';

/**
 * One exercise of the active workout with its sets. record is its current personal record, if it has one.
 * Each commit decodes the active workout again, so props are compared by value.
 */
export const EntryCard = memo(function EntryCard({ entry, record, isFirst, isLast }) {
  const { exerciseId, sets, previousSets } = entry;
  const { t } = useTranslation();
  const { formatSets } = useWorkoutText();
  const formOptions = useSetFormOptions(exerciseId);
  const schema = useMemo(() => createSetFormSchema(formOptions), [formOptions]);
  const recordSet = findRecordSet(sets, record);
  const hint =
    previousSets.length > 0
      ? t('workouts.session.lastTime', { sets: formatSets(previousSets, exerciseId) })
      : t(`workouts.session.firstTime.${getExerciseById(exerciseId).kind}`);

  return (
    <Card isFlush>
      <Row style={styles.header}>
        <ExerciseRow exerciseId={exerciseId} trailing={null} style={styles.exercise} />
        <EntryMenuButton entry={entry} isFirst={isFirst} isLast={isLast} />
      </Row>
      <AppText variant="caption" color="secondaryText" style={styles.hint}>
        {hint}
      </AppText>
      <SetTableHeader exerciseId={exerciseId} />
      {sets.map((set, index) => (
        <SetRow
          key={set.id}
          number={index + 1}
          isRecord={set === recordSet}
          exerciseId={exerciseId}
          set={set}
          schema={schema}
          formOptions={formOptions}
        />
      ))}
      <SetCountButtons exerciseId={exerciseId} setCount={sets.length} />
    </Card>
  );
}, isEqual);

const styles = StyleSheet.create({
  header: { padding: SPACE.md, paddingBottom: SPACE.sm },
  exercise: { flex: 1, paddingHorizontal: 0, paddingVertical: 0 },
  hint: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.xs },
});
