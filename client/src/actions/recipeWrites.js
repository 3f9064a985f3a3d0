import { BUILT_IN_RECIPES, analyzeRecipe, toRecipeRecord } from '@thyme-left/domain/recipes';

/** Resolves to the analyzed built-in or stored recipe that has recipeId, or to null. */
export async function readRecipe(repositories, recipeId) {
  const recipe = BUILT_IN_RECIPES.find(({ id }) => id === recipeId) ?? (await repositories.recipes.getById(recipeId));
  return recipe && analyzeRecipe(recipe);
}

/** Stores an online recipe outside My Recipes, so that other rows can refer to it. A known recipe is unchanged. */
export async function storeRecipe(repositories, recipe) {
  if (!(await readRecipe(repositories, recipe.id))) {
    await repositories.recipes.save({ ...toRecipeRecord(recipe), isInMyRecipes: false });
  }
}
