import { COLORS } from './descriptors.js';

/** Plants whose leaves are a different food. */
const FOOD_IDS_WITH_DISTINCT_LEAVES =
  'carrot beet turnip radish cassava taro pumpkin sweet_potato chili_pepper mustard millet rose'.split(' ');

/** Preserved foods whose name does not say so. */
const PRESERVED_FOOD_IDS = `anchovy artichoke_hearts bamboo_shoots currants cayenne fenugreek ham roasted_red_pepper
  shredded_coconut water_chestnuts`.split(/\s+/);

const hasId = (foodIds) => (food) => foodIds.includes(food.id);
const hasCategory = (categories) => (food) => categories.includes(food.category);
const isPreserved = (food) => /^(?:dried|canned|pickled) /.test(food.name) || PRESERVED_FOOD_IDS.includes(food.id);
const isCanned = (attribute) => (food) => food.category === 'canned' && food.attributes.includes(attribute);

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
  { words: 'ground', excludes: hasCategory(['produce', 'meat', 'grains', 'canned', 'condiments']) },
  { words: 'canned tinned jarred bottled', excludes: hasCategory(['produce', 'meat', 'frozen', 'leftovers']) },
  { words: 'canned tinned', excludes: hasId(['milk', 'cream']) },
  { words: 'fresh', excludes: isPreserved },
  { words: 'fresh raw uncooked', excludes: isCanned('legume') },
  { words: 'raw uncooked seared sushi_grade', excludes: isCanned('fish') },
  { words: 'raw uncooked no_boil', excludes: hasCategory(['leftovers']) },
  { words: 'mini miniature dark white bittersweet semisweet semi_sweet', excludes: hasId(['potato_chips']) },
  { words: 'plain sweet crushed', excludes: hasId(['biscuit']) },
  { words: 'red sliced raw', excludes: hasId(['onion_rings']) },
  { words: 'crushed', excludes: hasId(['bell_pepper']) },
  { words: 'baby', excludes: hasId(['canned_corn']) },
  { words: 'greek italian thai chopped', excludes: hasId(['salad_greens']) },
  { words: 'smoked', excludes: (food) => food.attributes.includes('fish') || isUncuredMeat(food) },
  { words: 'salted dry', excludes: hasId(['beef', 'pork', 'fish', 'cucumber', 'lemon', 'plum']) },
  { words: 'cube', excludes: (food) => food.id.endsWith('stock') },
  { words: 'head', excludes: hasId(['pork', 'lamb', 'fish', 'salmon']) },
  { words: 'steak', excludes: hasId(['ground_bison']) },
  { words: 'whole', excludes: hasId(['chicken_tender']) },
  { words: 'leafy', excludes: hasId(['mixed_vegetables']) },
  { words: 'precooked yellow white coarse', excludes: hasId(['cornstarch']) },
  { words: 'black', excludes: hasId(['salt', 'cumin', 'cardamom', 'bread', 'garlic', 'lime']) },
  { words: 'black green', excludes: hasId(['chickpea_flour']) },
  { words: 'green wild', excludes: hasId(['garlic', 'almond', 'coffee']) },
  { words: 'chinese', excludes: hasId(['sausage', 'black_beans', 'date']) },
  { words: 'orange', excludes: (food) => food.category !== 'produce' },
  { words: 'baked', excludes: hasCategory(['canned', 'grains']) },
  { words: 'head grilled ball', excludes: hasId(['cheese']) },
  { words: 'baby dry pack red', excludes: hasId(['oil', 'ice']) },
  { words: 'iced', excludes: (food) => food.category === 'drinks' && food.id !== 'water' },
  { words: 'jamaican', excludes: hasId(['black_pepper', 'sorrel']) },
  { words: 'vietnamese', excludes: (food) => food.attributes.includes('herb') },
  { words: 'condensed', excludes: (food) => food.category !== 'canned' },
  { words: 'top leaf', excludes: (food) => FOOD_IDS_WITH_DISTINCT_LEAVES.includes(food.id) },
  { words: 'french sweet', excludes: hasId(['bread', 'potato', 'red_potato', 'sushi_rice']) },
  { words: 'steak meat', excludes: (food) => !['meat', 'leftovers'].includes(food.category) },
  { words: 'leaf', excludes: (food) => food.attributes.includes('fruit') },
  { words: 'stick ball ring', excludes: hasCategory(['meat', 'bakery', 'grains']) },
  { words: 'stick', excludes: hasCategory(['spices', 'condiments', 'baking']) },
  { words: 'peel rind zest twist', excludes: (food) => !food.attributes.includes('citrus') },
  { words: 'hot', excludes: (food) => /bell_pepper|chocolate|chipotle/.test(food.id) },
  { words: 'sweet wild black red brown', excludes: hasId(['rice', 'flour']) },
  { words: COLORS, excludes: hasId(['black_pepper', 'chocolate', 'baking_chocolate', 'beans']) },
  {
    words: 'hot sweet large medium small baby mini chopped diced sliced roasted thai italian japanese chinese long',
    excludes: hasId(['black_pepper']),
  },
].map(({ words, excludes }) => ({ words: new Set(words.split(' ')), excludes }));

/** Returns true when descriptor makes food a different product: dried mango is not mango. */
export function isExcludedByDescriptor(food, descriptor) {
  const isInFoodName = food.id.split('_').includes(descriptor);
  return !isInFoodName && EXCLUSION_RULES.some(({ words, excludes }) => words.has(descriptor) && excludes(food));
}
