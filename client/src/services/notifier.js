import { parseReminderId } from '@thyme-left/domain/reminders';
import * as Notifications from 'expo-notifications';

// iOS truncates a trigger to whole seconds and rejects one that is then in the past.
const MIN_LEAD_TIME_MS = 2000;
const URGENT_KINDS = ['expiry', 'cookingTimer', 'restTimer'];
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** Delivers local notifications. The kind in a reminder's id is its Android channel. */
export function createNotifier() {
  let lastTapKey = null;

  /** Must finish before the permission request, which Android shows only once a channel exists. */
  async function configure(channelNameByKind) {
    Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
    for (const [kind, name] of Object.entries(channelNameByKind)) {
      const { HIGH, DEFAULT } = Notifications.AndroidImportance;
      await Notifications.setNotificationChannelAsync(kind, {
        name,
        importance: URGENT_KINDS.includes(kind) ? HIGH : DEFAULT,
      });
    }
  }

  /** Replaces a pending notification that has the same id. */
  async function schedule(id, dueDate, { title, body }) {
    const date = new Date(Math.max(dueDate, Date.now() + MIN_LEAD_TIME_MS));
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: parseReminderId(id).kind },
    });
  }

  /** Calls listener(id) for each tap, starting with the one that launched the app. Returns the unsubscribe function. */
  function subscribeToTaps(listener) {
    function handleResponse({ notification }) {
      const tapKey = `${notification.request.identifier} ${notification.date}`;
      Notifications.clearLastNotificationResponse();
      // Android can deliver one response twice.
      if (tapKey !== lastTapKey) {
        lastTapKey = tapKey;
        listener(notification.request.identifier);
      }
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      handleResponse(launchResponse);
    }
    return () => subscription.remove();
  }

  return {
    configure,
    schedule,
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),
    subscribeToTaps,
  };
}
