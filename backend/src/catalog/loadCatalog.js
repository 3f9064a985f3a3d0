import { Piscina } from 'piscina';
import { countCatalogProducts, upsertCatalogProducts } from '../repository/catalogProductRepository.js';
import { upsertCatalogRecipes } from '../repository/catalogRecipeRepository.js';
import { countSearchableRecipes } from '../repository/recipeSearchRepository.js';
import { rebuildSearchIndex } from '../repository/searchIndexRepository.js';
import { createProductParser } from './createProductParser.js';
import { loadRows } from './loadRows.js';
import { parseBatch } from './parseBatch.js';

/** Parsing and analyzing recipes is CPU-bound, so it runs in worker threads. */
const WORKER_OPTIONS = {
  filename: new URL('parseRecipeBatch.js', import.meta.url).href,
  name: 'parseRecipeBatch',
  minThreads: 2,
  maxThreads: 2,
  resourceLimits: { maxOldGenerationSizeMb: 128, maxYoungGenerationSizeMb: 24 },
};

/**
 * Loads lines of schema.org Recipe JSON and rebuilds the search index. listeners may have onSkip, onProgress and
 * onIndexStart. Returns { loadedCount, skippedCount, catalogSize }.
 */
export async function loadRecipes(pool, lines, listeners = {}) {
  const workerPool = new Piscina(WORKER_OPTIONS);
  const counts = await loadRows(lines, {
    ...listeners,
    parseLines: (batch) => workerPool.run(batch),
    getKey: (row) => row.id,
    storeRows: (rows) => upsertCatalogRecipes(pool, rows),
  }).finally(() => workerPool.destroy());
  listeners.onIndexStart?.();
  await rebuildSearchIndex(pool);
  return { ...counts, catalogSize: await countSearchableRecipes(pool) };
}

/** Loads the lines of an Open Food Facts export, with the listeners and the result of loadRecipes. */
export async function loadProducts(pool, lines, listeners = {}) {
  const parseProductLine = createProductParser();
  const counts = await loadRows(lines, {
    ...listeners,
    parseLines: (batch) => parseBatch(batch, parseProductLine),
    getKey: (row) => row.barcode,
    storeRows: (rows) => upsertCatalogProducts(pool, rows),
  });
  return { ...counts, catalogSize: await countCatalogProducts(pool) };
}
