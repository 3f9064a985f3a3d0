export { MAX_AVOIDED_FOOD_COUNT, MAX_AVOIDED_FOOD_LENGTH, parseAvoidedFoods } from './avoidedFoods.js';
export { DEFAULT_PROFILE, HOUSEHOLD_PROFILE_FIELDS, MAX_HOUSEHOLD_SIZE, MIN_HOUSEHOLD_SIZE } from './defaultProfile.js';
