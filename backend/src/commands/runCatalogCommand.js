import { parseArgs } from 'node:util';
import { throttle } from 'es-toolkit';
import { readFileLines } from '../catalog/readFileLines.js';
import { runCommand, runWithDatabase } from './runCommand.js';

const PROGRESS_INTERVAL_MS = 2000;

function formatCounts({ loadedCount, skippedCount }) {
  return `${loadedCount.toLocaleString('en-US')} loaded, ${skippedCount.toLocaleString('en-US')} skipped`;
}

/** Runs `npm run catalog:<catalogName> -- <file>`. Progress and skipped rows go to stderr, the summary to stdout. */
export function runCatalogCommand(catalogName, loadLines) {
  return runCommand(async () => {
    const { positionals } = parseArgs({ allowPositionals: true });
    if (positionals.length !== 1) {
      throw new Error(`Usage: npm run catalog:${catalogName} -- <file>`);
    }
    const [filePath] = positionals;
    const listeners = {
      onSkip: ({ lineNumber, cause }) => console.error(`Skipped line ${lineNumber}: ${cause}`),
      onProgress: throttle((counts) => console.error(formatCounts(counts)), PROGRESS_INTERVAL_MS, {
        edges: ['leading'],
      }),
      onIndexStart: () => console.error('Building the search index'),
    };
    const result = await runWithDatabase((pool) => loadLines(pool, readFileLines(filePath), listeners));
    if (result.loadedCount === 0) {
      throw new Error(`${filePath} contains no valid ${catalogName}: ${formatCounts(result)}`);
    }
    console.log(
      `${formatCounts(result)}. The catalog has ${result.catalogSize.toLocaleString('en-US')} ${catalogName}.`,
    );
  });
}
