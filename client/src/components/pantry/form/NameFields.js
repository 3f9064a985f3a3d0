import { prepareFoodSuggestions } from '@thyme-left/domain/foods';
import { getItemPicture, suggestItems } from '@thyme-left/domain/pantry';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, FONT_FAMILIES } from '../../../constants/theme';
import { useIdleCallback } from '../../../hooks/useIdleCallback';
import { useFoodDefaults } from '../../../hooks/usePantry';
import { useQuickAddItems } from '../../../hooks/useQuickAddItems';
import { FormTextField } from '../../common/FormTextField';
import { PictureTile } from '../../common/PictureTile';
import { Row } from '../../common/Row';
import { SuggestionChips } from '../SuggestionChips';

/** The item's picture, its name, and suggestions: completions of the name, or usual purchases while it is empty. */
export function NameFields({ form, autoFocus = false }) {
  const { t } = useTranslation();
  const foodDefaults = useFoodDefaults();
  const quickAddItems = useQuickAddItems();
  const { setFields } = form;
  const { name } = form.values;
  const suggestions = useMemo(
    () => (name.trim() === '' ? quickAddItems : suggestItems(name, foodDefaults)),
    [name, quickAddItems, foodDefaults],
  );
  useIdleCallback(prepareFoodSuggestions);

  const selectSuggestion = useCallback(
    (suggestedName) => {
      setFields({ name: suggestedName });
      Keyboard.dismiss();
    },
    [setFields],
  );

  return (
    <>
      <Row gap="md" align="flex-start">
        <PictureTile emoji={getItemPicture(form.preview)} size={CONTROL_HEIGHT} />
        <FormTextField
          isLabelHidden
          control={form.control}
          name="name"
          label={t('pantry.form.name')}
          placeholder={t('pantry.form.namePlaceholder')}
          autoFocus={autoFocus}
          autoCorrect={false}
          enterKeyHint="done"
          style={styles.field}
          inputStyle={name !== '' && styles.input}
        />
      </Row>
      {form.isNewItem && <SuggestionChips drafts={suggestions} onSelect={selectSuggestion} />}
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  input: { fontFamily: FONT_FAMILIES.bold },
});
