import { MIN_TOUCH_SIZE, RADII, SPACE } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { useTimerText } from './useTimerText';

const ICON_BY_STATUS = { running: 'timer-outline', paused: 'pause', ended: 'alarm' };

export function TimerChip({ timer, onPress }) {
  const styles = useStyles();
  const { status, text, statusText, summary } = useTimerText(timer);
  const hasEnded = status === 'ended';
  const color = hasEnded ? 'warning' : 'success';

  return (
    <Touchable aria-label={summary} onPress={onPress} style={[styles.chip, hasEnded && styles.ended]}>
      <Icon name={ICON_BY_STATUS[status]} size={18} color={color} />
      <AppText variant="section" color={color} maxScale={1.3} style={styles.time}>
        {hasEnded ? statusText : text}
      </AppText>
      <AppText variant="caption" maxScale={1.5} numberOfLines={1} style={styles.label}>
        {timer.label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderWidth: 1.5,
    borderColor: colors.accent,
    borderRadius: RADII.pill,
    backgroundColor: colors.successFill,
  },
  ended: { borderColor: colors.warningGraphic, backgroundColor: colors.warningFill },
  time: { fontVariant: ['tabular-nums'] },
  label: { flexShrink: 1 },
}));
