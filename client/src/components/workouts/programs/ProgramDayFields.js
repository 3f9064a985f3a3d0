import { createDefaultTarget } from '@thyme-left/domain/workouts';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useWorkoutText } from '../../../hooks/useWorkoutText';
import { Card } from '../../common/Card';
import { FieldFrame } from '../../common/FieldFrame';
import { FormTextField } from '../../common/FormTextField';
import { Icon } from '../../common/Icon';
import { SectionHeading } from '../../common/SectionHeading';
import { AddExercisesButton } from '../exercises/AddExercisesButton';
import { ExerciseRow } from '../exercises/ExerciseRow';
import { TargetSheet } from './TargetSheet';

/** The name and exercises of one day of the program form. Without onRemove, the day cannot be removed. */
export function ProgramDayFields({ control, index, onRemove }) {
  const { t } = useTranslation();
  const { formatTarget } = useWorkoutText();
  const [editedExerciseId, setEditedExerciseId] = useState(null);
  const {
    field: { value: targets, onChange },
    fieldState: { error },
  } = useController({ control, name: `days.${index}.targets` });
  const number = index + 1;

  return (
    <>
      <SectionHeading
        title={t('workouts.editor.day', { number })}
        actionLabel={onRemove && t('workouts.editor.removeDay')}
        onAction={onRemove}
      />
      <Card>
        <FormTextField
          control={control}
          name={`days.${index}.name`}
          label={t('workouts.editor.dayName', { number })}
          placeholder={t('workouts.editor.dayPlaceholder')}
        />
        {targets.map((target) => (
          <ExerciseRow
            key={target.exerciseId}
            exerciseId={target.exerciseId}
            subtitle={formatTarget(target)}
            trailing={<Icon name="pencil" size={16} color="secondaryText" />}
            onPress={() => setEditedExerciseId(target.exerciseId)}
            style={styles.target}
          />
        ))}
        <FieldFrame error={error && t(error.message)}>
          <AddExercisesButton
            variant="tonal"
            currentItems={targets}
            onAdd={(exerciseIds) => onChange([...targets, ...exerciseIds.map(createDefaultTarget)])}
          />
        </FieldFrame>
      </Card>
      {editedExerciseId && (
        <TargetSheet
          exerciseId={editedExerciseId}
          targets={targets}
          onChange={onChange}
          onClose={() => setEditedExerciseId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { paddingHorizontal: 0, paddingVertical: 0 },
});
