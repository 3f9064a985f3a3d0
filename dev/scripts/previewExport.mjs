import { createServer } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';
import { REPOSITORY_DIRECTORY } from './repositoryDirectory.mjs';
import { runExpo } from './runExpo.mjs';

/** Exports the browser preview in production mode and returns a server that serves it on port. */
export function servePreviewExport(port) {
  runExpo('dev', ['export', '--platform', 'web']);
  const serveFile = sirv(join(REPOSITORY_DIRECTORY, 'dev/dist'), { single: true, maxAge: 3600 });
  return createServer(serveFile).listen(port, 'localhost');
}
