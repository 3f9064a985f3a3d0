export const CATEGORIES = [
  'produce',
  'dairy',
  'meat',
  'bakery',
  'grains',
  'canned',
  'condiments',
  'spices',
  'baking',
  'snacks',
  'drinks',
  'frozen',
  'leftovers',
  'other',
];

export const AISLES = [
  'produce',
  'bakery',
  'deli',
  'meat_seafood',
  'dairy_eggs',
  'frozen',
  'pasta_grains',
  'cans_oils',
  'sauces',
  'world_foods',
  'spices',
  'baking',
  'breakfast',
  'snacks',
  'drinks',
  'other',
];

export const LOCATIONS = ['fridge', 'freezer', 'cupboard'];

export const ALLERGENS = [
  'peanuts',
  'tree_nuts',
  'milk',
  'eggs',
  'gluten',
  'soy',
  'fish',
  'crustaceans',
  'molluscs',
  'sesame',
  'mustard',
  'celery',
  'lupin',
  'sulphites',
];

/** Pack sizes are rounded to whole grams, so a pack covers a need this fraction above its size: 340 g covers 12 oz. */
export const PACK_SIZE_TOLERANCE = 0.004;
