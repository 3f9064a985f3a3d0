export const EMOJI_BY_MEAL = { breakfast: '🥞', lunch: '🥪', dinner: '🍲' };

/** The day log has snacks as well as the planned meals. */
export const EMOJI_BY_LOG_MEAL = { ...EMOJI_BY_MEAL, snack: '🍎' };
