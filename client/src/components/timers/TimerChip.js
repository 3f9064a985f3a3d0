import { createStylesHook } from '../../hooks/useTheme';
import { Chip } from '../common/Chip';
import { useTimerText } from './useTimerText';

const ICON_BY_STATUS = { running: 'timer-outline', paused: 'pause', ended: 'alarm' };

export function TimerChip({ timer, onPress }) {
  const styles = useStyles();
  const { status, statusText, summary } = useTimerText(timer);

  return (
    <Chip
      icon={ICON_BY_STATUS[status]}
      label={`${timer.label} · ${statusText}`}
      aria-label={summary}
      onPress={onPress}
      style={status === 'ended' ? styles.ended : styles.active}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  active: { borderColor: colors.accent, backgroundColor: colors.successFill },
  ended: { borderColor: colors.warningGraphic, backgroundColor: colors.warningFill },
}));
