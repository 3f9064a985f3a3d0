import { BUILT_IN_RECIPES, analyzeRecipe, isRecipeAllowed } from '@thyme-left/domain/recipes';
import { memoize } from 'es-toolkit';

// Each result keeps its identity until the state that it derives from changes, as store selectors require.
const memoizeByIdentity = (derive) => memoize(derive, { cache: new WeakMap() });

const indexById = memoizeByIdentity((rows) => new Map(rows.map((row) => [row.id, row])));

const joinBuiltInRecipes = memoizeByIdentity((rows) => [...rows.map(analyzeRecipe), ...BUILT_IN_RECIPES]);

/** Returns every recipe, including hidden ones and those that are stored only because a plan refers to them. */
export function listRecipes(state) {
  return joinBuiltInRecipes(state.recipes);
}

export function findRecipe(state, recipeId) {
  return indexById(listRecipes(state)).get(recipeId) ?? null;
}

export function findRecipeFeedback(state, recipeId) {
  return indexById(state.recipeFeedback).get(recipeId) ?? null;
}

/** Returns My Recipes and the built-in recipes that are not hidden. */
export const listLibraryRecipes = memoizeByIdentity((state) =>
  listRecipes(state).filter((recipe) =>
    recipe.source === 'builtin' ? !findRecipeFeedback(state, recipe.id)?.isHidden : recipe.isInMyRecipes,
  ),
);

export const listHiddenRecipes = memoizeByIdentity((state) =>
  BUILT_IN_RECIPES.filter((recipe) => findRecipeFeedback(state, recipe.id)?.isHidden),
);

export const getFavoriteIds = memoizeByIdentity(
  (state) => new Set(state.recipeFeedback.filter((feedback) => feedback.isFavorite).map((feedback) => feedback.id)),
);

const getProfileFilter = memoizeByIdentity((profile) =>
  memoizeByIdentity((recipes) => recipes.filter((recipe) => isRecipeAllowed(recipe, profile))),
);

/** Returns the library recipes that the diet and allergies of profile allow. */
export function listSuggestibleRecipes(state, profile) {
  return getProfileFilter(profile)(listLibraryRecipes(state));
}
