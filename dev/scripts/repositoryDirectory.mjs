import { resolve } from 'node:path';

export const REPOSITORY_DIRECTORY = resolve(import.meta.dirname, '../..');
