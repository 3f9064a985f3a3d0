import { analyzeRecipe } from '../../src/recipes/index.js';

/** Returns an analyzed dinner recipe for 2 whose ingredients are the given lines of text. */
export function buildRecipe(id, ingredients, fields) {
  const defaults = { title: id, source: 'user', servings: 2, minutes: 30, meals: ['dinner'], tags: [], steps: [] };
  return analyzeRecipe({ ...defaults, id, ingredients, ...fields });
}
