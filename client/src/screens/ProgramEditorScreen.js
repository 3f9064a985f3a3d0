import { MAX_PROGRAM_DAY_COUNT, programFormSchema } from '@thyme-left/domain/workouts';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BackButton } from '../components/common/BackButton';
import { Button } from '../components/common/Button';
import { DiscardGuard } from '../components/common/DiscardGuard';
import { FormTextField } from '../components/common/FormTextField';
import { Screen } from '../components/common/Screen';
import { useEditableRows } from '../components/recipes/editor/useEditableRows';
import { ProgramDayFields } from '../components/workouts/programs/ProgramDayFields';
import { useRunAction } from '../hooks/useRunAction';
import { useServices } from '../hooks/useRuntime';
import { useToast } from '../hooks/useToast';
import { createFormResolver } from '../utils/createFormResolver';

const EMPTY_DAY = { name: '', targets: [] };
const EMPTY_PROGRAM = { name: '', days: [EMPTY_DAY] };

/** Edits route.params.draft, { name, days }, and saves it as route.params.programId or as a new program. */
export function ProgramEditorScreen({ navigation, route }) {
  const { programId, draft = EMPTY_PROGRAM } = route.params ?? {};
  const { t } = useTranslation();
  const { createId } = useServices();
  const runAction = useRunAction();
  const showToast = useToast();
  const isSavedRef = useRef(false);
  const { control, getValues, handleSubmit, formState } = useForm({
    resolver: createFormResolver(programFormSchema),
    defaultValues: draft,
  });
  const {
    fields: days,
    append,
    removeRow,
  } = useEditableRows({
    control,
    getValues,
    name: 'days',
    removalMessage: t('workouts.toasts.dayRemoved'),
    hasContent: (day) => day.targets.length > 0,
  });

  async function saveProgram(fields) {
    const id = programId ?? createId();
    const toast = { message: t('workouts.toasts.programSaved') };
    if (await runAction(({ workouts }) => workouts.saveProgram({ id, ...fields }), toast)) {
      isSavedRef.current = true;
      navigation.popTo('ProgramView', { programId: id });
    }
  }

  // An invalid day can be outside the viewport.
  const reportInvalidForm = () => showToast({ tone: 'danger', message: t('workouts.errors.programIncomplete') });

  return (
    <Screen
      hasInputs
      title={t(programId ? 'workouts.editor.editTitle' : 'workouts.editor.newTitle')}
      leading={<BackButton isClose />}
      footer={
        <Button
          grows
          label={t('workouts.editor.save')}
          onPress={() => handleSubmit(saveProgram, reportInvalidForm)()}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('workouts.editor.name')}
        placeholder={t('workouts.editor.namePlaceholder')}
      />
      {days.map((day, index) => (
        <ProgramDayFields
          key={day.id}
          control={control}
          index={index}
          onRemove={days.length > 1 ? () => removeRow(index) : undefined}
        />
      ))}
      <Button
        variant="secondary"
        icon="add"
        label={t('workouts.editor.addDay')}
        disabled={days.length >= MAX_PROGRAM_DAY_COUNT}
        onPress={() => append(EMPTY_DAY)}
      />
      <DiscardGuard hasChanges={formState.isDirty} isSavedRef={isSavedRef} />
    </Screen>
  );
}
