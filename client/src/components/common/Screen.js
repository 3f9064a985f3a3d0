import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SPACE } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { ActionBar } from './ActionBar';
import { BackButton } from './BackButton';
import { ScreenBackground } from './ScreenBackground';
import { TopBar } from './TopBar';

// The distance from a focused field to the keyboard, which leaves room for the action bar and an error message.
const KEYBOARD_OFFSET = 130;

/**
 * The frame of every screen: background, top bar, padded scrolling content and the fixed buttons of footer.
 * hasInputs keeps the focused field above the keyboard. A screen that has its own list sets isScrollable to false.
 */
export function Screen({
  title,
  leading = <BackButton />,
  trailing,
  footer,
  hasTopBar = true,
  hasInputs = false,
  hasTransparentBars = false,
  isScrollable = true,
  children,
}) {
  const bottomInset = useBottomInset();
  const scrollProps = {
    // A hardware keyboard can then scroll a screen that has no controls.
    focusable: true,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [styles.content, { paddingBottom: SPACE.lg + (footer ? 0 : bottomInset) }],
    children,
  };

  return (
    <ScreenBackground>
      {hasTopBar && <TopBar title={title} leading={leading} trailing={trailing} isTransparent={hasTransparentBars} />}
      <View style={styles.body}>
        {!isScrollable && children}
        {isScrollable && !hasInputs && <ScrollView {...scrollProps} />}
        {isScrollable && hasInputs && <KeyboardAwareScrollView bottomOffset={KEYBOARD_OFFSET} {...scrollProps} />}
      </View>
      {footer && <ActionBar isTransparent={hasTransparentBars}>{footer}</ActionBar>}
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { flexGrow: 1, gap: SPACE.md, padding: SPACE.lg },
});
