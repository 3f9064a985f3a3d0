import { Readable } from 'node:stream';
import { uniqBy } from 'es-toolkit';

const MAX_BATCH_LINE_COUNT = 2000;
const MAX_BATCH_TEXT_LENGTH = 150_000;
/** Batches are parsed ahead of the one that PostgreSQL is storing. This limit bounds the loader's memory. */
const MAX_PENDING_BATCH_COUNT = 6;

async function* generateBatches(lines) {
  let batch = [];
  let textLength = 0;
  let lineNumber = 0;
  for await (const line of lines) {
    lineNumber += 1;
    if (line.trim() !== '') {
      batch.push({ line, lineNumber });
      textLength += line.length;
    }
    if (batch.length >= MAX_BATCH_LINE_COUNT || textLength >= MAX_BATCH_TEXT_LENGTH) {
      yield batch;
      batch = [];
      textLength = 0;
    }
  }
  yield batch;
}

/**
 * Streams lines through parseLines (see parseBatch) into storeRows, in order, and returns
 * { loadedCount, skippedCount }. Of the rows that share a key, the last one is kept.
 */
export async function loadRows(lines, { parseLines, getKey, storeRows, onSkip, onProgress }) {
  const counts = { loadedCount: 0, skippedCount: 0 };
  const results = Readable.from(generateBatches(lines)).map(parseLines, { concurrency: MAX_PENDING_BATCH_COUNT });
  for await (const { rows, skippedLines } of results) {
    await storeRows(uniqBy(rows.toReversed(), getKey));
    skippedLines.forEach((skippedLine) => onSkip?.(skippedLine));
    counts.loadedCount += rows.length;
    counts.skippedCount += skippedLines.length;
    onProgress?.(counts);
  }
  return counts;
}
