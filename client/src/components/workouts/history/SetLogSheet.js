import { createSetFormSchema, getExerciseById, toSetFormValues } from '@thyme-left/domain/workouts';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRunAction } from '../../../hooks/useRunAction';
import { Button } from '../../common/Button';
import { FormTextField } from '../../common/FormTextField';
import { Sheet } from '../../common/Sheet';
import { useSetFieldLabels } from '../useSetFieldLabels';
import { useSetFormOptions } from '../useSetFormOptions';
import { createFormResolver } from '../../../utils/createFormResolver';

/** Corrects or deletes set, a row of setLogs. With isCopy, it adds a new set that starts from the values of set. */
export function SetLogSheet({ set, number, isCopy = false, onClose }) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const formOptions = useSetFormOptions(set.exerciseId);
  const fieldLabels = useSetFieldLabels(set.exerciseId);
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(createSetFormSchema(formOptions)),
    defaultValues: toSetFormValues(set, formOptions),
  });

  async function applyChange(action, toastKey) {
    if (await runAction(action, { message: t(toastKey), canUndo: true })) {
      onClose();
    }
  }

  const copySet = (input) =>
    applyChange(({ workouts }) => workouts.copySetLog(set.id, input), 'workouts.toasts.setAdded');
  const correctSet = (input) =>
    applyChange(({ workouts }) => workouts.correctSetLog(set.id, input), 'workouts.toasts.setCorrected');
  const deleteSet = () => applyChange(({ workouts }) => workouts.deleteSetLog(set.id), 'workouts.toasts.setRemoved');

  const footer = (
    <>
      {!isCopy && <Button grows variant="danger" label={t('workouts.log.deleteSet')} onPress={deleteSet} />}
      <Button grows label={t('common.save')} onPress={handleSubmit(isCopy ? copySet : correctSet)} />
    </>
  );

  return (
    <Sheet
      title={t('workouts.log.set', { number })}
      subtitle={getExerciseById(set.exerciseId).name}
      footer={footer}
      onClose={onClose}
    >
      {Object.entries(fieldLabels).map(([name, label]) => (
        <FormTextField
          key={name}
          selectTextOnFocus
          control={control}
          name={name}
          label={label}
          inputMode={name === 'weight' ? 'decimal' : 'numeric'}
        />
      ))}
    </Sheet>
  );
}
