// Exports the browser preview in production mode and serves it on PORT.
import { createServer } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';
import { REPOSITORY_DIRECTORY } from './repositoryDirectory.mjs';
import { runExpo } from './runExpo.mjs';

runExpo('dev', ['export', '--platform', 'web']);

const serveFile = sirv(join(REPOSITORY_DIRECTORY, 'dev/dist'), { single: true, maxAge: 3600 });
createServer(serveFile).listen(Number(process.env.PORT), 'localhost');
