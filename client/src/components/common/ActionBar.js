import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { SPACE } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { createStylesHook } from '../../hooks/useTheme';
import { Row } from './Row';

/** The fixed buttons at the bottom of a screen. They stay above the keyboard and wrap when they do not fit. */
export function ActionBar({ isTransparent = false, children }) {
  const styles = useStyles();
  const bottomInset = useBottomInset();

  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <Row wraps style={[styles.bar, !isTransparent && styles.opaque, { paddingBottom: bottomInset + SPACE.md }]}>
        {children}
      </Row>
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
  opaque: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
}));
