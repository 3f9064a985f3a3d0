export { MAX_CLOCK_SKEW_MS, MAX_PULL_RECORDS, MAX_PUSH_BYTES, MAX_PUSH_RECORDS, MAX_RECORD_LENGTH } from './limits.js';
export { pullQuerySchema, pushRequestSchema } from './requestSchemas.js';
export { SHARED_RECORD_SCHEMAS } from './sharedRecordSchemas.js';
export { SHARED_TABLES } from './sharedTables.js';
export { parseSyncRecord, toSyncRecord } from './syncRecord.js';
