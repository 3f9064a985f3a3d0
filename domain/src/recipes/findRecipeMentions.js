import { findFoodMentions, findNameMentions } from '../foods/findFoodMentions.js';
import { findMisspelledMentions } from '../foods/findMisspelledMentions.js';

/** Terms that are usually a verb or something that the recipe makes: "toast the seeds", "pour the batter". */
const AMBIGUOUS_TERMS = new Set(
  `toast, roll, wrap, char, dip, sprinkle, mince, batter, dough, crust, crumb, loaf, cake, pie, waffle, muffin, biscuit,
  cookie, brownie, dumpling, flatbread, porridge, muesli, curd, custard, mousse, pudding, omelet, omelette, gravy,
  stuffing, dressing, vinaigrette, marinade, chutney, ragu, soup, burger, meatball, caramel, brittle, juice, baked bean,
  pickled vegetable`.split(/,\s+/),
);
/** After one of these, an ambiguous term is an accompaniment: "serve on toast". */
const SERVING_PREPOSITIONS = ['with', 'on', 'onto', 'over', 'alongside'];
/** After one of these, a term refers to something that the recipe already has: "drain the noodles". */
const DEFINITE_DETERMINERS = ['the', 'each', 'remaining', 'reserved'];
const CONTEXT_MARKERS = new Set([...SERVING_PREPOSITIONS, ...DEFINITE_DETERMINERS, 'in', 'then']);

/** Returns the nearest marker before mention: in "the pan with butter" it is "with", not "the". */
const findMarker = (mention) => mention.precedingWords.findLast((word) => CONTEXT_MARKERS.has(word));

function isAmbiguous({ food, phrase, words }) {
  return food?.category === 'leftovers' || AMBIGUOUS_TERMS.has(phrase) || AMBIGUOUS_TERMS.has(words.at(-1));
}

/** Returns the foods that a dish is named after: "tuna salad" has tuna, whatever else this one is made of. */
function findDishNameMentions({ words }) {
  return words.flatMap((word) => findNameMentions(word)).filter((mention) => !isAmbiguous(mention));
}

function findTitleMentions(title, isListed) {
  return findFoodMentions(title)
    .flatMap((mention) => (isAmbiguous(mention) ? findDishNameMentions(mention) : mention))
    .filter((mention) => !isListed(mention));
}

function findStepMentions(steps, isListed) {
  const isAccompaniment = (mention) => SERVING_PREPOSITIONS.includes(findMarker(mention));
  return findFoodMentions(steps.join('\n'))
    .filter((mention) => !(DEFINITE_DETERMINERS.includes(findMarker(mention)) && isListed(mention)))
    .flatMap((mention) =>
      isAmbiguous(mention) && !isAccompaniment(mention) ? findDishNameMentions(mention) : mention,
    );
}

export function getIngredientText({ name, note, line }) {
  return line?.includes(name) ? line : [line, name, note].join('\n');
}

/**
 * Returns the food mentions in the ingredient lines, the title and the steps. A short reference to a listed
 * ingredient adds nothing: with rice noodles in the list, "the noodles" are not wheat noodles.
 */
export function findRecipeMentions({ title, steps }, ingredients) {
  const ingredientMentions = findFoodMentions(ingredients.map(getIngredientText).join('\n'));
  const listedPhrases = ingredientMentions.map((mention) => ` ${mention.phrase} `).join('|');
  const isListed = (mention) => listedPhrases.includes(` ${mention.phrase} `);

  return [
    ...ingredientMentions,
    ...ingredients.flatMap(({ name }) => findMisspelledMentions(name)),
    ...findTitleMentions(title ?? '', isListed),
    ...findStepMentions(steps ?? [], isListed),
  ];
}
