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
