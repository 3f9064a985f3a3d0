import { memoizeBounded } from '../foods/memoizeBounded.js';
import { tokenizeFoodText } from '../foods/normalizeFoodName.js';

const DISH_WORDS_BY_PICTURE = {
  '🥗': 'salad slaw coleslaw',
  '🍲': 'soup stew chowder broth goulash',
  '🍛': 'curry dal dhal masala',
  '🍝': 'pasta spaghetti linguine penne tagliatelle fettuccine bolognese carbonara',
  '🍜': 'noodle ramen pho udon',
  '🥘': 'paella casserole skillet tagine lasagna lasagne traybake',
  '🍚': 'rice risotto pilaf',
  '🍕': 'pizza',
  '🍔': 'burger hamburger cheeseburger',
  '🥪': 'sandwich panini toastie',
  '🌮': 'taco',
  '🌯': 'burrito wrap fajita',
  '🥟': 'dumpling gyoza pierogi',
  '🍳': 'omelet omelette frittata shakshuka',
  '🥞': 'pancake crepe',
  '🧇': 'waffle',
  '🥣': 'porridge oatmeal oat granola muesli',
  '🥤': 'smoothie milkshake',
  '🍞': 'bread toast',
  '🥧': 'pie tart quiche crumble',
  '🧁': 'muffin cupcake',
  '🍪': 'cookie',
};
const PICTURE_BY_DISH_WORD = new Map(
  Object.entries(DISH_WORDS_BY_PICTURE).flatMap(([picture, words]) => words.split(' ').map((word) => [word, picture])),
);
const ACCOMPANIMENT = / (?:with|over|and rice)\b.*/i;

/** Returns the emoji of the last dish word in title before any accompaniment, or null: "pasta salad" is a salad. */
export const findDishPicture = memoizeBounded((title) => {
  const words = tokenizeFoodText(title.replace(ACCOMPANIMENT, ''));
  return PICTURE_BY_DISH_WORD.get(words.findLast((word) => PICTURE_BY_DISH_WORD.has(word))) ?? null;
});
