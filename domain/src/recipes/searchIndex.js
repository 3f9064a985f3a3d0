import { memoize, uniq } from 'es-toolkit';
import SearchableMap from 'minisearch/SearchableMap';
import { getFoodById, listSatisfiedFoodIds } from '../foods/catalog.js';
import { memoizeBounded } from '../foods/memoizeBounded.js';
import { normalizeFoodName } from '../foods/normalizeFoodName.js';
import { analyzeRecipe } from './analyzeRecipe.js';

const normalizeTerm = memoizeBounded(normalizeFoodName);

/** Includes the general foods, so that "fish" finds salmon. */
const getFoodTerms = memoize((foodId) => normalizeTerm(listSatisfiedFoodIds(getFoodById(foodId)).join(' ')));

/** Returns the normalized words of recipe as { titleText, fullText }, with a space before and after each word. */
export const getSearchTexts = memoize(
  (recipe) => {
    const { title, cuisine, ingredients } = analyzeRecipe(recipe);
    const titleText = ` ${normalizeFoodName(title)} `;
    const ingredientTerms = ingredients.map(({ name, foodId }) => `${normalizeTerm(name)} ${getFoodTerms(foodId)}`);
    return { titleText, fullText: `${titleText}${ingredientTerms.join(' ')} ${normalizeTerm(cuisine ?? '')} ` };
  },
  { cache: new WeakMap() },
);

/** Returns a SearchableMap from each prefix of a word in recipes to { isWord }, cached by the array's identity. */
export const getSearchVocabulary = memoize(
  (recipes) => {
    const corpusText = recipes.map((recipe) => getSearchTexts(recipe).fullText).join('');
    const words = new Set(corpusText.split(' '));
    const prefixes = uniq([...words].flatMap(listPrefixes));
    return SearchableMap.from(prefixes.map((prefix) => [prefix, { isWord: words.has(prefix) }]));
  },
  { cache: new WeakMap() },
);

function listPrefixes(word) {
  return Array.from({ length: word.length }, (_, index) => word.slice(0, index + 1));
}
