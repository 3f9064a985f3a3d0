import { memoize, sumBy } from 'es-toolkit';
import { getFoodById, isAssumedOnHand } from '../foods/catalog.js';

const MIN_MAIN_WEIGHT_RATIO = 0.15;

/** Returns the required ingredients that are meat or fish, heavy, or listed first with an unknown weight. */
const listMainIngredients = memoize(
  (recipe) => {
    const ingredients = recipe.ingredients.filter(
      ({ optional, foodId }) => !optional && !isAssumedOnHand(getFoodById(foodId)),
    );
    const minGrams = MIN_MAIN_WEIGHT_RATIO * sumBy(ingredients, ({ grams }) => grams ?? 0);
    return ingredients.filter(({ grams, foodId }, index) => {
      const isHeavy = grams === null ? index === 0 : grams >= minGrams;
      return isHeavy || getFoodById(foodId)?.category === 'meat';
    });
  },
  { cache: new WeakMap() },
);

/** Returns true if match, the result of matchRecipe for an analyzed recipe, lacks none of its main ingredients. */
export function hasMainIngredients(recipe, match) {
  const mainIngredients = listMainIngredients(recipe);
  return (
    match.matchedItems.length > 0 && !match.shortages.some(({ ingredient }) => mainIngredients.includes(ingredient))
  );
}
