import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { Sheet } from '../common/Sheet';
import { createFormResolver } from '../../utils/createFormResolver';

/** Asks for one value that schema parses. The sheet closes once onSubmit(value) resolves to true. */
export function ValueSheet({ title, schema, initialText, onSubmit, onClose, Field = FormTextField, ...fieldProps }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(z.object({ value: schema })),
    defaultValues: { value: initialText },
  });

  const submitValue = handleSubmit(async ({ value }) => {
    if (await onSubmit(value)) {
      onClose();
    }
  });

  return (
    <Sheet title={title} onClose={onClose} footer={<Button grows label={t('common.save')} onPress={submitValue} />}>
      <Field
        autoFocus
        control={control}
        name="value"
        enterKeyHint="done"
        onSubmitEditing={submitValue}
        {...fieldProps}
      />
    </Sheet>
  );
}
