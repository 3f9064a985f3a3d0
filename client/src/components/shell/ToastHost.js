import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADII, SPACE } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { useRunAction } from '../../hooks/useRunAction';
import { useRuntime } from '../../hooks/useRuntime';
import { useStoreValue } from '../../hooks/useStoreValue';
import { createStylesHook } from '../../hooks/useTheme';
import { useToast } from '../../hooks/useToast';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';

const MESSAGE_DURATION_MS = 3500;
const UNDO_DURATION_MS = 8000;
const TOP_BAR_OFFSET = 2;

/** Returns the position, within the safe area, at which a toast covers no button of the top bar or of a sheet. */
function getToastPosition({ isLargeText, hasOverlay }) {
  if (hasOverlay) {
    return { top: TOP_BAR_OFFSET, left: SPACE.sm, right: SPACE.sm };
  }
  return isLargeText
    ? { top: CONTROL_HEIGHT, left: SPACE.sm, right: SPACE.sm }
    : { top: TOP_BAR_OFFSET, left: CONTROL_HEIGHT, right: CONTROL_HEIGHT };
}

export function ToastHost() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isLargeText } = useLayout();
  const toast = useStoreValue('toast', (state) => state.toast);
  const hasOverlay = useStoreValue('overlays', (state) => Object.keys(state.elementById).length > 0);
  const { stores } = useRuntime();
  const showToast = useToast();
  const runAction = useRunAction();

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(() => showToast(null), toast.undo ? UNDO_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast, showToast]);

  if (!toast) {
    return null;
  }

  const isError = toast.tone === 'danger';
  const positionStyle = { marginTop: insets.top, ...getToastPosition({ isLargeText, hasOverlay }) };

  return (
    <Animated.View
      role="status"
      entering={FadeInUp.duration(200)}
      exiting={FadeOutUp.duration(150)}
      onLayout={(event) => stores.toast.setState({ height: event.nativeEvent.layout.height })}
      style={[styles.toast, isError && styles.error, positionStyle]}
    >
      <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color={isError ? 'danger' : 'primary'} />
      <AppText variant="label" maxScale={1.4} numberOfLines={4} style={styles.message}>
        {toast.message}
      </AppText>
      {toast.undo && (
        <Button
          isSmall
          variant="text"
          label={t('common.undo')}
          onPress={() => runAction(toast.undo, { message: t('common.undone') })}
          style={styles.undo}
        />
      )}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    position: 'absolute',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderWidth: 1.5,
    borderColor: colors.primary,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 18px -6px ${colors.scrim}`,
  },
  error: { borderColor: colors.danger },
  message: { flex: 1, paddingVertical: 6 },
  undo: { marginHorizontal: -SPACE.sm },
}));
