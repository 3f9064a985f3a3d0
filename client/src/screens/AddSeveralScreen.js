import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../components/common/Button';
import { Column } from '../components/common/Column';
import { DiscardGuard } from '../components/common/DiscardGuard';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { SectionHeading } from '../components/common/SectionHeading';
import { VirtualList } from '../components/common/VirtualList';
import { DraftRow } from '../components/pantry/addSeveral/DraftRow';
import { DraftSheet } from '../components/pantry/addSeveral/DraftSheet';
import { ItemListInput } from '../components/pantry/addSeveral/ItemListInput';
import { useItemListRows } from '../components/pantry/addSeveral/useItemListRows';
import { SPACE } from '../constants/theme';
import { usePantryCommands } from '../hooks/usePantryCommands';

export function AddSeveralScreen({ navigation }) {
  const { t } = useTranslation();
  const commands = usePantryCommands();
  const [editedRow, setEditedRow] = useState(null);
  const { text, rows, listError, setText, replaceDraft, removeRow } = useItemListRows();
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
      <ItemListInput text={text} rows={rows} error={listError} onChangeText={setText} />
      {rows.length === 0 && !listError && (
        <EmptyState
          emoji="🛍️"
          sideEmojis={['🥛', '🍗', '🥚', '🥫']}
          title={t('pantry.several.emptyTitle')}
          message={t('pantry.several.hint')}
        />
      )}
      {rows.length > 0 && (
        <SectionHeading
          title={t('pantry.itemCount', { count: rows.length })}
          caption={t('pantry.several.reviewHint')}
        />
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
      <VirtualList
        data={rows}
        keyExtractor={(row) => row.key}
        renderItem={({ item: row }) => <DraftRow row={row} onEdit={setEditedRow} onRemove={removeRow} />}
        ListHeaderComponent={header}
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
});
