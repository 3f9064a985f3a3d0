import { useTranslation } from 'react-i18next';
import { useEntryCommands } from '../../../hooks/useEntryCommands';
import { useNutritionText } from '../../../hooks/useNutritionText';
import { Button } from '../../common/Button';
import { Sheet } from '../../common/Sheet';
import { EntryFields } from './EntryFields';
import { useEntryForm } from './useEntryForm';

/** Edits or removes entry, or adds it if it has no id. The sheet stays open when the write fails. */
export function EntrySheet({ entry, onClose }) {
  const { t } = useTranslation();
  const { formatDay } = useNutritionText();
  const { saveEntry, removeEntry } = useEntryCommands();
  const form = useEntryForm(entry);

  async function closeOnSuccess(command) {
    if (await command) {
      onClose();
    }
  }

  const footer = (
    <>
      {Boolean(entry.id) && (
        <Button
          grows
          variant="danger"
          label={t(entry.planStatus ? 'nutrition.entry.exclude' : 'common.delete')}
          onPress={() => closeOnSuccess(removeEntry(entry))}
        />
      )}
      <Button
        grows
        label={t(entry.id ? 'common.save' : 'common.add')}
        onPress={form.handleSubmit((editedEntry) => closeOnSuccess(saveEntry(editedEntry)))}
      />
    </>
  );

  return (
    <Sheet
      title={entry.name || t('nutrition.entry.plainTitle')}
      subtitle={formatDay(entry.date)}
      footer={footer}
      onClose={onClose}
    >
      <EntryFields entry={entry} form={form} />
    </Sheet>
  );
}
