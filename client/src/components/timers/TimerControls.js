import { SECONDS_PER_MINUTE } from '@thyme-left/domain/dates';
import { useTranslation } from 'react-i18next';
import { useRunAction } from '../../hooks/useRunAction';
import { useCountdown } from '../../hooks/useTimers';
import { playSelectionHaptic } from '../../utils/haptics';
import { Row } from '../common/Row';
import { TimerButton } from './TimerButton';

export function TimerControls({ timer }) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const { status } = useCountdown(timer);

  function runTimerAction(action) {
    playSelectionHaptic();
    runAction((actions) => action(actions.timers));
  }

  const pauseTimer = () => runTimerAction((timers) => timers.pauseTimer(timer.id));
  const resumeTimer = () => runTimerAction((timers) => timers.resumeTimer(timer.id));
  const extendTimer = () => runTimerAction((timers) => timers.extendTimer(timer.id, SECONDS_PER_MINUTE));
  const dismissTimer = () => runTimerAction((timers) => timers.dismissTimer(timer.id));

  function cancelTimer() {
    runAction((actions) => actions.timers.dismissTimer(timer.id), {
      message: t('cooking.toasts.timerCanceled'),
      canUndo: true,
    });
  }

  return (
    <Row wraps justify="center">
      {status === 'running' && <TimerButton icon="pause" label={t('cooking.timer.pause')} onPress={pauseTimer} />}
      {status === 'paused' && <TimerButton icon="play" label={t('cooking.timer.resume')} onPress={resumeTimer} />}
      {status === 'ended' && <TimerButton icon="checkmark" label={t('common.done')} onPress={dismissTimer} />}
      <TimerButton label={t('cooking.timer.extend')} onPress={extendTimer} />
      {status !== 'ended' && (
        <TimerButton label={t('common.cancel')} aria-label={t('cooking.timer.cancel')} onPress={cancelTimer} />
      )}
    </Row>
  );
}
