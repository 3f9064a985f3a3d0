export const CREATE_BARCODE_TABLES = ``;
