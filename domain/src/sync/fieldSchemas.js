import { z } from 'zod';
import { MAX_RECORD_ID_LENGTH } from './limits.js';

const MAX_LONG_TEXT_LENGTH = 10_000;

/** An id, a name or a unit. */
export const shortTextSchema = z.string().min(1).max(MAX_RECORD_ID_LENGTH);
export const longTextSchema = z.string().max(MAX_LONG_TEXT_LENGTH);
export const amountSchema = z.number().nonnegative();
