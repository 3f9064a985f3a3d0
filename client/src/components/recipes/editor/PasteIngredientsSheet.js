import { MAX_INGREDIENT_COUNT, parseIngredientRows } from '@thyme-left/domain/recipes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../hooks/useRuntime';
import { Button } from '../../common/Button';
import { Sheet } from '../../common/Sheet';
import { TextField } from '../../common/TextField';

export function PasteIngredientsSheet({ onSubmit, onClose }) {
  const { t } = useTranslation();
  const { locale } = useServices();
  const [text, setText] = useState('');
  const rows = parseIngredientRows(text, locale);
  const hasTooManyRows = rows.length > MAX_INGREDIENT_COUNT;

  function submitRows() {
    onClose();
    onSubmit(rows);
  }

  const footer = (
    <Button
      grows
      label={t('recipes.editor.paste.submit', { count: rows.length })}
      disabled={rows.length === 0 || hasTooManyRows}
      onPress={submitRows}
    />
  );

  return (
    <Sheet title={t('recipes.editor.paste.title')} footer={footer} onClose={onClose}>
      <TextField
        autoFocus
        multiline
        label={t('recipes.editor.paste.label')}
        placeholder={t('recipes.editor.paste.placeholder')}
        value={text}
        error={hasTooManyRows ? t('recipes.errors.tooManyIngredients') : null}
        onChangeText={setText}
        inputStyle={styles.input}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: { height: 170 },
});
