export const EMOJI_BY_MEAL = { breakfast: '🥞', lunch: '🥪', dinner: '🍲' };
