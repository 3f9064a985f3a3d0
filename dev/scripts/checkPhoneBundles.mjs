// Exports the production entry as Hermes bytecode for both phones, and checks what each export contains.
import assert from 'node:assert/strict';
import { readFileSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { sumBy } from 'es-toolkit';
import { REPOSITORY_DIRECTORY } from './repositoryDirectory.mjs';
import { runExpo } from './runExpo.mjs';

const MAX_EXPORT_MEGABYTES = 9;
const DEV_ONLY_SOURCE_PATTERN = /^\/dev\/|\/node_modules\/(@thyme-left\/dev|react-native-web|react-dom)\//;

function listFilePaths(directory) {
  return readdirSync(directory, { recursive: true })
    .map((relativePath) => join(directory, relativePath))
    .filter((path) => statSync(path).isFile());
}

function checkExport(platform) {
  const outputDirectory = join(REPOSITORY_DIRECTORY, 'client/dist', platform);
  // The Hermes compiler for Linux runs only on x64.
  const bytecodeOptions = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  runExpo('client', [
    'export',
    '--platform',
    platform,
    '--output-dir',
    outputDirectory,
    '--source-maps',
    ...bytecodeOptions,
  ]);

  const filePaths = listFilePaths(outputDirectory);
  const sourceMapPath = filePaths.find((path) => path.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const megabytes =
    sumBy(
      filePaths.filter((path) => path !== sourceMapPath),
      (path) => statSync(path).size,
    ) / 1e6;

  assert.ok(sources.includes('/client/index.js'), `the ${platform} source map does not list the production entry`);
  assert.deepEqual(
    sources.filter((source) => DEV_ONLY_SOURCE_PATTERN.test(source)),
    [],
  );
  assert.ok(
    megabytes < MAX_EXPORT_MEGABYTES,
    `the ${platform} export is ${megabytes} MB, above ${MAX_EXPORT_MEGABYTES} MB`,
  );
  console.log(`${platform}: ${megabytes.toFixed(2)} MB with assets, ${sources.length} modules, none from dev/`);
}

checkExport('android');
checkExport('ios');
