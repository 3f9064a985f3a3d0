export const EMOJI_BY_REMINDER_KIND = {
  expiry: '⏰',
  lowStock: '🛒',
  thaw: '🧊',
  streak: '🔥',
  recap: '🏆',
  trial: '⭐',
  cookingTimer: '⏲️',
  restTimer: '💪',
};
