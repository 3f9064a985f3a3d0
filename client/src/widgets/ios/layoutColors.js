import { pick } from 'es-toolkit';
import { DARK_THEME, FOCUS_THEME, LIGHT_THEME } from '../../constants/theme';

// Babel turns a function with the 'widget' directive into a string that the widget extension evaluates. It can refer
// only to its parameters and to @expo/ui, so the layouts receive colors as props and share no components.
const COLOR_KEYS = [
  'surface',
  'text',
  'secondaryText',
  'accent',
  'info',
  'danger',
  'dangerFill',
  'warning',
  'warningFill',
  'warningGraphic',
  'success',
  'successFill',
];

export const WIDGET_COLORS_BY_SCHEME = {
  light: pick(LIGHT_THEME.colors, COLOR_KEYS),
  dark: pick(DARK_THEME.colors, COLOR_KEYS),
};

/** The Dynamic Island is always black, so a Live Activity has the same colors in light and dark. */
export const ACTIVITY_COLORS = {
  ...pick(FOCUS_THEME.colors, COLOR_KEYS),
  background: FOCUS_THEME.colors.backgroundGradient[0],
};
