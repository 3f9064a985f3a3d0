import { difference } from 'es-toolkit';
import { tokenizeFoodText } from '../foods/normalizeFoodName.js';
import { findDurations } from './findDurations.js';
import { findDurationSubject } from './findDurationSubject.js';
import { findStepIngredients } from './findStepIngredients.js';
import { indexIngredientPhrases } from './indexIngredientPhrases.js';

const MAX_DURATIONS_PER_STEP = 12;
const COLLECTIVE_WORDS = ['ingredient', 'everything'];

/**
 * Returns { text, ingredients, durations } for each step of an analyzed recipe.
 * An entry of ingredients is { ingredient, isPartial, sourceStepIndex }. sourceStepIndex is the earlier step that used
 * the whole amount, or null. A duration also has subject: the ingredient that it most likely times, or null.
 */
export function analyzeSteps({ steps, ingredients }) {
  const ingredientsByPhrase = indexIngredientPhrases(ingredients);
  const mentionsByStep = listMentionsByStep({ steps, ingredients }, ingredientsByPhrase);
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
    ingredients: mentionsByStep[stepIndex].map((mention) => resolveMention(mention, stepIndex)),
    durations: findDurations(text)
      .slice(0, MAX_DURATIONS_PER_STEP)
      .map((duration) => ({ ...duration, subject: findDurationSubject(duration, text, ingredientsByPhrase) })),
  }));
}

/** An ingredient that no step names belongs to the first step that can mean it: "the paste", "all ingredients". */
function listMentionsByStep({ steps, ingredients }, ingredientsByPhrase) {
  const mentionsByStep = steps.map((text) => findStepIngredients(text, ingredientsByPhrase));
  const namedIngredients = mentionsByStep.flat().map(({ ingredient }) => ingredient);
  const wordsByStep = steps.map(tokenizeFoodText);

  for (const ingredient of difference(ingredients, namedIngredients)) {
    const lastWord = tokenizeFoodText(ingredient.name).at(-1);
    const referringWords = [lastWord, ...COLLECTIVE_WORDS].filter((word) => !ingredientsByPhrase.has(word));
    const stepIndex = wordsByStep.findIndex((words) => referringWords.some((word) => words.includes(word)));
    mentionsByStep[stepIndex]?.push({ ingredient, isPartial: false });
  }
  return mentionsByStep;
}
