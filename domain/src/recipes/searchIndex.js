import { compact, intersection, memoize, uniq } from 'es-toolkit';
import SearchableMap from 'minisearch/SearchableMap';
import { getFoodById, listSatisfiedFoodIds } from '../foods/catalog.js';
import { memoizeBounded } from '../foods/memoizeBounded.js';
import { normalizeFoodName } from '../foods/normalizeFoodName.js';
import { analyzeRecipe } from './analyzeRecipe.js';

/** The other diets are the dietary filters of Plus. */
const SEARCHABLE_DIETS = ['vegetarian', 'vegan'];
const TERMS_BY_PROTEIN = {
  beef: 'meat',
  pork: 'pork meat',
  lamb: 'meat',
  game: 'meat',
  poultry: 'poultry meat',
  fish: 'seafood',
  shellfish: 'seafood',
};

const normalizeTerm = memoizeBounded(normalizeFoodName);

/** Includes the general foods, so that "fish" finds salmon. */
const getFoodTerms = memoize((foodId) => normalizeTerm(listSatisfiedFoodIds(getFoodById(foodId)).join(' ')));

/** Returns the normalized words of recipe as { titleText, fullText }, with a space before and after each word. */
export const getSearchTexts = memoize(
  (recipe) => {
    const analyzedRecipe = analyzeRecipe(recipe);
    const { title, ingredients } = analyzedRecipe;
    const titleText = ` ${normalizeFoodName(title)} `;
    const ingredientTerms = ingredients.map(({ name, foodId }) => `${normalizeTerm(name)} ${getFoodTerms(foodId)}`);
    const terms = [...ingredientTerms, ...listCategoryTerms(analyzedRecipe)];
    return { titleText, fullText: `${titleText}${terms.join(' ')} ` };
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

function listCategoryTerms({ cuisine, dishType, meals = [], diets, mainProtein }) {
  const names = [cuisine, dishType, ...meals, ...intersection(SEARCHABLE_DIETS, diets), TERMS_BY_PROTEIN[mainProtein]];
  return compact(names).map((name) => normalizeTerm(name));
}

function listPrefixes(word) {
  return Array.from({ length: word.length }, (_, index) => word.slice(0, index + 1));
}
