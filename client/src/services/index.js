import { randomUUID } from 'expo-crypto';
import { createApiClient } from './apiClient';
import { createBarcodeScanner } from './barcodeScanner';
import { createBilling } from './billing';
import { createClock } from './clock';
import { createDatabaseService } from './database';
import { createErrorMonitor } from './errorMonitor';
import { createFileSystem } from './fileSystem';
import { createIdleScheduler } from './idleScheduler';
import { createLiveDisplay } from './liveDisplay';
import { readDeviceLocale } from './locale';
import { createNetworkMonitor } from './networkMonitor';
import { createNotifier } from './notifier';
import { createPermissions } from './permissions';
import { createPhotoPicker } from './photoPicker';
import { createSharing } from './sharing';
import { createTokenStore } from './tokenStore';
import { createWidget } from './widget';

/** Returns the real adapters for the phone and for the backend at apiUrl. */
export function createPhoneServices({ apiUrl }) {
  const clock = createClock();
  const tokenStore = createTokenStore();
  return {
    apiClient: createApiClient({ apiUrl, tokenStore }),
    barcodeScanner: createBarcodeScanner(),
    billing: createBilling(),
    clock,
    createId: randomUUID,
    database: createDatabaseService(),
    errorMonitor: createErrorMonitor(),
    fileSystem: createFileSystem(),
    idleScheduler: createIdleScheduler(),
    liveDisplay: createLiveDisplay({ clock }),
    locale: readDeviceLocale(),
    networkMonitor: createNetworkMonitor(),
    notifier: createNotifier(),
    permissions: createPermissions(),
    photoPicker: createPhotoPicker(),
    sharing: createSharing(),
    tokenStore,
    widget: createWidget({ clock }),
  };
}
