import { useTranslation } from 'react-i18next';
import { TimerRing } from './TimerRing';
import { useTimerText } from './useTimerText';

export function CountdownDial({ timer }) {
  const { t } = useTranslation();
  const { status, text, progress, statusText, summary } = useTimerText(timer);

  if (status === 'ended') {
    return <TimerRing text={text} caption={statusText} label={summary} progress={1} color="warningGraphic" />;
  }
  const caption = status === 'paused' ? t('cooking.timer.paused') : timer.label;
  return <TimerRing text={text} caption={caption} label={summary} progress={progress} />;
}
