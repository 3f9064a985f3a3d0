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

export const MAX_PHOTO_DATA_URI_LENGTH = 700_000;

export const MACROS = ['protein', 'carbs', 'fat'];
