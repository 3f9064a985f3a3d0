import { isExcludedByDescriptor } from '../foods/descriptorExclusions.js';
import { ESSENTIAL_QUALIFIER, findFood } from '../foods/findFood.js';
import { FORM_BY_UNIT, resolveFood } from '../foods/resolveFood.js';

const LEADING_LETTER = /^[a-z]/i;
const SINGLE_WORD = /^[a-z]+$/i;
/** The amount applies before a preparation: "200 g pasta, cooked" is dry pasta, and "1 lemon, juice" is a lemon. */
const PREPARATION = /ed$|^juice$/i;
const SOAKED = /\bsoaked\b/i;

/** Returns the only note when it is one word that changes the food: "milk (coconut)", "basil, dried". */
function findNoteQualifier({ name, notes }) {
  const note = notes.filter((text) => LEADING_LETTER.test(text)).join(', ');
  const isQualifier = ESSENTIAL_QUALIFIER.test(note) || (SINGLE_WORD.test(note) && !PREPARATION.test(note));
  return isQualifier && findFood(`${name} (${note})`) !== findFood(name) ? note : null;
}

/** Returns the form that unit implies when the catalog has only the fresh food: "1 can blueberries". */
function findUnitQualifier({ name, unit }) {
  const form = FORM_BY_UNIT.get(unit);
  const food = form && resolveFood({ name, unit });
  return food && food.pack.name !== unit && food.risk !== 'stable' && isExcludedByDescriptor(food, form) ? form : null;
}

/** A name such as "chickpeas" means the canned food, but only dried pulses are soaked. */
function findSoakingQualifier({ name, notes }) {
  const food = notes.some((note) => SOAKED.test(note)) ? findFood(name) : null;
  return food?.category === 'canned' && food.attributes.includes('legume') ? 'dried' : null;
}

/** Returns the word without which the name of a parsed line ({ name, unit, notes }) means another food, or null. */
export function findQualifier(parts) {
  return findNoteQualifier(parts) ?? findUnitQualifier(parts) ?? findSoakingQualifier(parts);
}
