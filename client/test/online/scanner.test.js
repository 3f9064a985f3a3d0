import { screen } from '@testing-library/react-native';
import { RESCAN_DELAY_MS } from '../../src/hooks/useBarcodeScanning';
import { PEANUT_BUTTER, renderOnlineApp, scanBarcode, setOnline, UNKNOWN_BARCODE } from '../support/onlineFixtures';
import { pressControl, runInAct, typeText } from '../support/renderApp';

const openScanner = (options) => renderOnlineApp({ route: 'Scanner', ...options });
const listItems = (app) => app.stores.pantry.getState().pantryItems;
const countScans = (app) => app.stores.device.getState().scanUsage?.scansThisMonth ?? 0;
const advanceClock = (app, durationMs) => runInAct(() => app.services.clock.advance({ seconds: durationMs / 1000 }));

describe('one item', () => {
  test('fills the name and pack size from the product, and the category and expiry from the food catalog', async () => {
    const app = await openScanner();

    await scanBarcode(app, '04252614', 'upc_e');
    expect(screen.getByText(/Open Food Facts/)).toBeOnTheScreen();
    await pressControl('Save');

    expect(listItems(app)).toMatchObject([
      {
        name: 'Crunchy spread',
        barcode: PEANUT_BUTTER.barcode,
        foodId: 'peanut_butter',
        qty: 340,
        unit: 'g',
        category: 'condiments',
        isExpiryEstimated: true,
        labelAllergens: ['peanuts', 'tree_nuts'],
      },
    ]);
  });

  test('counts the repeated detections of one scan once', async () => {
    const app = await openScanner();
    expect(screen.getByText('10 free scans left this month')).toBeOnTheScreen();

    await scanBarcode(app, PEANUT_BUTTER.barcode);

    expect(countScans(app)).toBe(1);
  });

  test('sends one lookup for a scan, without a token', async () => {
    const app = await openScanner();

    await scanBarcode(app, PEANUT_BUTTER.barcode);

    expect(app.services.apiClient.get.mock.calls).toMatchObject([
      [`/barcode/${PEANUT_BUTTER.barcode}`, { isAnonymous: true }],
    ]);
  });

  test('warns about traces of an allergen in the profile', async () => {
    await scanBarcode(await openScanner({ profile: { allergies: ['tree_nuts'] } }), PEANUT_BUTTER.barcode);

    expect(screen.getByText('Contains or may contain tree nuts')).toBeOnTheScreen();
  });

  test('remembers what the user entered for an unknown barcode', async () => {
    const app = await openScanner();
    await scanBarcode(app, UNKNOWN_BARCODE);
    await typeText('Name', 'Farm honey');
    await pressControl('Save');

    await app.navigateToRoute('Scanner');
    await scanBarcode(app, UNKNOWN_BARCODE);

    expect(screen.getByDisplayValue('Farm honey')).toBeOnTheScreen();
  });

  test('opens the form with the barcode when offline, without counting the scan', async () => {
    const app = await openScanner();
    await setOnline(app, false);

    await scanBarcode(app, PEANUT_BUTTER.barcode);

    expect(screen.getByText(`Barcode ${PEANUT_BUTTER.barcode}`)).toBeOnTheScreen();
    expect(countScans(app)).toBe(0);
  });

  test('does not count an offline scan of a remembered product', async () => {
    const app = await openScanner();
    await scanBarcode(app, PEANUT_BUTTER.barcode);
    await pressControl('Save');
    await setOnline(app, false);

    await app.navigateToRoute('Scanner');
    await scanBarcode(app, PEANUT_BUTTER.barcode);

    expect(screen.getByDisplayValue(PEANUT_BUTTER.name)).toBeOnTheScreen();
    expect(countScans(app)).toBe(1);
  });

  test('does not limit a subscriber', async () => {
    const seedData = ({ actions }) =>
      Promise.all(Array.from({ length: 10 }, () => actions.online.lookUpBarcode(UNKNOWN_BARCODE)));

    await scanBarcode(await openScanner({ hasPlus: true, seedData }), PEANUT_BUTTER.barcode);

    expect(screen.getByDisplayValue('Crunchy spread')).toBeOnTheScreen();
  });
});

