import './expoNotificationsMock';
import { systemState } from './expoWidgetsMock';
import { notificationState } from './androidModuleMocks';
import { render, screen, waitFor } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { AppRegistry, NativeModules, Platform } from 'react-native';
import { createPhoneServices } from '../../src/services';
import { startTestRuntime } from '../support/testRuntime';

jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: () => require('../support/sqlJsDatabase').createSqlJsDatabase().open(),
}));

// On iOS, expo-notifications logs each call that applies only to Android.
jest.spyOn(console, 'debug').mockImplementation();

/** Returns, as JSON, everything that the lock screen and the widget have received. */
function readNativeContent() {
  const androidState = [notificationState, NativeModules.AndroidWidget.drawWidgetById.mock.lastCall];
  return JSON.stringify(Platform.select({ ios: systemState, android: androidState }));
}

test(`the ${Platform.OS} entry shows onboarding and hides the splash screen without EXPO_PUBLIC_API_URL`, async () => {
  delete process.env.EXPO_PUBLIC_API_URL;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [, getRootComponent] = registerComponent.mock.calls.find(([appKey]) => appKey === 'main');
  const RootComponent = getRootComponent();

  render(<RootComponent />);

  await waitFor(() => expect(hideSplashScreen).toHaveBeenCalled());
  expect(screen.getByText("Cook it while it's good.")).toBeOnTheScreen();
});

test(`the ${Platform.OS} services handle an item, a run and a timer without an error`, async () => {
  const services = createPhoneServices({ apiUrl: undefined });
  const { actions, database } = await startTestRuntime({ services, profile: { isErrorLogEnabled: true } });

  await actions.pantry.addItems([{ name: 'Avocado' }]);
  await actions.shopping.addFoods([{ name: 'milk' }]);
  await actions.shopping.startRun('main');
  await actions.timers.startTimer({ kind: 'cooking', label: 'Rice', durationSeconds: 600, recipeId: 'paella' });

  for (const expectedText of ['Avocado', '1 left to get', 'Rice']) {
    await waitFor(() => expect(readNativeContent()).toContain(expectedText));
  }
  expect(await database.runQuery(({ errorReports }) => errorReports.listAll())).toEqual([]);
});
