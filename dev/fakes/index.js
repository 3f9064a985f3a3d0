import { createDevApiClient } from './devApiClient';
import { createFakeBarcodeScanner } from './fakeBarcodeScanner';
import { createFakeBilling } from './fakeBilling';
import { createFakeErrorMonitor } from './fakeErrorMonitor';
import { createFakeFileSystem } from './fakeFileSystem';
import { createFakeLiveDisplay } from './fakeLiveDisplay';
import { createFakeNetworkMonitor } from './fakeNetworkMonitor';
import { createFakeNotifier } from './fakeNotifier';
import { createFakePermissions } from './fakePermissions';
import { createFakePhotoPicker } from './fakePhotoPicker';
import { createFakeSharing } from './fakeSharing';
import { createFakeTokenStore } from './fakeTokenStore';
import { createFakeWidget } from './fakeWidget';

/** Returns the fakes that the preview and the tests share. With storage, their state survives a reload. */
export function createFakeServices({ clock, apiUrl, storage }) {
  const networkMonitor = createFakeNetworkMonitor({ storage });
  const tokenStore = createFakeTokenStore({ storage });
  const context = { clock, apiUrl, storage, networkMonitor, tokenStore };
  const apiClient = createDevApiClient(context);

  return {
    apiClient,
    barcodeScanner: createFakeBarcodeScanner(context),
    billing: createFakeBilling({ ...context, apiClient }),
    clock,
    errorMonitor: createFakeErrorMonitor(),
    fileSystem: createFakeFileSystem(),
    liveDisplay: createFakeLiveDisplay(context),
    networkMonitor,
    notifier: createFakeNotifier(context),
    permissions: createFakePermissions(context),
    photoPicker: createFakePhotoPicker(context),
    sharing: createFakeSharing(),
    tokenStore,
    widget: createFakeWidget(context),
  };
}
