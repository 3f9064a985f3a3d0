import { COLORS } from './descriptors.js';

/** Each rule names descriptors that turn the foods selected by `excludes` into a different product. */
const EXCLUSION_RULES = [
  { words: 'powder powdered', excludes: (food) => !['spices', 'baking'].includes(food.category) },
  { words: 'dried dehydrated', excludes: (food) => food.risk !== 'stable' || food.category === 'canned' },
  {
    words: 'dry',
    excludes: (food) => ['produce', 'canned', 'condiments'].includes(food.category) || food.id === 'milk',
  },
  { words: 'ground', excludes: (food) => ['produce', 'meat', 'grains', 'condiments'].includes(food.category) },
  { words: 'canned tinned jarred', excludes: (food) => ['produce', 'meat', 'frozen'].includes(food.category) },
  { words: 'fresh', excludes: (food) => /^(?:dried|canned) /.test(food.name) },
  { words: 'smoked', excludes: (food) => food.attributes.includes('fish') },
  { words: 'orange', excludes: (food) => food.category !== 'produce' },
  { words: 'baked', excludes: (food) => ['canned', 'grains'].includes(food.category) },
  { words: 'head grilled ball', excludes: (food) => food.id === 'cheese' },
  { words: 'baby dry pack', excludes: (food) => ['oil', 'ice'].includes(food.id) },
  { words: 'jamaican', excludes: (food) => ['black_pepper', 'sorrel'].includes(food.id) },
  { words: 'vietnamese', excludes: (food) => food.attributes.includes('herb') },
  { words: 'condensed', excludes: (food) => food.category !== 'canned' },
  { words: 'top', excludes: (food) => ['carrot', 'beet', 'turnip', 'radish'].includes(food.id) },
  { words: 'french sweet', excludes: (food) => food.id === 'bread' },
  { words: 'steak meat', excludes: (food) => !['meat', 'leftovers'].includes(food.category) },
  { words: 'leaf', excludes: (food) => food.attributes.includes('fruit') },
  { words: 'stick ball ring', excludes: (food) => ['meat', 'bakery', 'grains'].includes(food.category) },
  { words: 'stick', excludes: (food) => ['spices', 'condiments', 'baking'].includes(food.category) },
  { words: 'peel rind zest twist', excludes: (food) => !food.attributes.includes('citrus') },
  { words: 'hot', excludes: (food) => /bell_pepper|chocolate/.test(food.id) },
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
