import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { FOCUS_THEME } from '../../constants/theme';
import { ThemeContext } from '../../hooks/useTheme';

/** Shows a screen in the emerald theme. Its sheets keep the app's theme. */
export function FocusTheme({ children }) {
  const isFocused = useIsFocused();

  return (
    <ThemeContext value={FOCUS_THEME}>
      {isFocused && <StatusBar style="light" />}
      {children}
    </ThemeContext>
  );
}
