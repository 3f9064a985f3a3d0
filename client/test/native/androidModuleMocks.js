// Replaces the native modules of react-native-notify-kit and react-native-android-widget. Their JavaScript,
// with its validation, still runs. Import this file before either library.
import { AppRegistry, NativeModules } from 'react-native';

/** What Android keeps outside the app's process. The two settings are 1 when granted and 0 when denied. */
export const notificationState = {};

export function resetNotificationState() {
  Object.assign(notificationState, {
    channels: [],
    displayedById: {},
    lastTap: null,
    authorizationStatus: 1,
    alarm: 1,
  });
}

NativeModules.NotifeeApiModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
  openAlarmPermissionSettings: jest.fn(),
  async createChannels(channels) {
    notificationState.channels = channels;
  },
  async displayNotification(notification) {
    notificationState.displayedById[notification.id] = notification;
  },
  async cancelAllNotificationsWithIds([id]) {
    delete notificationState.displayedById[id];
  },
  async getDisplayedNotifications() {
    return Object.values(notificationState.displayedById).map((notification) => ({ notification }));
  },
  async getInitialNotification() {
    const { lastTap } = notificationState;
    notificationState.lastTap = null;
    return lastTap;
  },
  async getNotificationSettings() {
    return { authorizationStatus: notificationState.authorizationStatus, android: { alarm: notificationState.alarm } };
  },
};

NativeModules.AndroidWidget = {
  getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1 }],
  drawWidgetById: jest.fn(),
};

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

/** Runs the latest task that was registered as taskName, as Android does while the app is not in the foreground. */
export function runHeadlessTask(taskName, data) {
  const [, provideTask] = registerHeadlessTask.mock.calls.findLast(([name]) => name === taskName);
  return provideTask()(data);
}

resetNotificationState();
