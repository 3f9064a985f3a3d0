import { getFoodById, isAssumedOnHand } from '../foods/catalog.js';
import { findDurations } from './findDurations.js';
import { findStepIngredients, indexIngredientPhrases } from './findStepIngredients.js';

const SEASONING_CATEGORIES = ['spices', 'condiments', 'baking'];
const MAX_SUBJECT_DISTANCE = 200;
const MAX_DURATIONS_PER_STEP = 12;
const SENTENCE_SEPARATOR = /[.!?]\s/;

/**
 * Returns { text, ingredients, durations } for each step of an analyzed recipe.
 * A duration also has subject: the ingredient that it most likely times, or null.
 */
export function analyzeSteps({ steps, ingredients }) {
  const ingredientsByPhrase = indexIngredientPhrases(ingredients);
  return steps.map((text) => ({
    text,
    ingredients: findStepIngredients(text, ingredientsByPhrase),
    durations: findDurations(text)
      .slice(0, MAX_DURATIONS_PER_STEP)
      .map((duration) => ({
        ...duration,
        subject: findSubject(text.slice(0, duration.startIndex), ingredientsByPhrase),
      })),
  }));
}

/** Returns the first ingredient, other than a seasoning, of the last sentence of precedingText that has one. */
function findSubject(precedingText, ingredientsByPhrase) {
  const sentences = precedingText.slice(-MAX_SUBJECT_DISTANCE).split(SENTENCE_SEPARATOR).reverse();
  const mentions = sentences.flatMap((sentence) => findStepIngredients(sentence, ingredientsByPhrase));
  return mentions.find(({ ingredient }) => !isSeasoning(ingredient))?.ingredient ?? null;
}

function isSeasoning({ foodId }) {
  const food = getFoodById(foodId);
  return isAssumedOnHand(food) || SEASONING_CATEGORIES.includes(food?.category);
}
