import { memo } from 'react';
import { Text } from 'react-native';
import { TEXT_VARIANTS } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';

/** variant is a key of TEXT_VARIANTS, and color a key of the theme's colors. */
export const AppText = memo(function AppText({
  variant = 'body',
  color = 'text',
  align,
  maxScale,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  const { textScale } = useLayout();
  const { fontFamily, fontSize, lineHeight, maxScale: variantMaxScale } = TEXT_VARIANTS[variant];
  const scale = Math.min(textScale, maxScale ?? variantMaxScale);
  const textStyle = {
    fontFamily,
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    color: colors[color],
    textAlign: align,
  };

  return (
    <Text
      // textScale already includes the system's text size.
      allowFontScaling={false}
      // Unlike View, Text does not map aria-live on a phone.
      accessibilityLiveRegion={textProps['aria-live']}
      style={[textStyle, style]}
      {...textProps}
    />
  );
});
