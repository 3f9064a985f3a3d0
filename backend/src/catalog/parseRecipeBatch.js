import { parseBatch } from './parseBatch.js';
import { parseRecipeLine } from './parseRecipeLine.js';

/** The task of a worker thread in loadRecipeCatalog. */
export function parseRecipeBatch(batch) {
  return parseBatch(batch, parseRecipeLine);
}
