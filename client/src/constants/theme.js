const MACRO_COLORS = { protein: '#E53935', carbs: '#29B6F6', fat: '#FBC02D' };

/** Colors that are the same in every theme. */
const FIXED_COLORS = {
  ...MACRO_COLORS,
  white: '#FFFFFF',
  black: '#000000',
  scrim: 'rgba(0, 0, 0, 0.55)',
};

export const LIGHT_THEME = {
  isDark: false,
  colors: {
    ...FIXED_COLORS,
    backgroundGradient: ['#EFF7EE', '#DCEEDC'],
    backgroundCircle: 'rgba(200, 230, 201, 0.5)',
    surface: '#FFFFFF',
    translucentSurface: 'rgba(255, 255, 255, 0.92)',
    mutedSurface: '#F1F5F1',
    border: '#DFE8DF',
    track: 'rgba(26, 60, 30, 0.09)',
    shadow: 'rgba(27, 67, 50, 0.07)',
    cardEdge: 'rgba(27, 67, 50, 0.04)',
    text: '#1A1D1E',
    secondaryText: '#525F66',
    primary: '#2E7D32',
    onPrimary: '#FFFFFF',
    accent: '#4CAF50',
    outline: '#1A1D1E',
    danger: '#B71C1C',
    dangerFill: '#FFEBEE',
    dangerGraphic: '#E53935',
    warning: '#9A4A00',
    warningFill: '#FFF3E0',
    warningGraphic: '#FF9800',
    success: '#256B29',
    successFill: '#E8F5E9',
    info: '#0B5E94',
    infoFill: '#E1F3FD',
    neutral: '#525F66',
    neutralFill: '#F1F5F1',
    artworkTints: ['#FFE9C7', '#DDF1D5', '#FFDDD6', '#E3E8FB', '#FFF5C2'],
    artworkHalo: 'rgba(255, 255, 255, 0.35)',
  },
};

export const DARK_THEME = {
  isDark: true,
  colors: {
    ...FIXED_COLORS,
    backgroundGradient: ['#0D1117', '#0F1D17'],
    backgroundCircle: 'rgba(27, 67, 50, 0.5)',
    surface: '#161B22',
    translucentSurface: 'rgba(22, 27, 34, 0.94)',
    mutedSurface: '#21272F',
    border: '#30363D',
    track: 'rgba(255, 255, 255, 0.1)',
    shadow: 'rgba(0, 0, 0, 0.3)',
    cardEdge: 'rgba(255, 255, 255, 0.07)',
    text: '#F2F5F3',
    secondaryText: '#A3ADB7',
    primary: '#95D5B2',
    onPrimary: '#0D1117',
    accent: '#52B788',
    outline: '#40916C',
    danger: '#FF9E96',
    dangerFill: '#3D1A1C',
    dangerGraphic: '#EF5350',
    warning: '#FFC077',
    warningFill: '#3A2810',
    warningGraphic: '#FFA726',
    success: '#95D5B2',
    successFill: '#16332A',
    info: '#8CCFF7',
    infoFill: '#122C3E',
    neutral: '#A3ADB7',
    neutralFill: '#21272F',
    artworkTints: ['#44351E', '#223D2A', '#472926', '#282F4C', '#403A19'],
    artworkHalo: 'rgba(255, 255, 255, 0.08)',
  },
};

/** Cooking mode and an active workout, in both light and dark. */
export const FOCUS_THEME = {
  isDark: true,
  colors: {
    ...DARK_THEME.colors,
    backgroundGradient: ['#1B4332', '#12301F'],
    backgroundCircle: 'rgba(45, 106, 79, 0.45)',
    surface: '#2D6A4F',
    mutedSurface: '#24573F',
    border: '#40916C',
    track: 'rgba(255, 255, 255, 0.18)',
    secondaryText: '#D3E8DB',
    onPrimary: '#12301F',
    accent: '#95D5B2',
    success: '#B7E4C7',
    neutral: '#D3E8DB',
    neutralFill: '#24573F',
  },
};

export const FONT_FAMILIES = {
  medium: 'PlusJakartaSans_500Medium',
  bold: 'PlusJakartaSans_700Bold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
};

/** maxScale limits how far large text grows, so that a word still fits a narrow phone. */
export const TEXT_VARIANTS = {
  display: { fontSize: 44, lineHeight: 52, fontFamily: FONT_FAMILIES.extraBold, maxScale: 1.2 },
  step: { fontSize: 30, lineHeight: 41, fontFamily: FONT_FAMILIES.bold, maxScale: 1.4 },
  compactStep: { fontSize: 24, lineHeight: 33, fontFamily: FONT_FAMILIES.bold, maxScale: 1.6 },
  title: { fontSize: 26, lineHeight: 32, fontFamily: FONT_FAMILIES.extraBold, maxScale: 1.5 },
  heading: { fontSize: 22, lineHeight: 28, fontFamily: FONT_FAMILIES.extraBold, maxScale: 1.6 },
  section: { fontSize: 18, lineHeight: 24, fontFamily: FONT_FAMILIES.extraBold, maxScale: 1.8 },
  row: { fontSize: 16, lineHeight: 21, fontFamily: FONT_FAMILIES.bold, maxScale: 2 },
  body: { fontSize: 15, lineHeight: 21, fontFamily: FONT_FAMILIES.medium, maxScale: 2 },
  label: { fontSize: 14, lineHeight: 19, fontFamily: FONT_FAMILIES.bold, maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILIES.medium, maxScale: 2 },
  badge: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.bold, maxScale: 2 },
  micro: { fontSize: 11, lineHeight: 14, fontFamily: FONT_FAMILIES.bold, maxScale: 2 },
};

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADII = { tile: 12, control: 14, recipeCard: 16, card: 24, sheet: 28, pill: 999 };

export const MIN_TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 65;
export const CONTROL_HEIGHT = 52;
