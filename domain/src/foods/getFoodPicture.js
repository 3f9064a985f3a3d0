import { resolveFood } from './resolveFood.js';

export const CATEGORY_PICTURES = {
  produce: '🧺',
  dairy: '🥛',
  meat: '🍖',
  bakery: '🍞',
  grains: '🌾',
  canned: '🥫',
  condiments: '🫙',
  spices: '🧂',
  baking: '🥣',
  snacks: '🛍️',
  drinks: '🥤',
  frozen: '🧊',
  leftovers: '🥡',
  other: '🛒',
};

/** Returns the emoji of a food or of a record's food, or that of its category when the food has none. */
export function getFoodPicture(record) {
  const food = resolveFood(record);
  return food?.picture ?? CATEGORY_PICTURES[record.category ?? food?.category] ?? CATEGORY_PICTURES.other;
}
