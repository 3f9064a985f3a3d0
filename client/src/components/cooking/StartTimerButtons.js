import { formatCountdown } from '@thyme-left/domain/cooking';
import { useTranslation } from 'react-i18next';
import { TimerButton } from '../timers/TimerButton';

/** A button for each duration of the step that has no timer. timers is the result of useStepTimers. */
export function StartTimerButtons({ timers: { idleDurations, startTimer }, grows = false }) {
  const { t } = useTranslation();

  return idleDurations.map((duration) => (
    <TimerButton
      key={duration.startIndex}
      grows={grows}
      icon="play"
      label={t('cooking.timer.start', { time: formatCountdown(duration.seconds) })}
      onPress={() => startTimer(duration)}
    />
  ));
}
