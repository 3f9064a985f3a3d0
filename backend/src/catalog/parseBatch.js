import { InvalidRowError } from './InvalidRowError.js';

export const MAX_LINE_LENGTH = 1_000_000;

/**
 * Returns { rows, skippedLines } for a batch of { line, lineNumber }. parseLine returns a row, returns null for a line
 * that holds none, or throws InvalidRowError, which becomes an entry of { lineNumber, cause } in skippedLines.
 */
export function parseBatch(batch, parseLine) {
  const rows = [];
  const skippedLines = [];
  for (const { line, lineNumber } of batch) {
    try {
      if (line.length > MAX_LINE_LENGTH) {
        throw new InvalidRowError(`line exceeds maxLineLength=${MAX_LINE_LENGTH}`);
      }
      rows.push(parseLine(line));
    } catch (error) {
      if (!(error instanceof InvalidRowError)) {
        throw error;
      }
      skippedLines.push({ lineNumber, cause: error.message });
    }
  }
  return { rows: rows.filter(Boolean), skippedLines };
}
