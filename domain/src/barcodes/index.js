export { BARCODE_TYPES, inferBarcodeType, normalizeBarcode } from './normalizeBarcode.js';
export { countScansLeft, FREE_SCANS_PER_MONTH, recordScan } from './scanAllowance.js';
