import { memoize } from 'es-toolkit';
import { listFoodNames, listSatisfiedFoodIds } from './catalog.js';
import { RED_MEAT } from './exclusionDiets.js';
import { findFood } from './findFood.js';
import { memoizeBounded } from './memoizeBounded.js';
import { normalizeFoodName } from './normalizeFoodName.js';

/** Group names that users type, other than those that equal an attribute ("pork", "shellfish", "mushroom"). */
const ATTRIBUTES_BY_GROUP_NAME = new Map([
  ['meat', [...RED_MEAT, 'poultry']],
  ['red meat', RED_MEAT],
  ['seafood', ['fish', 'shellfish']],
  ['spicy food', ['spicy']],
]);
/** Foods that people who avoid the key still eat, although the names overlap. */
const UNRELATED_FOOD_IDS = new Map([
  ['olive', ['olive_oil']],
  ['bean', ['vanilla_extract', 'coffee']],
]);

const containsPhrase = (text, phrase) => ` ${normalizeFoodName(text)} `.includes(` ${phrase} `);

/** Returns true when food only shares a word with avoidedFood: peanut butter has none of the milk in butter. */
function isUnrelatedFood(food, avoidedFood, phrase) {
  if (UNRELATED_FOOD_IDS.get(phrase)?.includes(food.id)) {
    return true;
  }
  if (phrase === 'pepper') {
    return food.category !== avoidedFood.category;
  }
  const avoidedAllergens = avoidedFood?.allergens ?? [];
  return avoidedAllergens.length > 0 && !avoidedAllergens.some((allergen) => food.allergens.includes(allergen));
}

/** Returns the predicates for one free-text entry of profile.avoidedFoods. */
const getAvoidedFoodMatcher = memoizeBounded((avoidedName) => {
  const phrase = normalizeFoodName(avoidedName);
  const avoidedFood = findFood(avoidedName);
  const attributes = ATTRIBUTES_BY_GROUP_NAME.get(phrase) ?? [phrase];

  const matchesText = (text) => phrase !== '' && containsPhrase(text, phrase);
  const matchesFood = (food) =>
    listSatisfiedFoodIds(food).includes(avoidedFood?.id) ||
    attributes.some((attribute) => food.attributes.includes(attribute)) ||
    (listFoodNames(food).some(matchesText) && !isUnrelatedFood(food, avoidedFood, phrase));
  return { isKnownFood: avoidedFood !== null, matchesText, matchesFood: memoize(matchesFood) };
});

/**
 * Returns the entries of avoidedNames that match one of foods. An entry outside the catalog is searched for in texts.
 */
export function findAvoidedFoods(avoidedNames, { foods, texts }) {
  return avoidedNames.filter((avoidedName) => {
    const { isKnownFood, matchesFood, matchesText } = getAvoidedFoodMatcher(avoidedName);
    return foods.some((food) => matchesFood(food)) || (!isKnownFood && texts.some(matchesText));
  });
}
