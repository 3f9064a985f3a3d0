import { range } from 'es-toolkit';
import { listFoodNames } from '../foods/catalog.js';
import { hasOnlyAdjectives } from '../foods/descriptors.js';
import { findFood, listCommonFoods, normalizeFoodName } from '../foods/index.js';
import { memoizeBounded } from '../foods/memoizeBounded.js';
import { parseIngredientLine } from '../units/index.js';

const MAX_PHRASE_WORD_COUNT = 7;
const CONJUNCTION = /^(?:and|&|plus|also|some)$/i;
const SLASH_AFTER_WORD = /(?<!\d)\//g;
const LEADING_AMOUNT = /^(?:\d|(?:an?|one|two|three|four|five|six|seven|eight|nine|ten|twelve) )/i;
const TRAILING_AMOUNT = / \d\S*(?: \S+)?$/;

/** The name of a dish, such as "lemon pepper chicken", joins at most this many foods unless it has DISH_PREPOSITION. */
const MAX_FOODS_IN_DISH_NAME = 3;
const DISH_PREPOSITION = / (?:with|in|on) /i;
const DISH_BASE_CATEGORIES = ['meat', 'grains'];

/**
 * Splits an entry without separators, such as "milk six eggs and peanut butter", into one entry for each food.
 * The name of one food or dish, such as "mac and cheese" or "tomato basil soup", stays whole.
 */
export function splitDictation(entry) {
  if (findNamedFood(entry)) {
    return [entry];
  }
  const phrases = listPhrases(entry.replace(SLASH_AFTER_WORD, ' and ').trim().split(/\s+/));
  return isFoodList(phrases, entry) ? phrases.map((phrase) => phrase.text) : [entry];
}

/** Returns { text, food, isDelimited } for the longest phrase at each index. Adjacent unknown words form one phrase. */
function listPhrases(words) {
  const phrases = [];
  let index = 0;
  while (index < words.length) {
    const phraseWords = takePhrase(words.slice(index));
    const text = phraseWords.join(' ');
    const food = findNamedFood(text);
    const isDelimited = index === 0 || CONJUNCTION.test(words[index - 1]) || LEADING_AMOUNT.test(text);
    index += phraseWords.length;
    if (CONJUNCTION.test(text)) {
      continue;
    }
    if (food || isDelimited || phrases.at(-1).food) {
      phrases.push({ text, food, isDelimited });
    } else {
      phrases.at(-1).text += ` ${text}`;
    }
  }
  return phrases;
}

/** Returns the longest prefix of words that names a food, or else the first word. */
function takePhrase(words) {
  const wordCount = range(Math.min(words.length, MAX_PHRASE_WORD_COUNT), 1, -1).find((count) => {
    const text = words.slice(0, count).join(' ');
    const isClauseEnd = count === words.length || CONJUNCTION.test(words[count]);
    const takesNextAmount = !isClauseEnd && !LEADING_AMOUNT.test(text) && TRAILING_AMOUNT.test(text);
    return !takesNextAmount && findNamedFood(text);
  });
  return words.slice(0, wordCount ?? 1);
}

function isFoodList(phrases, entry) {
  const foodCount = phrases.filter((phrase) => phrase.food).length;
  const hasOnlyFoods = foodCount === phrases.length;
  // A food that modifies another is singular: "apple juice" is one food, and "apples bananas" is two.
  const isBoundary = (phrase, index) => phrase.isDelimited || isPlural(phrases[index - 1]);
  if (hasOnlyFoods && phrases.every(isBoundary)) {
    return true;
  }
  if (DISH_PREPOSITION.test(entry) || findFood(parseIngredientLine(entry).name)) {
    return false;
  }
  if (foodCount === MAX_FOODS_IN_DISH_NAME) {
    return hasOnlyFoods && !canEndDishName(phrases.at(-1));
  }
  return foodCount > MAX_FOODS_IN_DISH_NAME;
}

/** A dish is named after its base or its kind ("pie", "soup"), and not after another common grocery. */
function canEndDishName({ food, isDelimited }) {
  return !isDelimited && (DISH_BASE_CATEGORIES.includes(food.category) || !listCommonFoods().includes(food));
}

function isPlural({ text }) {
  return text.endsWith('s') && !normalizeFoodName(text).endsWith('s');
}

/**
 * Returns the food if text is only an amount, adjectives and one of its names. Unlike findFood, it allows no flavor.
 */
const findNamedFood = memoizeBounded((text) => {
  const { name } = parseIngredientLine(text);
  const food = findFood(name);
  const normalizedName = normalizeFoodName(name);
  const isNamedBy = (foodName) =>
    normalizedName === foodName ||
    (normalizedName.endsWith(` ${foodName}`) && hasOnlyAdjectives(normalizedName.slice(0, -foodName.length)));
  return food && listFoodNames(food).map(normalizeFoodName).some(isNamedBy) ? food : null;
});
