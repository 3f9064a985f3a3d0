import { prepareFoodSuggestions } from '@thyme-left/domain/foods';
import { getItemPicture, suggestItems } from '@thyme-left/domain/pantry';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, FONT_FAMILIES } from '../../../constants/theme';
import { useFoodDefaults } from '../../../hooks/usePantry';
import { useQuickAddItems } from '../../../hooks/useQuickAddItems';
import { Chip } from '../../common/Chip';
import { FormTextField } from '../../common/FormTextField';
import { HorizontalScroller } from '../../common/HorizontalScroller';
import { PictureTile } from '../../common/PictureTile';
import { Row } from '../../common/Row';

const QUICK_ADD_COUNT = 8;

/** The item's picture, its name, and suggestions: completions of the name, or usual purchases while it is empty. */
export function NameFields({ form, autoFocus = false }) {
  const { t } = useTranslation();
  const foodDefaults = useFoodDefaults();
  const quickAddItems = useQuickAddItems();
  const { name } = form.values;
  const suggestions = name.trim() === '' ? quickAddItems.slice(0, QUICK_ADD_COUNT) : suggestItems(name, foodDefaults);

  useEffect(() => {
    prepareFoodSuggestions();
  }, []);

  function selectSuggestion(suggestion) {
    form.setFields({ name: suggestion.name });
    Keyboard.dismiss();
  }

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
      {form.isNewItem && suggestions.length > 0 && (
        <HorizontalScroller key={name}>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion.name}
              label={suggestion.name}
              emoji={getItemPicture(suggestion)}
              onPress={() => selectSuggestion(suggestion)}
            />
          ))}
        </HorizontalScroller>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  input: { fontFamily: FONT_FAMILIES.bold },
});
