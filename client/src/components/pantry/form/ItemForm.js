import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRunAction } from '../../../hooks/useRunAction';
import { Badge } from '../../common/Badge';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { DiscardGuard } from '../../common/DiscardGuard';
import { IconButton } from '../../common/IconButton';
import { Screen } from '../../common/Screen';
import { ScanSummary } from '../../online/ScanSummary';
import { AllergenNotice } from '../AllergenNotice';
import { ReminderHint } from '../ReminderHint';
import { DetailRows } from './DetailRows';
import { NameFields } from './NameFields';
import { StorageFields } from './StorageFields';
import { useItemForm } from './useItemForm';

/** Edits item, or adds one that starts from draft. scan is the scanner's result, and onAddMore shows an empty form. */
export function ItemForm({ item, draft, scan, onAddMore }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const form = useItemForm({ item, draft });
  const [remembersCorrections, setRemembersCorrections] = useState(true);
  // Set while saving and once saved, so that neither button can save again while the screen closes.
  const isSavedRef = useRef(false);

  async function saveItem(fields, onSaved) {
    if (isSavedRef.current) {
      return;
    }
    const corrections = remembersCorrections ? form.corrections : {};
    isSavedRef.current = true;
    isSavedRef.current = await runAction(
      ({ pantry }) => (item ? pantry.updateItem(item.id, fields, corrections) : pantry.addItem(fields, corrections)),
      {
        message: t(item ? 'pantry.toasts.saved' : 'pantry.toasts.added', { name: fields.name, count: 1 }),
        canUndo: true,
      },
    );
    if (isSavedRef.current) {
      onSaved();
    }
  }
  const submitForm = (onSaved) => form.submit((fields) => saveItem(fields, onSaved));

  const isTypedEntry = !item && !scan;
  const footer = (
    <>
      {isTypedEntry && (
        <Button
          grows
          variant="secondary"
          label={t('pantry.form.saveAndAddMore')}
          onPress={() => submitForm(onAddMore)}
        />
      )}
      <Button label={t('common.save')} onPress={() => submitForm(navigation.goBack)} style={styles.save} />
    </>
  );

  return (
    <Screen
      hasInputs
      title={t(item ? 'pantry.form.editTitle' : 'pantry.form.addTitle')}
      trailing={
        isTypedEntry && (
          <IconButton
            icon="barcode-outline"
            label={t('pantry.form.scan')}
            onPress={() => navigation.replace('Scanner')}
          />
        )
      }
      footer={footer}
    >
      {scan && <ScanSummary scan={scan} />}
      <Card>
        <NameFields form={form} autoFocus={!item && !draft?.name} />
        {!scan && Boolean(form.preview.barcode) && (
          <Badge icon="barcode-outline" label={t('pantry.barcode', form.preview)} style={styles.barcode} />
        )}
      </Card>
      {!scan && <AllergenNotice item={form.preview} />}
      <Card>
        <StorageFields form={form} />
      </Card>
      <DetailRows form={form} remembersCorrections={remembersCorrections} onChangeRemembers={setRemembersCorrections} />
      <ReminderHint expiresOn={form.preview.expiresOn} />
      <DiscardGuard hasChanges={form.isDirty} isSavedRef={isSavedRef} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  save: { flexGrow: 4 },
  barcode: { alignSelf: 'flex-start' },
});
