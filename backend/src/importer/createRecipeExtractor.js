import { Piscina } from 'piscina';
import { RecipeImportError } from './RecipeImportError.js';

const TIMEOUT_MS = 5000;
const WORKER_OPTIONS = {
  filename: new URL('extractRecipe.js', import.meta.url).href,
  name: 'extractPageRecipe',
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 10 * 60_000,
  resourceLimits: { maxOldGenerationSizeMb: 256 },
};

/** Runs extractRecipe in worker threads, so that a page that is expensive to parse cannot block other requests. */
export function createRecipeExtractor({ timeoutMs = TIMEOUT_MS } = {}) {
  const workerPool = new Piscina(WORKER_OPTIONS);

  async function extractPageRecipe(page) {
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      return await workerPool.run(page, { signal });
    } catch (error) {
      throw new RecipeImportError(signal.aborted ? `parsing exceeds timeoutMs=${timeoutMs}` : error.message, {
        cause: error,
      });
    }
  }

  return { extractPageRecipe, close: () => workerPool.destroy() };
}
