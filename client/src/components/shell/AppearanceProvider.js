import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { DARK_THEME, LIGHT_THEME } from '../../constants/theme';
import { LayoutContext } from '../../hooks/useLayout';
import { ThemeContext } from '../../hooks/useTheme';

const LARGE_TEXT_SCALE = 1.3;
const NARROW_WIDTH = 360;

/** themeName is 'system', 'light' or 'dark'. appTextScale multiplies the system's text size. */
export function AppearanceProvider({ themeName = 'system', appTextScale = 1, children }) {
  const systemScheme = useColorScheme();
  const { fontScale, width } = useWindowDimensions();
  const isDark = (themeName === 'system' ? systemScheme : themeName) === 'dark';
  const textScale = fontScale * appTextScale;
  const isNarrow = width < NARROW_WIDTH;
  const layout = useMemo(
    () => ({ textScale, isLargeText: textScale > LARGE_TEXT_SCALE, isNarrow }),
    [textScale, isNarrow],
  );

  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <LayoutContext value={layout}>{children}</LayoutContext>
    </ThemeContext>
  );
}
