import { MAX_STEP_COUNT } from '@thyme-left/domain/recipes';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../hooks/useToast';
import { playSelectionHaptic } from '../../../utils/haptics';
import { Button } from '../../common/Button';
import { FieldFrame } from '../../common/FieldFrame';
import { RowGroup } from '../../common/RowGroup';
import { SectionHeading } from '../../common/SectionHeading';
import { StepFields } from './StepFields';
import { useEditableRows } from './useEditableRows';

export function StepListFields({ control, getValues, setValue }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { fields, append, insert, move, removeRow, errorText } = useEditableRows({
    control,
    getValues,
    name: 'steps',
    removalMessage: t('recipes.editor.stepRemoved'),
  });

  function moveStep(fromIndex, toIndex) {
    playSelectionHaptic();
    move(fromIndex, toIndex);
  }

  function splitStep(index, [firstText, ...otherTexts]) {
    if (fields.length + otherTexts.length > MAX_STEP_COUNT) {
      showToast({ tone: 'danger', message: t('recipes.errors.tooManySteps') });
      return;
    }
    const otherRows = otherTexts.map((text) => ({ text }));
    setValue(`steps.${index}.text`, firstText);
    insert(index + 1, otherRows, { shouldFocus: false });
  }

  return (
    <>
      <SectionHeading title={t('recipes.steps')} />
      <FieldFrame error={errorText}>
        <RowGroup>
          {fields.map((field, index) => (
            <StepFields
              key={field.id}
              control={control}
              index={index}
              isLast={index === fields.length - 1}
              onMove={moveStep}
              onSplit={splitStep}
              onRemove={removeRow}
            />
          ))}
        </RowGroup>
      </FieldFrame>
      <Button
        variant="secondary"
        icon="add"
        label={t('recipes.editor.addStep')}
        disabled={fields.length >= MAX_STEP_COUNT}
        onPress={() => append({ text: '' })}
      />
    </>
  );
}
