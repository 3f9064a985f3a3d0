import { listAchievements } from './achievements.js';
import { getLevelStatus } from './levels.js';
import { getMetricValue } from './metrics.js';

const INITIAL_SEEN_MILESTONES = { levelNumber: 1, achievementIds: [] };

/**
 * Returns the { level, achievements } reached since seenMilestones (null at first), or null if there are none.
 * level is null when only achievements are new. nextSeenMilestones is the value that acknowledges them all; it
 * never shrinks, so a milestone that is undone and reached again is reported once.
 */
export function findNewMilestones({ totals, streak }, seenMilestones) {
  const { levelNumber, achievementIds } = seenMilestones ?? INITIAL_SEEN_MILESTONES;
  const { level } = getLevelStatus(getMetricValue(totals, 'xp'));
  const isNewLevel = level.number > levelNumber;
  const achievements = listAchievements({ totals, streak }).filter(
    ({ id, isComplete }) => isComplete && !achievementIds.includes(id),
  );
  if (!isNewLevel && achievements.length === 0) {
    return null;
  }

  return {
    level: isNewLevel ? level : null,
    achievements,
    nextSeenMilestones: {
      levelNumber: Math.max(levelNumber, level.number),
      achievementIds: [...achievementIds, ...achievements.map(({ id }) => id)],
    },
  };
}
