import { z } from 'zod';
import { MAX_RECORD_ID_LENGTH, MAX_RECORD_LENGTH } from './limits.js';
import { SHARED_RECORD_SCHEMAS } from './sharedRecordSchemas.js';
import { SHARED_TABLES } from './sharedTables.js';

const envelopeSchema = z.object({
  table: z.enum(SHARED_TABLES),
  // PostgreSQL cannot store a NUL character or a lone surrogate in a key.
  id: z
    .string()
    .max(MAX_RECORD_ID_LENGTH)
    .regex(/^[^\0\uD800-\uDFFF]+$/u),
  updatedAt: z.iso.datetime({ precision: 3 }).refine((instant) => Date.parse(instant) >= 0),
  fields: z.looseObject({}).nullable(),
});

/**
 * Converts a row of a shared table to its wire format. A tombstone has null fields, so a deleted row leaves no content.
 */
export function toSyncRecord(table, { id, updatedAt, deletedAt, ...fields }) {
  return { table, id, updatedAt, fields: deletedAt ? null : fields };
}

/** Returns the record without unknown fields, or null if it is invalid or too large. */
export function parseSyncRecord(value) {
  const record = envelopeSchema.safeParse(value).data ?? null;
  if (!record?.fields) {
    return record;
  }
  const row = SHARED_RECORD_SCHEMAS[record.table].safeParse({ ...record.fields, id: record.id }).data;
  if (!row || JSON.stringify(row).length > MAX_RECORD_LENGTH) {
    return null;
  }
  return toSyncRecord(record.table, { ...row, updatedAt: record.updatedAt });
}
