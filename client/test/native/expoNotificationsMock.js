// Adds the native modules of expo-notifications that jest-expo omits or leaves without results.
// Import this file before the library.
Object.assign(globalThis.expo.modules, {
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: { setNotificationChannelAsync: async () => null },
  ExpoNotificationPermissionsModule: { getPermissionsAsync: async () => ({ status: 'granted', canAskAgain: true }) },
});
