import { z } from 'zod';
import { shortTextSchema } from '../sync/fieldSchemas.js';
import { XP_RULES } from './activities.js';
import { DAYS_PER_FREEZE, MAX_FREEZES } from './streak.js';

/** The id of the only row of streaks. */
export const STREAK_ID = 'daily';

/** The id of the only row of progressTotals. */
export const TOTALS_ID = 'allTime';

const countsSchema = z.record(z.string(), z.int().positive());

export const PROGRESS_RECORD_SCHEMAS = {
  streaks: z.object({
    id: z.literal(STREAK_ID),
    current: z.int().positive(),
    best: z.int().positive(),
    freezes: z.int().min(0).max(MAX_FREEZES),
    lastActiveDate: z.iso.date(),
    daysSinceFreeze: z.int().min(0).lt(DAYS_PER_FREEZE),
  }),
  streakDays: z.object({ id: z.iso.date(), date: z.iso.date(), status: z.enum(['active', 'frozen']) }),
  xpEvents: z.object({
    id: shortTextSchema,
    date: z.iso.date(),
    type: z.enum([...Object.keys(XP_RULES), 'challenge']),
    subject: shortTextSchema,
    points: z.int().positive(),
    at: z.iso.datetime(),
  }),
  progressWeeks: z.object({ id: z.iso.date(), counts: countsSchema }),
  progressTotals: z.object({ id: z.literal(TOTALS_ID), counts: countsSchema }),
};
