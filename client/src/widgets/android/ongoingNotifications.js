import { escape } from 'es-toolkit';
import { AndroidStyle, AndroidVisibility } from 'react-native-notify-kit';
import { LIGHT_THEME } from '../../constants/theme';

export const RUN_CHANNEL_ID = 'liveGroceryRun';
export const TIMER_CHANNEL_ID = 'liveTimer';

const ONGOING_OPTIONS = {
  ongoing: true,
  autoCancel: false,
  onlyAlertOnce: true,
  visibility: AndroidVisibility.PUBLIC,
  // The config plugin of expo-notifications generates this drawable.
  smallIcon: 'notification_icon',
  color: LIGHT_THEME.colors.primary,
  pressAction: { id: 'default', launchActivity: 'default' },
};

/** The library renders a title or a body as HTML, so the user's text is escaped. */
export function createRunNotification({ title, body, progressText, checkedCount, lineCount, url }) {
  return {
    id: RUN_CHANNEL_ID,
    title,
    subtitle: progressText,
    body: escape(body),
    data: { url },
    android: {
      ...ONGOING_OPTIONS,
      channelId: RUN_CHANNEL_ID,
      style: { type: AndroidStyle.BIGTEXT, text: escape(body) },
      progress: { max: lineCount, current: checkedCount },
    },
  };
}

export function createTimerNotification(timer, { pausedText, now }) {
  const notification = { id: `${TIMER_CHANNEL_ID}:${timer.id}`, title: escape(timer.label), data: { url: timer.url } };
  const android = { ...ONGOING_OPTIONS, channelId: TIMER_CHANNEL_ID };
  if (timer.isPaused) {
    return { ...notification, subtitle: timer.remainingText, body: pausedText, android };
  }
  const countdown = {
    showChronometer: true,
    chronometerDirection: 'down',
    timestamp: timer.endsAtMs,
    // Android removes the notification at 0:00, even when the app is closed. The value must be positive.
    timeoutAfter: Math.max(1, timer.endsAtMs - now.getTime()),
  };
  return { ...notification, android: { ...android, ...countdown } };
}
