import { uniq } from 'es-toolkit';
import { groupToMap } from '../collections/groupToMap.js';
import { getFoodById, isAssumedOnHand } from '../foods/catalog.js';
import { compareSlots, isPendingSlot } from '../planner/slots.js';
import { analyzeRecipe } from '../recipes/analyzeRecipe.js';
import { isRecipeAllowed } from '../recipes/recipeConflicts.js';
import { isUsableOn } from './expiry.js';
import { listSatisfiedFoodKeys } from './stockIndex.js';

const CANDIDATE_COUNT = 24;

const usagesByRecipeList = new WeakMap();

/**
 * Returns recipes that require item and that profile allows, those with the largest share of their ingredients usable
 * on date first. It compares the candidateCount recipes that list the food earliest, since main ingredients come first.
 */
export function findRecipesUsingItem(item, { recipes, profile, stockIndex, date, candidateCount = CANDIDATE_COUNT }) {
  const usageByRecipe = new Map();
  for (const usage of listItemUsages(item, { recipes, profile })) {
    if (isRecipeAllowed(usage.recipe, profile)) {
      usageByRecipe.set(usage.recipe, usage);
    }
    if (usageByRecipe.size === candidateCount) {
      break;
    }
  }
  const isMissing = (foodKey) => !stockIndex.findBatches({ foodKey }).some((batch) => isUsableOn(batch, date));
  const getMissingShare = ({ foodKeys }) => foodKeys.filter(isMissing).length / foodKeys.length;
  const candidates = [...usageByRecipe].map(([recipe, usage]) => ({ recipe, missingShare: getMissingShare(usage) }));
  return candidates.sort((first, second) => first.missingShare - second.missingShare).map(({ recipe }) => recipe);
}

/** Returns { slot, recipe } for each meal still to be cooked whose recipe requires the food of item, in date order. */
export function listMealsNeedingItem(item, { slots, recipes, profile, today }) {
  const pendingSlots = slots.filter((slot) => slot.kind === 'recipe' && isPendingSlot(slot, today));
  const usages = pendingSlots.length > 0 ? listItemUsages(item, { recipes, profile }) : [];
  const recipeById = new Map(usages.map(({ recipe }) => [recipe.id, recipe]));

  return pendingSlots
    .filter((slot) => recipeById.has(slot.recipeId))
    .sort(compareSlots)
    .map((slot) => ({ slot, recipe: recipeById.get(slot.recipeId) }));
}

function listItemUsages(item, { recipes, profile }) {
  return listSatisfiedFoodKeys(item, profile).flatMap((foodKey) => getUsageIndex(recipes).get(foodKey) ?? []);
}

/** Returns a Map from food key to its usages in recipes, best first. It is cached by the array's identity. */
function getUsageIndex(recipes) {
  if (!usagesByRecipeList.has(recipes)) {
    const usages = recipes
      .flatMap((recipe) => listUsages(analyzeRecipe(recipe)))
      .sort(
        (first, second) =>
          first.ingredientIndex - second.ingredientIndex || first.recipe.minutes - second.recipe.minutes,
      );
    usagesByRecipeList.set(
      recipes,
      groupToMap(usages, (usage) => usage.foodKey),
    );
  }
  return usagesByRecipeList.get(recipes);
}

function listUsages(recipe) {
  const isRequired = ({ optional, foodId }) => !optional && !isAssumedOnHand(getFoodById(foodId));
  const foodKeys = uniq(recipe.ingredients.filter(isRequired).map(({ foodKey }) => foodKey));
  return foodKeys.map((foodKey, ingredientIndex) => ({ recipe, foodKeys, foodKey, ingredientIndex }));
}
