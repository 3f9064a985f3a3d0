import { findFood, getFoodPicture } from '@thyme-left/domain/foods';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../../hooks/useLayout';
import { Picture } from '../../common/Picture';
import { TextField } from '../../common/TextField';

const LINE_BREAK = /[\r\n]/;
const CHARACTERS_PER_LINE = 26;

/** The field is multiline because a single-line input replaces the line breaks of pasted text with spaces. */
export function IngredientTextField({ control, index, onSplit, style }) {
  const { t } = useTranslation();
  const { textScale } = useLayout();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: `ingredients.${index}.text`, rules: { deps: ['ingredients'] } });
  const [name] = value.split(',');
  const food = findFood(name);

  return (
    <TextField
      ref={ref}
      multiline
      isLabelHidden
      numberOfLines={Math.floor((value.length * textScale) / CHARACTERS_PER_LINE) + 1}
      autoCapitalize="none"
      label={t('recipes.editor.ingredientName', { number: index + 1 })}
      placeholder={t('recipes.editor.namePlaceholder')}
      value={value}
      error={error && t(error.message)}
      trailing={food && <Picture emoji={getFoodPicture(food)} size={26} />}
      onChangeText={(text) => (LINE_BREAK.test(text) ? onSplit(index, text) : onChange(text))}
      onBlur={onBlur}
      style={style}
      inputStyle={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 0, alignSelf: 'center' },
});
