import { addBagEntry, createScanDraft, listBagDrafts, recordScan, setBagEntryCount } from '@thyme-left/domain/barcodes';
import { readDeviceValue, saveDeviceValue } from './deviceValues';
import { addPantryBatches, createDomainContext } from './pantryWrites';

const LOOKUP_TIMEOUT_MS = 5000;
const UNCOUNTED_STATUSES = ['offline', 'unavailable'];

export function createBarcodeActions(context) {
  const { database, services, stores } = context;

  async function fetchProduct(barcode) {
    try {
      const product = await services.apiClient.get(`/barcode/${barcode}`, {
        isAnonymous: true,
        timeout: LOOKUP_TIMEOUT_MS,
      });
      return { product, status: 'found' };
    } catch (error) {
      if (error.code === 'product_not_found') {
        return { product: null, status: 'notFound' };
      }
      return { product: null, status: stores.network.getState().isOnline ? 'unavailable' : 'offline' };
    }
  }

  /**
   * Resolves to { status, product, draft }. status is 'found', 'remembered', 'notFound', 'offline' or 'unavailable'.
   * A lookup that the backend does not answer does not count toward the month's scans.
   */
  async function lookUpBarcode(barcode) {
    const { product, status: lookupStatus } = await fetchProduct(barcode);
    const { result: scan } = await database.runTransaction(async (repositories) => {
      const rememberedProduct = await repositories.rememberedProducts.getById(barcode);
      const status = rememberedProduct ? 'remembered' : lookupStatus;
      if (!UNCOUNTED_STATUSES.includes(lookupStatus)) {
        const scanUsage = await readDeviceValue(repositories, 'scanUsage');
        await saveDeviceValue(repositories, 'scanUsage', recordScan(scanUsage, createDomainContext(context).today));
      }
      return { status, product, draft: createScanDraft({ barcode, product, rememberedProduct }) };
    });
    return scan;
  }

  function updateBag(changeBag) {
    return database.runTransaction(async (repositories) => {
      await saveDeviceValue(repositories, 'scannedBag', changeBag(await readBag(repositories)));
    });
  }

  function addBagToPantry() {
    return database.runTransaction(async (repositories) => {
      const items = await addPantryBatches(repositories, listBagDrafts(await readBag(repositories)), context);
      await saveDeviceValue(repositories, 'scannedBag', []);
      return items;
    });
  }

  return {
    lookUpBarcode,
    addToBag: (draft) => updateBag((bag) => addBagEntry(bag, draft)),
    setBagCount: (barcode, count) => updateBag((bag) => setBagEntryCount(bag, barcode, count)),
    addBagToPantry,
  };
}

/** The bag is stored, so that it survives leaving the scanner and restarting the app. */
async function readBag(repositories) {
  return (await readDeviceValue(repositories, 'scannedBag')) ?? [];
}
