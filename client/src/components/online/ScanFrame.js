import { View } from 'react-native';
import { RADII } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';

const CORNER_SIZE = 34;
const CORNER_LAYOUTS = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

/** Four corner marks and a line that show where to hold a barcode. */
export function ScanFrame() {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.frame}>
      {CORNER_LAYOUTS.map((layout, index) => (
        <View key={index} style={[styles.corner, layout]} />
      ))}
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { flex: 1, width: '80%', minHeight: 110, maxHeight: 170, justifyContent: 'center' },
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: RADII.recipeCard,
    borderColor: colors.white,
  },
  line: {
    height: 2,
    marginHorizontal: CORNER_SIZE / 2,
    backgroundColor: colors.accent,
    boxShadow: `0 0 12px ${colors.accent}`,
  },
}));
