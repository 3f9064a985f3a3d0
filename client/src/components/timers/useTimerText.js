import { useTranslation } from 'react-i18next';
import { useCountdown } from '../../hooks/useTimers';

/** Returns the countdown of timer with statusText ("Paused at 4:12") and summary, which also names the timer. */
export function useTimerText(timer) {
  const { t } = useTranslation();
  const countdown = useCountdown(timer);
  const statusText = t(`cooking.timer.status.${countdown.status}`, { time: countdown.text });

  return { ...countdown, statusText, summary: t('cooking.timer.summary', { label: timer.label, status: statusText }) };
}
