import { isAssumedOnHand } from './catalog.js';

const SEASONING_CATEGORIES = ['spices', 'condiments', 'baking'];

/** Returns true for water and for a spice, condiment or baking ingredient. food may be null. */
export function isSeasoning(food) {
  return isAssumedOnHand(food) || SEASONING_CATEGORIES.includes(food?.category);
}
