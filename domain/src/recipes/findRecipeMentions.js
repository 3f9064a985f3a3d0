import { findFoodMentions } from '../foods/findFoodMentions.js';

/** Terms that are usually a verb or the dish being made: "toast the seeds", "pour the batter", "lettuce wraps". */
const AMBIGUOUS_TERMS = new Set(
  `toast roll wrap char batter dough crust crumb loaf cake pancake waffle crepe muffin cookie brownie dumpling flatbread
  porridge curd custard mousse omelet omelette frittata gravy stuffing vinaigrette caramel brittle mince`.split(/\s+/),
);
/** After one of these, an ambiguous term is an accompaniment: "serve on toast". */
const SERVING_PREPOSITIONS = ['with', 'on', 'onto', 'over', 'alongside'];
/** After one of these, a term refers to something that the recipe already has: "drain the noodles". */
const DEFINITE_DETERMINERS = ['the', 'each', 'remaining', 'reserved'];

const followsAny = (mention, words) => mention.precedingWords.some((word) => words.includes(word));

/** A determiner before a preposition belongs to another noun: "the pan with butter". */
function isDefinite({ precedingWords }) {
  const boundaryIndex = precedingWords.findLastIndex((word) => word === 'in' || SERVING_PREPOSITIONS.includes(word));
  return precedingWords.slice(boundaryIndex + 1).some((word) => DEFINITE_DETERMINERS.includes(word));
}

function isAdditionalFood(mention, ingredientPhrases) {
  if (AMBIGUOUS_TERMS.has(mention.phrase)) return followsAny(mention, SERVING_PREPOSITIONS) && !isDefinite(mention);
  return !(isDefinite(mention) && ingredientPhrases.includes(` ${mention.phrase} `));
}

export function listIngredientTexts({ name, note, line }) {
  return line?.includes(name) ? [line] : [line, name, note].filter(Boolean);
}

/**
 * Returns the food mentions in the ingredient lines, the title and the steps. A short reference to a listed
 * ingredient adds nothing: with rice noodles in the list, "the noodles" are not wheat noodles.
 */
export function findRecipeMentions({ title, steps }, ingredients) {
  const ingredientMentions = findFoodMentions(ingredients.flatMap(listIngredientTexts).join('\n'));
  const ingredientPhrases = ingredientMentions.map((mention) => ` ${mention.phrase} `).join('|');
  const titleMentions = findFoodMentions(title ?? '').filter(
    (mention) => !ingredientPhrases.includes(` ${mention.phrase} `),
  );
  const stepMentions = findFoodMentions((steps ?? []).join('\n'));

  return [
    ...ingredientMentions,
    ...[...titleMentions, ...stepMentions].filter((mention) => isAdditionalFood(mention, ingredientPhrases)),
  ];
}