describe('a whole bag', () => {
  async function scanIntoBag() {
    const app = await openScanner();
    await pressControl('Whole bag', 'radio');
    await scanBarcode(app, PEANUT_BUTTER.barcode);
    return app;
  }

  test('adds one batch for each scanned pack', async () => {
    const app = await scanIntoBag();
    await advanceClock(app, RESCAN_DELAY_MS * 2);
    await scanBarcode(app, PEANUT_BUTTER.barcode);

    await pressControl('Put 2 away');

    expect(listItems(app)).toMatchObject([{ qty: 340 }, { qty: 340 }]);
    expect(app.stores.device.getState().scannedBag).toEqual([]);
  });

  test('ignores a pack that stays in view', async () => {
    const app = await scanIntoBag();

    for (let elapsedMs = 0; elapsedMs <= RESCAN_DELAY_MS; elapsedMs += 1000) {
      await advanceClock(app, 1000);
      await scanBarcode(app, PEANUT_BUTTER.barcode);
    }

    expect(screen.getByText('1 item')).toBeOnTheScreen();
  });

  test('keeps the bag after the scanner closes', async () => {
    const app = await scanIntoBag();

    await pressControl('Back');
    await app.navigateToRoute('Scanner');

    expect(screen.getByText('Crunchy spread')).toBeOnTheScreen();
  });

  test('returns to the bag after an unknown product is saved', async () => {
    await scanBarcode(await scanIntoBag(), UNKNOWN_BARCODE);

    await typeText('Name', 'Farm honey');
    await pressControl('Save');

    expect(screen.getByRole('button', { name: 'Put it away' })).toBeOnTheScreen();
  });

  test('restores a removed product on Undo', async () => {
    await scanIntoBag();

    await pressControl('Decrease Crunchy spread');
    expect(screen.queryByText('Crunchy spread')).toBeNull();
    await pressControl('Undo');

    expect(screen.getByText('Crunchy spread')).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  const denyCamera = ({ services }) => services.permissions.setStatus('camera', 'denied');

  test('turns on the torch', async () => {
    const app = await openScanner();

    await pressControl('Turn on the light');

    expect(app.services.barcodeScanner.store.getState().camera.isTorchOn).toBe(true);
  });

  test('offers a retry when it cannot start', async () => {
    const app = await openScanner();
    await runInAct(app.services.barcodeScanner.failCamera);

    await pressControl('Try again');

    expect(app.services.barcodeScanner.store.getState().camera).not.toBeNull();
  });

  test('hides the torch button when it cannot start', async () => {
    const app = await openScanner();

    await runInAct(app.services.barcodeScanner.failCamera);

    expect(screen.queryByRole('button', { name: 'Turn on the light' })).toBeNull();
  });

  test('opens the system settings when denied', async () => {
    const app = await openScanner({ seedData: denyCamera });

    await pressControl('Open settings');

    expect(app.services.permissions.store.getState().openSettingsCount).toBe(1);
  });

  test('starts once it is allowed in the system settings', async () => {
    const app = await openScanner({ seedData: denyCamera });

    await pressControl('Open settings');
    app.services.permissions.setStatus('camera', 'granted');
    await advanceClock(app, 1000);

    expect(await screen.findByText('Hold a barcode inside the frame')).toBeOnTheScreen();
  });

  test('accepts a typed barcode when denied, once its check digit is valid', async () => {
    await openScanner({ seedData: denyCamera });
    await pressControl('Type a barcode');

    await typeText('Barcode number', '0 42100 00526 5');
    await pressControl('Look it up');
    expect(screen.getByText(/don't make a barcode/)).toBeOnTheScreen();
    await typeText('Barcode number', '0 42100 00526 4');
    await pressControl('Look it up');

    expect(await screen.findByDisplayValue('Crunchy spread')).toBeOnTheScreen();
  });
});
