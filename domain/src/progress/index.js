export {
  advanceStreak,
  DAYS_PER_FREEZE,
  getStreakNotice,
  isNewActiveDate,
  listFrozenDates,
  MAX_FREEZES,
  projectStreak,
} from './streak.js';
