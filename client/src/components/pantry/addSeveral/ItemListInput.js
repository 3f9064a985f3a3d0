import { getItemKey, MAX_LIST_ROWS } from '@thyme-left/domain/pantry';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../../hooks/useLayout';
import { useQuickAddItems } from '../../../hooks/useQuickAddItems';
import { Card } from '../../common/Card';
import { TextField } from '../../common/TextField';
import { SuggestionChips } from '../SuggestionChips';

const INPUT_HEIGHT = 96;

/** The text of the list, and chips that append the household's usual foods to it. */
export function ItemListInput({ text, rows, error, onChangeText }) {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const listedKeys = new Set(rows.map((row) => getItemKey(row.draft)));
  const suggestions = useQuickAddItems().filter((draft) => !listedKeys.has(getItemKey(draft)));

  function appendName(name) {
    const existingText = text.trim().replace(/,$/, '');
    onChangeText(existingText === '' ? name : `${existingText}, ${name}`);
  }

  return (
    <Card>
      <TextField
        multiline
        autoFocus
        label={t('pantry.several.label')}
        placeholder={t('pantry.several.placeholder')}
        error={error && t(error, { maxRowCount: MAX_LIST_ROWS })}
        value={text}
        onChangeText={onChangeText}
        inputStyle={[styles.input, isLargeText && styles.tallInput]}
      />
      {!error && <SuggestionChips drafts={suggestions} onSelect={appendName} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: INPUT_HEIGHT, maxHeight: INPUT_HEIGHT * 2 },
  tallInput: { minHeight: INPUT_HEIGHT * 1.5 },
});
