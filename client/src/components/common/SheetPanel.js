import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut, SlideInDown, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTROL_HEIGHT, RADII, SPACE } from '../../constants/theme';
import { useBackButton } from '../../hooks/useBackButton';
import { useDragToClose } from '../../hooks/useDragToClose';
import { useStoreValue } from '../../hooks/useStoreValue';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Column } from './Column';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { SheetScroller } from './SheetScroller';

const ENTER_MS = 220;
const EXIT_MS = 160;

/** A tall sheet leaves the top bar's area to toasts, so only a toast of several lines moves it. */
function selectTopMargin({ toast, height = 0 }) {
  return toast ? Math.max(CONTROL_HEIGHT, height + SPACE.xs) : CONTROL_HEIGHT;
}

export function SheetPanel({ title, subtitle, onClose, footer, isFlush = false, isScrollable = true, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const topMargin = useStoreValue('toast', selectTopMargin);
  const { dragGesture, dragStyle } = useDragToClose(onClose);
  const contentStyle = !isFlush && styles.content;
  const fillStyle = !isScrollable && styles.fill;
  const bottomStyle = { paddingBottom: Math.max(insets.bottom, SPACE.lg) };
  // Without a footer, the content scrolls through the bottom padding to the edge of the screen.
  const scrollsToEdge = isScrollable && !footer;
  useBackButton(onClose);

  return (
    <>
      <Animated.View
        entering={FadeIn.duration(ENTER_MS)}
        exiting={FadeOut.duration(EXIT_MS)}
        style={StyleSheet.absoluteFill}
      >
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[styles.frame, { paddingTop: insets.top + topMargin }]}
      >
        <Animated.View
          entering={SlideInDown.duration(ENTER_MS)}
          exiting={SlideOutDown.duration(EXIT_MS)}
          style={[styles.shrinking, fillStyle]}
        >
          <Animated.View
            role="dialog"
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={[styles.panel, fillStyle, !scrollsToEdge && bottomStyle, dragStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                <Row align="flex-start">
                  <Column fills style={styles.titles}>
                    <AppText role="heading" variant="heading" maxScale={1.3} numberOfLines={3}>
                      {title}
                    </AppText>
                    {Boolean(subtitle) && (
                      <AppText variant="caption" color="secondaryText" maxScale={1.4}>
                        {subtitle}
                      </AppText>
                    )}
                  </Column>
                  <IconButton icon="close" color="secondaryText" label={t('common.close')} onPress={onClose} />
                </Row>
              </View>
            </GestureDetector>
            {isScrollable ? (
              <SheetScroller hasFooter={Boolean(footer)} contentStyle={[contentStyle, scrollsToEdge && bottomStyle]}>
                {children}
              </SheetScroller>
            ) : (
              <View style={[styles.fill, contentStyle]}>{children}</View>
            )}
            {footer && (
              <Row wraps style={styles.footer}>
                {footer}
              </Row>
            )}
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: 'flex-end' },
  shrinking: { flexShrink: 1 },
  fill: { flex: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  header: { paddingLeft: SPACE.lg, paddingRight: SPACE.sm, paddingBottom: SPACE.sm },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 5,
    marginTop: 10,
    // Offsets the header's smaller right padding.
    marginRight: SPACE.lg - SPACE.sm,
    marginBottom: SPACE.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  titles: { gap: 2, paddingTop: SPACE.sm },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  footer: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
}));
