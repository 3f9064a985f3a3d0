const withBackupRules = require('./plugins/withBackupRules');
const withoutGoogleTelemetry = require('./plugins/withoutGoogleTelemetry');
const withoutRemotePush = require('./plugins/withoutRemotePush');

const APP_ID = 'app.thymeleft';
const BRAND_GREEN = '#2E7D32';
const DARK_BACKGROUND = '#0D1117';

// Paths are absolute because a second Expo project extends this configuration.
const MARK_PATH = require.resolve('./assets/mark.png');
const WIDGET_FONT_PATHS = ['500Medium', '700Bold', '800ExtraBold'].map((weight) =>
  require.resolve(`@expo-google-fonts/plus-jakarta-sans/${weight}/PlusJakartaSans_${weight}.ttf`),
);

const CAMERA_OPTIONS = {
  cameraPermission: 'Thyme Left uses the camera to scan barcodes and to take photos of your recipes.',
  microphonePermission: false,
};

const WIDGET = { name: 'KitchenWidget', description: 'Your streak, and the food to use next.' };
const WIDGET_TITLE = 'Use next';

/** Expo's template or a library declares each of these, and the app uses none. */
const BLOCKED_PERMISSIONS = [
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

/** The reasons that React Native and the Expo modules declare. 1C8F.1 is the App Group that the widget reads. */
const REASONS_BY_API_CATEGORY = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['1C8F.1', 'CA92.1'],
};

module.exports = {
  name: 'Thyme Left',
  slug: 'thyme-left',
  version: require('./package.json').version,
  scheme: 'thymeleft',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: require.resolve('./assets/icon.png'),
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: MARK_PATH, monochromeImage: MARK_PATH, backgroundColor: BRAND_GREEN },
    permissions: ['android.permission.POST_NOTIFICATIONS', 'android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: BLOCKED_PERMISSIONS,
  },
  plugins: [
    // Mods run in reverse order, so this one runs after the plugins that add the push entitlement.
    withoutRemotePush,
    withoutGoogleTelemetry,
    withBackupRules,
    ['expo-camera', { ...CAMERA_OPTIONS, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      { ...CAMERA_OPTIONS, photosPermission: 'Thyme Left adds the photo you pick to your recipe.' },
    ],
    ['expo-notifications', { icon: require.resolve('./assets/notification-icon.png'), color: BRAND_GREEN }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: MARK_PATH,
        imageWidth: 240,
        backgroundColor: BRAND_GREEN,
        dark: { image: MARK_PATH, backgroundColor: DARK_BACKGROUND },
      },
    ],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APP_ID}.widgets`,
        groupIdentifier: `group.${APP_ID}`,
        widgets: [
          {
            ...WIDGET,
            displayName: WIDGET_TITLE,
            ios: { supportedFamilies: ['systemMedium'], contentMarginsDisabled: true },
          },
        ],
      },
    ],
    [
      'react-native-android-widget',
      {
        fonts: WIDGET_FONT_PATHS,
        widgets: [
          {
            ...WIDGET,
            label: WIDGET_TITLE,
            minWidth: '250dp',
            minHeight: '110dp',
            targetCellWidth: 4,
            targetCellHeight: 2,
            resizeMode: 'horizontal',
            // The shortest period that Android allows.
            updatePeriodMillis: 30 * 60 * 1000,
          },
        ],
      },
    ],
  ],
};
