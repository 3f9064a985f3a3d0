import { differenceBy } from 'es-toolkit';
import notifee, {
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
} from 'react-native-notify-kit';
import {
  RUN_CHANNEL_ID,
  TIMER_CHANNEL_ID,
  createRunNotification,
  createTimerNotification,
} from '../widgets/android/ongoingNotifications';

// Android can hide a channel of lower importance from the lock screen. Without a sound option, it is silent.
const CHANNEL_OPTIONS = {
  importance: AndroidImportance.DEFAULT,
  visibility: AndroidVisibility.PUBLIC,
  vibration: false,
};

/** Shows the grocery run and the cooking timers as ongoing notifications. A content of null removes them. */
export function createLiveDisplay({ clock }) {
  const tapListeners = new Set();

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS && tapListeners.size > 0) {
      tapListeners.forEach((listener) => listener(detail.notification.data.url));
      // The library also keeps each tap for getInitialNotification, which would repeat it at the next launch.
      await notifee.getInitialNotification();
    }
  }

  function subscribeToTaps(listener) {
    tapListeners.add(listener);
    const unsubscribe = notifee.onForegroundEvent(handleEvent);
    return () => {
      tapListeners.delete(listener);
      unsubscribe();
    };
  }

  function showTimers(content) {
    const notifications = content?.timers.map((timer) =>
      createTimerNotification(timer, { pausedText: content.pausedText, now: clock.now() }),
    );
    return replaceNotifications(TIMER_CHANNEL_ID, notifications ?? []);
  }

  // This handler must exist before the app renders, because Android can start the bundle without an activity.
  notifee.onBackgroundEvent(handleEvent);

  return {
    configure: createChannels,
    showGroceryRun: (content) => replaceNotifications(RUN_CHANNEL_ID, content ? [createRunNotification(content)] : []),
    showTimers,
    getLaunchUrl: async () => (await notifee.getInitialNotification())?.notification?.data?.url ?? null,
    subscribeToTaps,
    canScheduleExactAlarms,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  };
}

function createChannels(channelNameById) {
  return notifee.createChannels(
    Object.entries(channelNameById).map(([id, name]) => ({ id, name, ...CHANNEL_OPTIONS })),
  );
}

/** Makes notifications the only ones of channelId, including those that an earlier process displayed. */
async function replaceNotifications(channelId, notifications) {
  const displayedNotifications = (await notifee.getDisplayedNotifications())
    .map(({ notification }) => notification)
    .filter(({ android }) => android.channelId === channelId);

  for (const { id } of differenceBy(displayedNotifications, notifications, (notification) => notification.id)) {
    await notifee.cancelDisplayedNotification(id);
  }
  // displayNotification rejects without the permission.
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.AUTHORIZED) {
    await Promise.all(notifications.map((notification) => notifee.displayNotification(notification)));
  }
}

async function canScheduleExactAlarms() {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}
