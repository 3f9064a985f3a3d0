import { maxBy } from 'es-toolkit';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { getFoodById } from '../../foods/catalog.js';
import { ASSUMED, getDietFactors, WEIGHTS } from './weights.js';

/** Returns a candidate for each recipe: the figures of one serving that the cost functions read. */
export function createCandidates(recipes, { ledgers, history, profile, replacedRecipeIds, seed }) {
  const getNoise = seed === null ? () => 0 : createRandom(seed);
  return recipes.map((recipe) => {
    const { portions, price, produceGrams } = measureServing(recipe, ledgers);
    const replacementCost = replacedRecipeIds.has(recipe.id) ? WEIGHTS.replacedRecipe : 0;
    return {
      recipe,
      portions,
      price,
      produceGrams,
      proteinKey: profile.diets.includes('vegan') ? findMainProteinFoodId(recipe) : recipe.mainProtein,
      preferenceCost: getHistoryCost(recipe, history, profile) + replacementCost + WEIGHTS.noise * getNoise(),
      isRecent: history.getRecency(recipe) > 0,
    };
  });
}

/** Returns a function that yields a deterministic sequence of numbers from 0 to 1 for an integer seed. */
function createRandom(seed) {
  const generator = xoroshiro128plus(seed);
  // The first outputs for consecutive seeds are correlated until the generator jumps ahead.
  generator.jump();
  return () => uniformFloat64(generator);
}

function measureServing(recipe, ledgers) {
  const serving = { portions: [], price: 0, produceGrams: 0 };
  for (const { foodKey, foodId, grams: recipeGrams, optional } of recipe.ingredients) {
    const ledger = ledgers.get(foodKey);
    if (ledger && !optional) {
      const grams = (recipeGrams ?? ASSUMED.ingredientGrams) / recipe.servings;
      serving.portions.push({ ledger, grams });
      serving.price += grams * ledger.pricePerGram;
      serving.produceGrams += isFreshProduce(getFoodById(foodId)) ? grams : 0;
    }
  }
  return serving;
}

/** The produce category also has tofu and tempeh. */
function isFreshProduce(food) {
  return food?.category === 'produce' && (food.attributes.includes('vegetable') || food.attributes.includes('fruit'));
}

/** Nearly every vegan dinner has a legume as its main protein, so tofu, lentils and chickpeas count separately. */
function findMainProteinFoodId({ ingredients }) {
  return maxBy(ingredients, ({ foodId, grams }) => grams * (getFoodById(foodId)?.nutrition.protein ?? 0))?.foodId;
}

function getHistoryCost(recipe, history, profile) {
  const appeal = history.isOwnChoice(recipe) ? WEIGHTS.ownRecipeAppeal : WEIGHTS.appeal;
  const repeatCost = WEIGHTS.recentRepeat * history.getRecency(recipe);
  return repeatCost + getEarlierUseCost(recipe, history, profile) - appeal * history.getWeight(recipe);
}

/** Keeps the cheapest recipes from returning every third week, unless they are liked. */
function getEarlierUseCost(recipe, history, profile) {
  const cost = history.isLiked(recipe) ? 0 : WEIGHTS.earlierUse * Math.sqrt(history.getUseCount(recipe));
  return cost * getDietFactors(profile).earlierUse;
}
