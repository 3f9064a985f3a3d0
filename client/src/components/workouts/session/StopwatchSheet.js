import { formatCountdown } from '@thyme-left/domain/cooking';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../hooks/useNow';
import { useScreenWakeLock } from '../../../hooks/useScreenWakeLock';
import { useWorkoutText } from '../../../hooks/useWorkoutText';
import { playSuccessHaptic } from '../../../utils/haptics';
import { Button } from '../../common/Button';
import { Column } from '../../common/Column';
import { Sheet } from '../../common/Sheet';
import { TimerRing } from '../../timers/TimerRing';

const START_DELAY_SECONDS = 3;
const REFRESH_INTERVAL_MS = 250;

/** Counts down START_DELAY_SECONDS, then up, and passes the counted seconds to onStop. */
export function StopwatchSheet({ title, targetSeconds, onStop, onClose }) {
  const { t } = useTranslation();
  const { formatSeconds } = useWorkoutText();
  const now = useNow(REFRESH_INTERVAL_MS);
  const [openedAt] = useState(now);
  const seconds = differenceInSeconds(now, openedAt) - START_DELAY_SECONDS;
  const hasStarted = seconds >= 0;
  const hasReachedTarget = seconds >= targetSeconds;
  const text = hasStarted ? formatCountdown(seconds) : String(-seconds);
  const caption = hasStarted
    ? t('workouts.stopwatch.target', { time: formatSeconds(targetSeconds) })
    : t('workouts.stopwatch.getReady');
  useScreenWakeLock();

  useEffect(() => {
    if (hasReachedTarget) {
      playSuccessHaptic();
    }
  }, [hasReachedTarget]);

  function stopTiming() {
    onClose();
    onStop(seconds);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button grows icon="stop" label={t('workouts.stopwatch.stop')} disabled={seconds < 1} onPress={stopTiming} />
      }
    >
      <Column align="center">
        <TimerRing text={text} caption={caption} label={`${text}, ${caption}`} progress={seconds / targetSeconds} />
      </Column>
    </Sheet>
  );
}
