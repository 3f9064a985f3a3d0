import { FOODS } from './data/index.js';

const FOOD_BY_ID = new Map(FOODS.map((food) => [food.id, food]));
const ASSUMED_ON_HAND_IDS = ['water', 'salt', 'black_pepper'];

export function getFoodById(foodId) {
  return FOOD_BY_ID.get(foodId) ?? null;
}

export function listFoodNames(food) {
  return [food.name, food.pluralName, ...(food.aliases ?? [])];
}

/** Returns the ids of the ingredients that food satisfies: its own, then each more general one. */
export function listSatisfiedFoodIds(food) {
  return food ? [food.id, ...listSatisfiedFoodIds(getFoodById(food.parentId))] : [];
}

export function isAssumedOnHand(food) {
  return ASSUMED_ON_HAND_IDS.includes(food?.id);
}
