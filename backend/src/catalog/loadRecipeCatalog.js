import { Piscina } from 'piscina';
import { upsertCatalogRecipes } from '../repository/catalogRecipeRepository.js';
import { countSearchableRecipes } from '../repository/recipeSearchRepository.js';
import { rebuildSearchIndex } from '../repository/searchIndexRepository.js';
import { loadRows } from './loadRows.js';

/** Parsing and analyzing recipes is CPU-bound, so it runs in worker threads. Each needs about 100 MB. */
const WORKER_OPTIONS = {
  filename: new URL('parseRecipeBatch.js', import.meta.url).href,
  name: 'parseRecipeBatch',
  minThreads: 1,
  maxThreads: 3,
  idleTimeout: Infinity,
  resourceLimits: { maxOldGenerationSizeMb: 80, maxYoungGenerationSizeMb: 12 },
};

/**
 * Loads lines of schema.org Recipe JSON and rebuilds the search index. listeners may have onSkip, onProgress and
 * onIndexStart. Returns { loadedCount, skippedCount, catalogSize }.
 */
export async function loadRecipeCatalog(pool, lines, listeners = {}) {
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
