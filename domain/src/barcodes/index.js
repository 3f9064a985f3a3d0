export { createScanDraft, REMEMBERED_PRODUCT_FIELDS } from './createScanDraft.js';
export { BARCODE_TYPES, inferBarcodeType, normalizeBarcode } from './normalizeBarcode.js';
export { countScansLeft, mergeScanUsage, recordScan } from './scanAllowance.js';
export { addBagEntry, listBagDrafts, setBagEntryCount } from './scannedBag.js';
