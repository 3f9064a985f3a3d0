import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createFormResolver } from '../../utils/createFormResolver';
import { Button } from './Button';
import { FormTextField } from './FormTextField';
import { Sheet } from './Sheet';

const NAME_FORM_SCHEMA = z.object({
  name: z.string().trim().min(1, 'common.nameRequired').max(80, 'common.nameTooLong'),
});

/** Asks for a name. The sheet closes once onSubmit(name) has finished, unless it resolves to false. */
export function NameSheet({ title, subtitle, label, initialName = '', placeholder, submitLabel, onSubmit, onClose }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(NAME_FORM_SCHEMA),
    defaultValues: { name: initialName },
  });
  const submitName = handleSubmit(async ({ name }) => {
    if ((await onSubmit(name)) !== false) {
      onClose();
    }
  });

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      footer={<Button grows label={submitLabel ?? t('common.save')} onPress={submitName} />}
    >
      <FormTextField
        autoFocus
        control={control}
        name="name"
        label={label}
        placeholder={placeholder}
        enterKeyHint="done"
        onSubmitEditing={submitName}
      />
    </Sheet>
  );
}
