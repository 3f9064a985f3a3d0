import { readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';
import { REPOSITORY_DIRECTORY } from './repositoryDirectory.mjs';
import { runExpo } from './runExpo.mjs';

const OUTPUT_DIRECTORY = join(REPOSITORY_DIRECTORY, 'dev/dist');

/** Exports the browser preview in production mode and returns a server that serves it on port. */
export function servePreviewExport({ port, apiUrl }) {
  runExpo('dev', ['export', '--platform', 'web']);
  writeApiUrl(apiUrl);
  const serveFile = sirv(OUTPUT_DIRECTORY, { single: true, maxAge: 3600 });
  return createServer(serveFile).listen(port, 'localhost');
}

/** The page carries the address, because Metro's cache keeps the EXPO_PUBLIC_API_URL of an earlier export. */
function writeApiUrl(apiUrl) {
  const pagePath = join(OUTPUT_DIRECTORY, 'index.html');
  const script = `<script>window.previewApiUrl = ${JSON.stringify(apiUrl)};</script>`;
  writeFileSync(pagePath, readFileSync(pagePath, 'utf8').replace('</head>', `${script}</head>`));
}
