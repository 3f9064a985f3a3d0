import { inferBarcodeType, normalizeBarcode } from '@thyme-left/domain/barcodes';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { Sheet } from '../common/Sheet';
import { createFormResolver } from '../../utils/createFormResolver';

const BARCODE_FORM_SCHEMA = z.object({ code: z.string().refine(inferBarcodeType, 'online.scanner.manual.invalid') });

/** Calls onSubmit with the lookup key of a typed barcode. */
export function BarcodeEntrySheet({ onSubmit, onClose }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(BARCODE_FORM_SCHEMA),
    defaultValues: { code: '' },
  });
  const submitCode = handleSubmit(({ code }) => {
    onClose();
    onSubmit(normalizeBarcode(code, inferBarcodeType(code)));
  });

  return (
    <Sheet
      title={t('online.scanner.manual.title')}
      onClose={onClose}
      footer={<Button grows label={t('online.scanner.manual.submit')} onPress={submitCode} />}
    >
      <FormTextField
        autoFocus
        control={control}
        name="code"
        label={t('online.scanner.manual.label')}
        hint={t('online.scanner.manual.hint')}
        inputMode="numeric"
        onSubmitEditing={submitCode}
      />
    </Sheet>
  );
}
