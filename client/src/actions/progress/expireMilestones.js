import { findNewMilestones, STREAK_ID, TOTALS_ID } from '@thyme-left/domain/progress';
import { readDeviceValue, saveDeviceValue } from '../deviceValues';

/**
 * Runs at the start of each active day. Marks as seen the milestones that were reached before the previous active
 * day, so that an undismissed one is shown on the day that it is reached and on the next active day only.
 */
export async function expireMilestones(repositories) {
  const previousProgress = await readDeviceValue(repositories, 'progressAtDayStart');
  const seenMilestones = await readDeviceValue(repositories, 'seenMilestones');
  const expiredMilestones = previousProgress && findNewMilestones(previousProgress, seenMilestones);
  if (expiredMilestones) {
    await saveDeviceValue(repositories, 'seenMilestones', expiredMilestones.nextSeenMilestones);
  }
  await saveDeviceValue(repositories, 'progressAtDayStart', {
    streak: await repositories.streaks.getById(STREAK_ID),
    totals: await repositories.progressTotals.getCounts(TOTALS_ID),
  });
}
