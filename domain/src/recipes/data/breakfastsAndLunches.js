import { EGG_BREAKFASTS } from './eggBreakfasts.js';

export const BREAKFASTS_AND_LUNCHES = [...EGG_BREAKFASTS];
