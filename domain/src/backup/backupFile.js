import { z } from 'zod';
import { scanUsageSchema } from '../barcodes/scanAllowance.js';
import { BACKUP_RECORD_SCHEMAS } from './backupTables.js';

const BACKUP_FORMAT = 'thyme-left-backup';
const BACKUP_VERSION = 1;
const BYTES_PER_MEGABYTE = 1_000_000;

export const MAX_BACKUP_MEGABYTES = 100;

const envelopeSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  createdAt: z.iso.datetime(),
  scanUsage: scanUsageSchema.nullable().default(null),
  tables: z.looseObject({}),
});

/** code is 'oversized', 'foreign', 'newer' or 'damaged'. */
export class BackupError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'BackupError';
    this.code = code;
  }
}

export function assertBackupSize(byteCount) {
  if (byteCount > MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new BackupError('oversized', `backup of ${byteCount} bytes exceeds ${MAX_BACKUP_MEGABYTES} MB`);
  }
}

/** Returns the text of a backup file. Throws rather than write a file that is too large to restore. */
export function serializeBackup({ tables, scanUsage, now }) {
  const text = JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: now.toISOString(),
    scanUsage,
    tables,
  });
  assertBackupSize(new TextEncoder().encode(text).length);
  return text;
}

/** Returns { createdAt, scanUsage, tables } with every row validated, or throws a BackupError. */
export function parseBackup(text) {
  const content = parseJson(text);
  if (content?.format !== BACKUP_FORMAT) {
    throw new BackupError('foreign', `format is not "${BACKUP_FORMAT}"`);
  }
  if (content.version > BACKUP_VERSION) {
    throw new BackupError('newer', `version ${content.version} is newer than supported version ${BACKUP_VERSION}`);
  }
  const { createdAt, scanUsage, tables } = parsePart(envelopeSchema, content, 'envelope');
  const tableEntries = Object.keys(BACKUP_RECORD_SCHEMAS).map((tableName) => [
    tableName,
    parseRows(tableName, tables[tableName]),
  ]);
  return { createdAt, scanUsage, tables: Object.fromEntries(tableEntries) };
}

function parseJson(text) {
  try {
    // trim also removes the byte order mark that some editors add.
    return JSON.parse(text.trim());
  } catch (error) {
    throw new BackupError(text.includes(BACKUP_FORMAT) ? 'damaged' : 'foreign', 'text is not valid JSON', {
      cause: error,
    });
  }
}

function parseRows(tableName, value) {
  const rows = parsePart(z.array(z.unknown()), value, tableName).map((row, index) =>
    parsePart(BACKUP_RECORD_SCHEMAS[tableName], row, `${tableName}[${index}]`),
  );
  if (new Set(rows.map((row) => row.id)).size !== rows.length) {
    throw new BackupError('damaged', `${tableName} has a duplicate id`);
  }
  return rows;
}

function parsePart(schema, value, partName) {
  const { data, error } = schema.safeParse(value);
  if (error) {
    throw new BackupError('damaged', `${partName} is invalid: ${z.prettifyError(error)}`);
  }
  return data;
}
