import { memoize } from 'es-toolkit';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { LIGHT_THEME } from '../constants/theme';

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet of defineStyles(colors), built once for each theme. */
export function createStylesHook(defineStyles) {
  const getStyles = memoize((theme) => StyleSheet.create(defineStyles(theme.colors)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
