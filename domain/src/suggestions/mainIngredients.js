import { memoize, sumBy } from 'es-toolkit';
import { getFoodById, isAssumedOnHand } from '../foods/catalog.js';

const MIN_MAIN_WEIGHT_RATIO = 0.15;
/** The lower threshold of an ingredient that the title names or whose category is in STARCH_CATEGORIES. */
const MIN_DEFINING_WEIGHT_RATIO = 0.05;
const STARCH_CATEGORIES = ['bakery', 'grains'];

/** Returns the required ingredients without which an analyzed recipe cannot be cooked. */
export const listMainIngredients = memoize(
  (recipe) => {
    const ingredients = recipe.ingredients.filter(
      ({ optional, foodId }) => !optional && !isAssumedOnHand(getFoodById(foodId)),
    );
    const totalGrams = sumBy(ingredients, ({ grams }) => grams ?? 0);
    return ingredients.filter((ingredient, index) => {
      const minGrams = totalGrams * getMinWeightRatio(ingredient, recipe.title);
      const isFirstUnweighed = index === 0 && ingredient.grams === null;
      return isFirstUnweighed || (ingredient.grams ?? 0) > minGrams || getCategory(ingredient) === 'meat';
    });
  },
  { cache: new WeakMap() },
);

/** Returns the number of main ingredients among the shortages of match, the result of matchRecipe for recipe. */
export function countMainShortages(recipe, match) {
  const mainIngredients = listMainIngredients(recipe);
  return match.shortages.filter(({ ingredient }) => mainIngredients.includes(ingredient)).length;
}

function getMinWeightRatio(ingredient, title) {
  const lastWord = ingredient.name.toLowerCase().split(' ').at(-1);
  const isDefining = title.toLowerCase().includes(lastWord) || STARCH_CATEGORIES.includes(getCategory(ingredient));
  return isDefining ? MIN_DEFINING_WEIGHT_RATIO : MIN_MAIN_WEIGHT_RATIO;
}

function getCategory({ foodId }) {
  return getFoodById(foodId)?.category;
}
