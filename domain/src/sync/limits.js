export const MAX_PUSH_RECORDS = 200;
export const MAX_PUSH_BYTES = 1024 * 1024;
export const MAX_PULL_RECORDS = 500;
/** The maximum length of a record's fields as JSON. At 3 UTF-8 bytes for each code unit, it still fits in one push. */
export const MAX_RECORD_LENGTH = 256 * 1024;
export const MAX_RECORD_ID_LENGTH = 300;
/** How far an updatedAt may be ahead of the server's clock. */
export const MAX_CLOCK_SKEW_MS = 10_000;
