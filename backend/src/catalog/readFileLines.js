import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { DecodeStream } from 'encoding-sniffer';
import { noop } from 'es-toolkit';
import { MAX_LINE_LENGTH } from './parseBatch.js';

function openTextStream(filePath) {
  const decompressors = /\.gz$/i.test(filePath) ? [createGunzip()] : [];
  // pipeline destroys the last stream with any error, so the error reaches its reader and needs no callback.
  return pipeline(createReadStream(filePath), ...decompressors, new DecodeStream({ defaultEncoding: 'utf-8' }), noop);
}

/**
 * Yields the lines of a plain or gzipped (.gz) text file. Unlike node:readline it needs bounded memory: it stops
 * buffering a line once the line is longer than MAX_LINE_LENGTH.
 */
export async function* readFileLines(filePath) {
  let partialLine = '';
  try {
    for await (const chunk of openTextStream(filePath)) {
      const lines = chunk.split('\n');
      lines[0] = partialLine.length > MAX_LINE_LENGTH ? partialLine : partialLine + lines[0];
      partialLine = lines.pop();
      yield* lines;
    }
  } catch (error) {
    throw new Error(`Cannot read ${filePath}: ${error.message}`, { cause: error });
  }
  yield partialLine;
}
