import { sumBy } from 'es-toolkit';
import { MINUTES_PER_HOUR } from '../dates/timeUnits.js';

/** "1:15 h" and "1h15". */
const HOURS_AND_BARE_MINUTES = /\b(\d{1,2})(?::(\d\d) ?h[a-z]*|h(\d\d)\b(?! ?m))/i;
const HOURS = /(\d{1,3}(?:[.,]\d{1,2})?) ?(½|1\/2)? ?(?:h|hrs?|hours?|heures?|horas?|std|stunden?|uur)(?![a-z])/i;
const MINUTES = /(\d{1,4}) ?(?:m|min[a-z]*)(?![a-z])/i;
const SERVINGS =
  /\b(?:serves|servings?|portions?|yields?|makes)\b\W{0,3}(\d{1,3})|\b(\d{1,3}) (?:servings|portions|people)\b/i;
const TOTAL_TIME = /(?:\btotal(?: time)?|\bready in|^takes|^time)\b\W{0,3}(\d[^\n|,]{0,20})/im;
const PREPARATION_TIME = /\bprep(?:aration)?(?: time)?\W{0,3}(\d[^\n|,c]{0,20})/i;
const COOKING_TIME = /\bcook(?:ing)?(?: time|:)\W{0,3}(\d[^\n|,p]{0,20})/i;
const DOZENS = /(\d{1,2}(?:\.\d)?)(?: ?(½|1\/2))?(?: ?(?:-|–|to) ?\d{1,2})? dozen/i;
const COUNT_PER_DOZEN = 12;

/** Returns the minutes in text such as "1 hour 20 mins", or null when it states none. */
export function parseDurationText(durationText) {
  const text = durationText.replace(HOURS_AND_BARE_MINUTES, '$1 h $2$3 min');
  const [, wholeHours = '0', halfHour] = HOURS.exec(text) ?? [];
  const hours = Number(wholeHours.replace(',', '.')) + (halfHour ? 0.5 : 0);
  const minutes = Number(MINUTES.exec(text)?.[1] ?? 0);
  return Math.round(hours * MINUTES_PER_HOUR + minutes) || null;
}

/** Returns the total time that a recipe's text states, else its preparation plus cooking time, else null. */
export function findMinutes(text) {
  const parseMatch = (pattern) => parseDurationText(pattern.exec(text)?.[1] ?? '') ?? 0;
  return parseMatch(TOTAL_TIME) || sumBy([PREPARATION_TIME, COOKING_TIME], parseMatch) || null;
}

/** Rewrites "2 dozen" in a yield as "24". A range gives its lower bound. */
export function expandDozens(text) {
  return text.replace(
    DOZENS,
    (_, wholeDozens, halfDozen) => (Number(wholeDozens) + (halfDozen ? 0.5 : 0)) * COUNT_PER_DOZEN,
  );
}

/** Returns the number of servings that a recipe's text states, or null. */
export function findServings(text) {
  const match = SERVINGS.exec(expandDozens(text));
  return Number(match?.[1] ?? match?.[2]) || null;
}
