import { useTranslation } from 'react-i18next';
import { Button } from '../../common/Button';
import { Sheet } from '../../common/Sheet';
import { NameFields } from '../form/NameFields';
import { StorageFields } from '../form/StorageFields';
import { useItemForm } from '../form/useItemForm';

/** Edits one parsed row. onSubmit receives the corrected draft. */
export function DraftSheet({ draft, onSubmit, onClose }) {
  const { t } = useTranslation();
  const form = useItemForm({ draft });

  function submitDraft(editedDraft) {
    onSubmit(editedDraft);
    onClose();
  }

  return (
    <Sheet
      title={t('pantry.form.editTitle')}
      onClose={onClose}
      footer={<Button grows label={t('common.done')} onPress={() => form.submit(submitDraft)} />}
    >
      <NameFields form={form} />
      <StorageFields form={form} />
    </Sheet>
  );
}
