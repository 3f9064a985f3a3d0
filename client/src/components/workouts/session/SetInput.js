import { useState } from 'react';
import { TextInput } from 'react-native';
import { FONT_FAMILIES, MIN_TOUCH_SIZE, RADII, SPACE, TEXT_VARIANTS } from '../../../constants/theme';
import { useLayout } from '../../../hooks/useLayout';
import { createStylesHook, useTheme } from '../../../hooks/useTheme';

const MAX_TEXT_SCALE = 1.4;
const MAX_TEXT_LENGTH = 8;

/** A compact numeric cell of the set table. name is 'weight', 'reps' or 'seconds'. */
export function SetInput({ name, isInvalid, onBlur, ...inputProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { textScale } = useLayout();
  const [isFocused, setIsFocused] = useState(false);
  const fontSize = TEXT_VARIANTS.section.fontSize * Math.min(textScale, MAX_TEXT_SCALE);

  function handleBlur() {
    setIsFocused(false);
    onBlur();
  }

  return (
    <TextInput
      selectTextOnFocus
      allowFontScaling={false}
      inputMode={name === 'weight' ? 'decimal' : 'numeric'}
      enterKeyHint="done"
      keyboardAppearance="dark"
      maxLength={MAX_TEXT_LENGTH}
      placeholder="–"
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.primary}
      onFocus={() => setIsFocused(true)}
      onBlur={handleBlur}
      style={[styles.input, { fontSize }, isFocused && styles.focused, isInvalid && styles.invalid]}
      {...inputProps}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: SPACE.xs,
    borderWidth: 1.5,
    borderColor: colors.mutedSurface,
    borderRadius: RADII.tile,
    backgroundColor: colors.mutedSurface,
    color: colors.text,
    fontFamily: FONT_FAMILIES.bold,
    textAlign: 'center',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
