import { notifyManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { Platform, ReactNativeVersion } from 'react-native';
import { setUpTests } from 'react-native-reanimated';
import { failOnConsoleErrors } from './failOnConsoleErrors';

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// Jest has no layout engine. These sizes make a FlashList render its first 20 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

// The preset reports version 1000, which makes libraries take the paths for old releases.
Platform.constants.reactNativeVersion = ReactNativeVersion;

// By default a query reports its result in a timeout, which can run after the act() that started it has ended.
notifyManager.setScheduler(queueMicrotask);

// The library's own cleanup first yields to the event loop, where a component's timeout would update it outside act().
afterEach(cleanupAsync);
failOnConsoleErrors();

setUpTests();
configure({ asyncUtilTimeout: 15_000 });
