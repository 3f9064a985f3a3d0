import { FlashList } from '@shopify/flash-list';
import { MAX_LIST_ROWS } from '@thyme-left/domain/pantry';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../components/common/Button';
import { Card } from '../components/common/Card';
import { Column } from '../components/common/Column';
import { DiscardGuard } from '../components/common/DiscardGuard';
import { Screen } from '../components/common/Screen';
import { SectionHeader } from '../components/common/SectionHeader';
import { TextField } from '../components/common/TextField';
import { DraftRow } from '../components/pantry/addSeveral/DraftRow';
import { DraftSheet } from '../components/pantry/addSeveral/DraftSheet';
import { useItemListRows } from '../components/pantry/addSeveral/useItemListRows';
import { CommonFoodGrid } from '../components/pantry/CommonFoodGrid';
import { SPACE } from '../constants/theme';
import { usePantryCommands } from '../hooks/usePantryCommands';

export function AddSeveralScreen({ navigation }) {
  const { t } = useTranslation();
  const commands = usePantryCommands();
  const [text, setText] = useState('');
  const [editedRow, setEditedRow] = useState(null);
  const { rows, listError, replaceDraft, removeRow } = useItemListRows(text);
  const isSavedRef = useRef(false);

  async function saveRows() {
    const invalidRow = rows.find((row) => row.error);
    if (invalidRow) {
      setEditedRow(invalidRow);
    } else if (!isSavedRef.current && (await commands.addItems(rows.map((row) => row.draft)))) {
      isSavedRef.current = true;
      navigation.goBack();
    }
  }

  const header = (
    <Column gap="md">
      <Card>
        <TextField
          multiline
          autoFocus
          label={t('pantry.several.label')}
          placeholder={t('pantry.several.placeholder')}
          hint={t('pantry.several.hint')}
          error={listError && t(listError, { maxRowCount: MAX_LIST_ROWS })}
          value={text}
          onChangeText={setText}
          inputStyle={styles.input}
        />
      </Card>
      {text === '' && <CommonFoodGrid />}
      {rows.length > 0 && (
        <SectionHeader title={t('pantry.itemCount', { count: rows.length })} caption={t('pantry.several.reviewHint')} />
      )}
    </Column>
  );

  return (
    <Screen
      isScrollable={false}
      title={t('pantry.several.title')}
      footer={
        <Button
          grows
          label={t('pantry.addCount', { count: rows.length })}
          disabled={rows.length === 0}
          onPress={saveRows}
        />
      }
    >
      <FlashList
        data={rows}
        keyExtractor={(row) => row.key}
        renderItem={({ item: row }) => <DraftRow row={row} onEdit={setEditedRow} onRemove={removeRow} />}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {editedRow && (
        <DraftSheet
          draft={editedRow.draft}
          onSubmit={(draft) => replaceDraft(editedRow, draft)}
          onClose={() => setEditedRow(null)}
        />
      )}
      <DiscardGuard hasChanges={text.trim() !== ''} isSavedRef={isSavedRef} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.lg },
  input: { maxHeight: 180 },
});
