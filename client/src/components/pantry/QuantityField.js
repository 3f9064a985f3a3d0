import { formatNumberInput, parseAmount } from '@thyme-left/domain/units';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FONT_FAMILIES } from '../../constants/theme';
import { useServices } from '../../hooks/useRuntime';
import { playSelectionHaptic } from '../../utils/haptics';
import { IconButton } from '../common/IconButton';
import { TextField } from '../common/TextField';

const STEP_BY_UNIT = { g: 50, ml: 50, kg: 0.5, l: 0.5, lb: 0.5 };

/** A typed amount between a minus and a plus button. value is text, and unit sets the size of a step. */
export function QuantityField({ label, value, unit, onChangeText, ...textFieldProps }) {
  const { t } = useTranslation();
  const { locale } = useServices();
  const amount = parseAmount(value, locale) ?? 0;
  const step = STEP_BY_UNIT[unit] ?? 1;

  function adjustAmount(difference) {
    playSelectionHaptic();
    onChangeText(formatNumberInput(amount + difference, locale));
  }

  return (
    <TextField
      label={label}
      value={value}
      onChangeText={onChangeText}
      placeholder="0"
      inputMode="decimal"
      selectTextOnFocus
      inputStyle={styles.input}
      leading={
        <IconButton
          icon="remove"
          size={20}
          label={t('common.decrease', { label })}
          disabled={amount <= step}
          onPress={() => adjustAmount(-step)}
          style={styles.button}
        />
      }
      trailing={
        <IconButton
          icon="add"
          size={20}
          label={t('common.increase', { label })}
          onPress={() => adjustAmount(step)}
          style={styles.button}
        />
      }
      {...textFieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { textAlign: 'center', fontFamily: FONT_FAMILIES.bold },
  button: { marginHorizontal: -10 },
});
