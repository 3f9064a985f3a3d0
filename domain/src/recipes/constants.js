export const MEALS = ['breakfast', 'lunch', 'dinner'];

export const CUISINES = [
  'american',
  'british',
  'french',
  'italian',
  'spanish',
  'greek',
  'middle_eastern',
  'north_african',
  'west_african',
  'indian',
  'chinese',
  'japanese',
  'korean',
  'thai',
  'vietnamese',
  'mexican',
  'caribbean',
  'latin_american',
  'central_european',
  'nordic',
];

export const DISH_TYPES = [
  'eggs',
  'porridge',
  'pancakes',
  'toast',
  'smoothie',
  'yogurt_bowl',
  'baked_goods',
  'hash',
  'salad',
  'soup',
  'sandwich',
  'wrap',
  'tacos',
  'bowl',
  'pasta',
  'noodles',
  'rice',
  'stir_fry',
  'curry',
  'stew',
  'roast',
  'bake',
  'skillet',
  'burger',
  'pizza',
  'fritters',
];

/** The ids of the dietary filters that the profile offers to every user. */
export const PROFILE_DIETS = [
  'vegetarian',
  'vegan',
  'pescatarian',
  'gluten_free',
  'dairy_free',
  'low_carb',
  'no_red_meat',
  'no_pork_or_alcohol',
];

export const MAX_SERVINGS = 100;
export const MAX_INGREDIENT_COUNT = 100;
export const MAX_STEP_COUNT = 100;
export const MAX_TITLE_LENGTH = 200;
export const MAX_INGREDIENT_LENGTH = 500;
export const MAX_STEP_LENGTH = 5000;
/** Keeps the largest recipe within the size limit of a synced record. */
export const MAX_TOTAL_STEP_LENGTH = 50_000;
export const MAX_MINUTES = 100_000;
export const MAX_CALORIES = 10_000;
export const MAX_MACRO_GRAMS = 1000;
export const MAX_PHOTO_DATA_URI_LENGTH = 700_000;

export const MACROS = ['protein', 'carbs', 'fat'];
