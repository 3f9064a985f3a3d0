import { COLORS } from './descriptors.js';

/** Plants whose leaves are a different food. */
const FOOD_IDS_WITH_DISTINCT_LEAVES =
  'carrot beet turnip radish cassava taro pumpkin sweet_potato chili_pepper mustard millet rose'.split(' ');

export const isUncuredMeat = (food) => food.aisle === 'meat_seafood' && !food.attributes.includes('processed_meat');

/** Each rule names descriptors that turn the foods selected by `excludes` into a different product. */
const EXCLUSION_RULES = [
  { words: 'powder powdered', excludes: (food) => !['spices', 'baking'].includes(food.category) },
  { words: 'powder powdered', excludes: (food) => food.id.endsWith('_extract') },
  { words: 'dried dehydrated', excludes: (food) => food.risk !== 'stable' || food.category === 'canned' },
  {
    words: 'dry',
    excludes: (food) => ['produce', 'canned', 'condiments'].includes(food.category) || food.id === 'milk',
  },
  { words: 'ground', excludes: (food) => ['produce', 'meat', 'grains', 'condiments'].includes(food.category) },
  { words: 'canned tinned jarred', excludes: (food) => ['produce', 'meat', 'frozen'].includes(food.category) },
  { words: 'fresh', excludes: (food) => /^(?:dried|canned) /.test(food.name) },
  { words: 'smoked', excludes: (food) => food.attributes.includes('fish') || isUncuredMeat(food) },
  { words: 'salted dry', excludes: (food) => ['beef', 'pork', 'fish', 'cucumber'].includes(food.id) },
  { words: 'cube', excludes: (food) => food.id.endsWith('stock') },
  { words: 'head', excludes: (food) => ['pork', 'lamb', 'fish', 'salmon'].includes(food.id) },
  { words: 'steak', excludes: (food) => food.id === 'ground_bison' },
  { words: 'whole', excludes: (food) => food.id === 'chicken_tender' },
  { words: 'leafy', excludes: (food) => food.id === 'mixed_vegetables' },
  { words: 'precooked yellow white coarse', excludes: (food) => food.id === 'cornstarch' },
  { words: 'black', excludes: (food) => ['salt', 'cumin', 'cardamom', 'bread', 'garlic', 'lime'].includes(food.id) },
  { words: 'black green', excludes: (food) => food.id === 'chickpea_flour' },
  { words: 'green wild', excludes: (food) => food.id === 'garlic' },
  { words: 'chinese', excludes: (food) => ['sausage', 'black_beans', 'date'].includes(food.id) },
  { words: 'orange', excludes: (food) => food.category !== 'produce' },
  { words: 'baked', excludes: (food) => ['canned', 'grains'].includes(food.category) },
  { words: 'head grilled ball', excludes: (food) => food.id === 'cheese' },
  { words: 'baby dry pack red', excludes: (food) => ['oil', 'ice'].includes(food.id) },
  { words: 'iced', excludes: (food) => food.category === 'drinks' && food.id !== 'water' },
  { words: 'jamaican', excludes: (food) => ['black_pepper', 'sorrel'].includes(food.id) },
  { words: 'vietnamese', excludes: (food) => food.attributes.includes('herb') },
  { words: 'condensed', excludes: (food) => food.category !== 'canned' },
  { words: 'top leaf', excludes: (food) => FOOD_IDS_WITH_DISTINCT_LEAVES.includes(food.id) },
  { words: 'french sweet', excludes: (food) => food.id === 'bread' },
  { words: 'steak meat', excludes: (food) => !['meat', 'leftovers'].includes(food.category) },
  { words: 'leaf', excludes: (food) => food.attributes.includes('fruit') },
  { words: 'stick ball ring', excludes: (food) => ['meat', 'bakery', 'grains'].includes(food.category) },
  { words: 'stick', excludes: (food) => ['spices', 'condiments', 'baking'].includes(food.category) },
  { words: 'peel rind zest twist', excludes: (food) => !food.attributes.includes('citrus') },
  { words: 'hot', excludes: (food) => /bell_pepper|chocolate|chipotle/.test(food.id) },
  { words: 'sweet wild black red brown', excludes: (food) => ['rice', 'flour'].includes(food.id) },
  { words: COLORS, excludes: (food) => ['black_pepper', 'chocolate', 'baking_chocolate', 'beans'].includes(food.id) },
  {
    words: 'hot sweet large medium small baby mini chopped diced sliced roasted thai italian long',
    excludes: (food) => food.id === 'black_pepper',
  },
].map(({ words, excludes }) => ({ words: new Set(words.split(' ')), excludes }));

/** Returns true when descriptor makes food a different product: dried mango is not mango. */
export function isExcludedByDescriptor(food, descriptor) {
  const isInFoodName = food.id.split('_').includes(descriptor);
  return !isInFoodName && EXCLUSION_RULES.some(({ words, excludes }) => words.has(descriptor) && excludes(food));
}
