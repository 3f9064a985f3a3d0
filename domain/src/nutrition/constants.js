import { MACROS, MEALS } from '../recipes/constants.js';

export const LOG_MEALS = [...MEALS, 'snack'];
export const TRACKED_NUTRIENTS = ['kcal', ...MACROS];
