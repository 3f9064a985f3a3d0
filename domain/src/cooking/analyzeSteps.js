import { findDurations } from './findDurations.js';
import { findDurationSubject } from './findDurationSubject.js';
import { findStepIngredients } from './findStepIngredients.js';
import { indexIngredientPhrases } from './indexIngredientPhrases.js';

const MAX_DURATIONS_PER_STEP = 12;

/**
 * Returns { text, ingredients, durations } for each step of an analyzed recipe.
 * An entry of ingredients is { ingredient, isPartial, sourceStepIndex }. sourceStepIndex is the earlier step that used
 * the whole amount, or null. A duration also has subject: the ingredient that it most likely times, or null.
 */
export function analyzeSteps({ steps, ingredients }) {
  const ingredientsByPhrase = indexIngredientPhrases(ingredients);
  const firstMentionByIngredient = new Map();

  function resolveMention({ ingredient, isPartial }, stepIndex) {
    const firstMention = firstMentionByIngredient.get(ingredient) ?? { isPartial, stepIndex };
    firstMentionByIngredient.set(ingredient, firstMention);
    const isDivided = isPartial || firstMention.isPartial;
    const isRepeated = !isDivided && firstMention.stepIndex < stepIndex;
    return { ingredient, isPartial: isDivided, sourceStepIndex: isRepeated ? firstMention.stepIndex : null };
  }

  return steps.map((text, stepIndex) => ({
    text,
    ingredients: findStepIngredients(text, ingredientsByPhrase).map((mention) => resolveMention(mention, stepIndex)),
    durations: findDurations(text)
      .slice(0, MAX_DURATIONS_PER_STEP)
      .map((duration) => ({ ...duration, subject: findDurationSubject(duration, text, ingredientsByPhrase) })),
  }));
}
