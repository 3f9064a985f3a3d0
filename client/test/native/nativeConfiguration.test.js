import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { once } from 'es-toolkit';
import { LINK_PREFIX } from '../../src/constants/links';
import { DARK_THEME, LIGHT_THEME } from '../../src/constants/theme';
import { WIDGET_NAME } from '../../src/widgets/widgetTimeline';
import { readExpoJson } from './expoCommand';

const readConfig = once(() => readExpoJson('cli', ['config', '--type', 'introspect']));
const readIosFiles = () => readConfig()._internal.modResults.ios;
const readAndroidFiles = () => readConfig()._internal.modResults.android;
const readManifest = () => readAndroidFiles().manifest.manifest;
const readApplication = () => readManifest().application[0];

/** Returns the last segment of each android:name, for the elements that the manifest merger removes or keeps. */
function listNames(elements, { isRemoved }) {
  return elements
    .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isRemoved)
    .map(({ $: attributes }) => attributes['android:name'].split('.').at(-1))
    .sort();
}

function listLinkedPackages(workspace, platform) {
  const { modules } = readExpoJson('autolinking', ['resolve', '--platform', platform], workspace);
  const { dependencies } = readExpoJson('autolinking', ['react-native-config', '--platform', platform], workspace);
  return [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];
}

describe('iOS', () => {
  test('has usage descriptions for the camera and photos only', () => {
    const descriptions = Object.entries(readIosFiles().infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/barcodes.*recipes/),
      NSPhotoLibraryUsageDescription: expect.stringContaining('recipe'),
    });
  });

  test('the App Group is the only entitlement', () => {
    expect(readIosFiles().entitlements).toEqual({ 'com.apple.security.application-groups': ['group.app.thymeleft'] });
  });

  test('the privacy manifest declares no tracking, no collected data and the App Group defaults', () => {
    expect(readConfig().ios.privacyManifests).toEqual({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: expect.arrayContaining([
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['1C8F.1', 'CA92.1'],
        },
      ]),
    });
  });

  test('supports Live Activities without remote push', () => {
    expect(readIosFiles().infoPlist).toMatchObject({
      NSSupportsLiveActivities: true,
      ExpoWidgets_EnablePushNotifications: false,
      ExpoWidgetsAppGroupIdentifier: 'group.app.thymeleft',
    });
  });

  test('declares the medium widget under the name that the adapter uses', () => {
    const [, { widgets }] = readConfig().plugins.find((plugin) => plugin?.[0] === 'expo-widgets');

    expect(widgets).toMatchObject([{ name: WIDGET_NAME, ios: { supportedFamilies: ['systemMedium'] } }]);
  });

  test('registers the scheme of the deep links', () => {
    expect(`${readIosFiles().infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes[0]}://`).toBe(LINK_PREFIX);
  });
});

describe('Android', () => {
  test('declares only the permissions that the app uses', () => {
    expect(listNames(readManifest()['uses-permission'], { isRemoved: false })).toEqual([
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  test.each(['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])(
    'blocks %s',
    (permission) => {
      expect(listNames(readManifest()['uses-permission'], { isRemoved: true })).toContain(permission);
    },
  );

  test('removes the metrics upload of ML Kit and the start-up of Firebase', () => {
    const { provider, service } = readApplication();

    expect(listNames([...provider, ...service], { isRemoved: true })).toEqual([
      'ExpoFirebaseMessagingService',
      'FirebaseInitProvider',
      'JobInfoSchedulerService',
      'TransportBackendDiscovery',
    ]);
  });

  test.each(['android:fullBackupContent', 'android:dataExtractionRules'])('%s includes only the database', (name) => {
    const fileName = `${readApplication().$[name].replace('@xml/', '')}.xml`;
    const rules = readFileSync(join(__dirname, '../../plugins/backupRules', fileName), 'utf8');

    expect(new Set(rules.match(/<include .*>/g))).toEqual(new Set(['<include domain="file" path="SQLite" />']));
  });

  test('declares the widget under the name that the adapter uses', () => {
    expect(listNames(readApplication().receiver, { isRemoved: false })).toEqual([WIDGET_NAME]);
  });

  test('has the notification icon that the ongoing notifications name', () => {
    const resources = readApplication()['meta-data'].map(({ $: attributes }) => attributes['android:resource']);

    expect(resources).toContain('@drawable/notification_icon');
  });

  test.each([
    ['colors', LIGHT_THEME.colors.primary],
    ['colorsNight', DARK_THEME.colors.backgroundGradient[0]],
  ])('the splash background in %s is %s', (fileKey, color) => {
    expect(readAndroidFiles()[fileKey].resources.color).toContainEqual({
      $: { name: 'splashscreen_background' },
      _: color,
    });
  });
});

test.each([
  // On iOS, react-native-notify-kit would replace the notification delegate of expo-notifications.
  ['ios', 'expo-widgets', 'react-native-notify-kit'],
  ['android', 'react-native-notify-kit', 'expo-widgets'],
])('on %s, both Expo projects link %s and not %s', (platform, linkedPackage, excludedPackage) => {
  const clientPackages = listLinkedPackages('client', platform);
  const devPackages = listLinkedPackages('dev', platform);

  expect(clientPackages).toContain(linkedPackage);
  expect(devPackages).toEqual(expect.arrayContaining(clientPackages));
  expect(devPackages).not.toContain(excludedPackage);
  expect(devPackages).not.toContain('expo-updates');
});
