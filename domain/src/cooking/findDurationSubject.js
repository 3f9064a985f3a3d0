import { getFoodById } from '../foods/catalog.js';
import { isSeasoning } from '../foods/isSeasoning.js';
import { findStepIngredients } from './findStepIngredients.js';

const MAX_SUBJECT_DISTANCE = 200;
const SENTENCE_SEPARATOR = /[.!?]\s/;
const UNTIL_CLAUSE_SUBJECT = /^[^.!?\d]{0,40}\buntil the (\S+ \S+)/;

/**
 * Returns the ingredient, other than a seasoning, that a duration in text times, or null. It is the subject of a
 * following "until the" clause, or else the first one of the nearest preceding sentence that has one.
 */
export function findDurationSubject({ startIndex, endIndex }, text, ingredientsByPhrase) {
  const clauseSubject = UNTIL_CLAUSE_SUBJECT.exec(text.slice(endIndex))?.[1] ?? '';
  const sentences = text.slice(0, startIndex).slice(-MAX_SUBJECT_DISTANCE).split(SENTENCE_SEPARATOR).reverse();
  const mentions = [clauseSubject, ...sentences].flatMap((phrase) => findStepIngredients(phrase, ingredientsByPhrase));
  return mentions.find(({ ingredient }) => !isSeasoning(getFoodById(ingredient.foodId)))?.ingredient ?? null;
}
