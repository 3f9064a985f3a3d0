import {
  MAX_COUNT_BY_FIELD,
  MAX_SET_COUNT,
  getCountField,
  getExerciseById,
  moveExercise,
} from '@thyme-left/domain/workouts';
import { useTranslation } from 'react-i18next';
import { Button } from '../../common/Button';
import { FieldFrame } from '../../common/FieldFrame';
import { Row } from '../../common/Row';
import { Sheet } from '../../common/Sheet';
import { Stepper } from '../../common/Stepper';

const STEP_BY_FIELD = { reps: 1, seconds: 5 };

/** Edits, moves or removes the target of exerciseId, and passes the edited targets to onChange. */
export function TargetSheet({ exerciseId, targets, onChange, onClose }) {
  const { t } = useTranslation();
  const index = targets.findIndex((target) => target.exerciseId === exerciseId);
  const target = targets[index];
  const countField = getCountField(exerciseId);
  const setsLabel = t('workouts.fields.sets');
  const countLabel = t(`workouts.fields.${countField}`);

  const updateTarget = (fields) =>
    onChange(targets.map((other) => (other === target ? { ...target, ...fields } : other)));
  const moveTarget = (offset) => onChange(moveExercise(targets, exerciseId, offset));

  function removeTarget() {
    onClose();
    onChange(targets.filter((other) => other !== target));
  }

  const footer = (
    <>
      <Button grows variant="danger" label={t('workouts.removeExercise')} onPress={removeTarget} />
      <Button grows label={t('common.done')} onPress={onClose} />
    </>
  );

  return (
    <Sheet
      title={getExerciseById(exerciseId).name}
      subtitle={t('workouts.editor.position', { number: index + 1, total: targets.length })}
      footer={footer}
      onClose={onClose}
    >
      <FieldFrame label={setsLabel}>
        <Stepper
          label={setsLabel}
          textVariant="section"
          value={target.setCount}
          max={MAX_SET_COUNT}
          onChange={(setCount) => updateTarget({ setCount })}
        />
      </FieldFrame>
      <FieldFrame label={countLabel}>
        <Stepper
          label={countLabel}
          textVariant="section"
          value={target.targetCount}
          min={STEP_BY_FIELD[countField]}
          step={STEP_BY_FIELD[countField]}
          max={MAX_COUNT_BY_FIELD[countField]}
          onChange={(targetCount) => updateTarget({ targetCount })}
        />
      </FieldFrame>
      <Row wraps>
        <Button
          grows
          isSmall
          variant="secondary"
          icon="arrow-up"
          label={t('workouts.moveUp')}
          disabled={index === 0}
          onPress={() => moveTarget(-1)}
        />
        <Button
          grows
          isSmall
          variant="secondary"
          icon="arrow-down"
          label={t('workouts.moveDown')}
          disabled={index === targets.length - 1}
          onPress={() => moveTarget(1)}
        />
      </Row>
    </Sheet>
  );
}
