// Writes client/src/constants/licenses.json: the licence and copyright notice of each library that the app depends on.
import { existsSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { REPOSITORY_DIRECTORY } from './repositoryDirectory.mjs';

const OUTPUT_PATH = join(REPOSITORY_DIRECTORY, 'client/src/constants/licenses.json');
const COPYRIGHT_PATTERN = /^\s*(Copyright (\(c\)|©|\d{4}).*)$/im;

function readManifest(directory) {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
}

function describeLibrary(name) {
  const directory = ['client/node_modules', 'node_modules']
    .map((parent) => join(REPOSITORY_DIRECTORY, parent, name))
    .find(existsSync);
  const licenseFileName = readdirSync(directory).find((fileName) => /^licen[cs]e/i.test(fileName));
  const licenseText = licenseFileName ? readFileSync(join(directory, licenseFileName), 'utf8') : '';
  return {
    name,
    license: readManifest(directory).license,
    copyright: licenseText.match(COPYRIGHT_PATTERN)?.[1].trim() ?? null,
  };
}

const libraryNames = ['client', 'domain']
  .flatMap((workspace) => Object.keys(readManifest(join(REPOSITORY_DIRECTORY, workspace)).dependencies))
  .filter((name) => !name.startsWith('@thyme-left/'));
const libraries = [...new Set(libraryNames)].sort().map(describeLibrary);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(libraries, null, 2)}\n`);
