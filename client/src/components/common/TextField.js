import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { FONT_FAMILIES, SPACE, TEXT_VARIANTS } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { FieldFrame } from './FieldFrame';
import { MAX_FIELD_TEXT_SCALE, useFieldStyles } from './fieldStyles';

/** leading and trailing are elements inside the box. With isLabelHidden, only screen readers get the label. */
export function TextField({
  label,
  isLabelHidden = false,
  error,
  isInvalid = Boolean(error),
  hint,
  leading,
  trailing,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const { colors, isDark } = useTheme();
  const { textScale } = useLayout();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const textStyle = {
    color: colors.text,
    fontSize: TEXT_VARIANTS.row.fontSize * Math.min(textScale, MAX_FIELD_TEXT_SCALE),
  };

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <FieldFrame label={isLabelHidden ? null : label} error={error} hint={hint} style={style}>
      <View style={[fieldStyles.box, isFocused && fieldStyles.focused, isInvalid && fieldStyles.invalid]}>
        {leading}
        <TextInput
          aria-label={label}
          allowFontScaling={false}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.primary}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline, textStyle, inputStyle]}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The box around the input shows the focus, so the input draws no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: SPACE.md,
    fontFamily: FONT_FAMILIES.medium,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
