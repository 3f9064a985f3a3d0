export { ACHIEVEMENTS, listAchievements, selectFeaturedAchievements } from './achievements.js';
export { XP_RULES } from './activities.js';
export { CHALLENGES, findCurrentChallenge, listWeekChallenges } from './challenges.js';
export { CLOCK_CORRECTION_DAYS, findSkippedDate, isClockCorrection } from './clockChanges.js';
export { evaluateWeek, PROGRESS_SOURCE_TABLES } from './evaluateWeek.js';
export { getLevelStatus, LEVELS } from './levels.js';
export { getMetricValue, updateTotals } from './metrics.js';
export { findNewMilestones } from './milestones.js';
export { getLatestRecapWeekEnd, getProgressWeekEnd, getProgressWeekStart, RECAP_TIME } from './progressWeeks.js';
export { buildRecap, getRecapRangeEnd, getRecapRangeStart, resolveRecapWeekEnd, summarizeWeek } from './recap.js';
export { PROGRESS_RECORD_SCHEMAS, STREAK_ID, TOTALS_ID } from './recordSchemas.js';
export {
  advanceStreak,
  DAYS_PER_FREEZE,
  getStreakNotice,
  isNewActiveDate,
  listFrozenDates,
  MAX_FREEZES,
  projectStreak,
  rebuildStreak,
} from './streak.js';
