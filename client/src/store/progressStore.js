import { omit } from 'es-toolkit';
import { createDerivedStore } from './createDerivedStore';
import { createMirrorStore } from './createMirrorStore';

/** streak is null before the first active day. totals holds the counts of all time by metric, xp among them. */
export async function createProgressStore(context) {
  const tableStore = await createMirrorStore(context, ['streaks', 'progressTotals']);

  return createDerivedStore(tableStore, ({ streaks: [streakRow], progressTotals: [totalsRow] }) => ({
    streak: streakRow ? omit(streakRow, ['id', 'updatedAt']) : null,
    totals: totalsRow?.counts ?? {},
  }));
}
