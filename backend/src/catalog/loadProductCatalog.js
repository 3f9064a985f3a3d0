import { countCatalogProducts, upsertCatalogProducts } from '../repository/catalogProductRepository.js';
import { createProductParser } from './createProductParser.js';
import { loadRows } from './loadRows.js';
import { parseBatch } from './parseBatch.js';

/** Loads the lines of an Open Food Facts export, with the listeners and the result of loadRecipeCatalog. */
export async function loadProductCatalog(pool, lines, listeners = {}) {
  const parseProductLine = createProductParser();
  const counts = await loadRows(lines, {
    ...listeners,
    parseLines: (batch) => parseBatch(batch, parseProductLine),
    getKey: (row) => row.barcode,
    storeRows: (rows) => upsertCatalogProducts(pool, rows),
  });
  return { ...counts, catalogSize: await countCatalogProducts(pool) };
}
