import { useTranslation } from 'react-i18next';
import { RADII, SPACE } from '../../../constants/theme';
import { useRunAction } from '../../../hooks/useRunAction';
import { createStylesHook } from '../../../hooks/useTheme';
import { useCountdown } from '../../../hooks/useTimers';
import { playSelectionHaptic } from '../../../utils/haptics';
import { AppText } from '../../common/AppText';
import { Column } from '../../common/Column';
import { IconButton } from '../../common/IconButton';
import { LinearProgress } from '../../common/LinearProgress';
import { Row } from '../../common/Row';
import { TimerButton } from '../../timers/TimerButton';

const EXTRA_SECONDS = 15;

export function RestBar({ timer }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const runAction = useRunAction();
  const { status, text, progress } = useCountdown(timer);
  const hasEnded = status === 'ended';

  function runTimerAction(action) {
    playSelectionHaptic();
    runAction(action);
  }

  return (
    <Column gap="sm" style={styles.bar}>
      <Row>
        <Column fills>
          <AppText variant="heading" color={hasEnded ? 'warning' : 'text'} maxScale={1.3} style={styles.time}>
            {hasEnded ? t('workouts.rest.ended') : text}
          </AppText>
          <AppText variant="caption" color="secondaryText" maxScale={1.3} numberOfLines={1}>
            {timer.label}
          </AppText>
        </Column>
        <TimerButton
          label={t('workouts.rest.extend', { seconds: EXTRA_SECONDS })}
          onPress={() => runTimerAction(({ timers }) => timers.extendTimer(timer.id, EXTRA_SECONDS))}
        />
        <IconButton
          variant="round"
          icon={hasEnded ? 'close' : 'play-skip-forward'}
          size={20}
          label={t(hasEnded ? 'workouts.rest.dismiss' : 'workouts.rest.skip')}
          onPress={() => runTimerAction(({ timers }) => timers.dismissTimer(timer.id))}
        />
      </Row>
      <LinearProgress progress={progress} height={6} label={t('workouts.rest.remaining')} />
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flex: 1,
    padding: SPACE.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: RADII.recipeCard,
    backgroundColor: colors.successFill,
  },
  time: { fontVariant: ['tabular-nums'] },
}));
