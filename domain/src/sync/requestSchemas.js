import { z } from 'zod';
import { MAX_PUSH_RECORDS } from './limits.js';

/** Each record is validated on its own by parseSyncRecord, so that an invalid one does not fail its batch. */
export const pushRequestSchema = z.object({
  householdId: z.uuid(),
  records: z.array(z.unknown()).max(MAX_PUSH_RECORDS),
});

export const pullQuerySchema = z.object({
  householdId: z.uuid().optional(),
  since: z.coerce.number().int().nonnegative().default(0),
});
