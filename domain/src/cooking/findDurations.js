import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '../dates/timeUnits.js';
import { parseAmount } from '../units/parseAmount.js';
import { AMOUNT_BY_PHRASE } from './amountPhrases.js';

const MAX_TIMER_SECONDS = 72 * SECONDS_PER_HOUR;
const SUBUNITS_PER_UNIT = 60;
const SECONDS_BY_UNIT_INITIAL = { h: SECONDS_PER_HOUR, m: SECONDS_PER_MINUTE, s: 1 };

const PHRASE = `\\b(?:${[...AMOUNT_BY_PHRASE.keys()].join('|').replaceAll(' ', '[ -]')})\\b`;
const NUMERAL = String.raw`(?:\b\d{1,2} ?)?[¼½¾⅓⅔]|\b(?:\d{1,2}[ -])?\d/\d|\b\d{1,3}(?:[.,]\d{1,2})?|\B\.\d{1,2}`;
const AMOUNT = `(${NUMERAL}|${PHRASE})`;
const RANGE_SEPARATOR = String.raw`\s?[-–—]\s?|[\s-](?:to|or)[\s-]`;
const HALF = String.raw`([\s-]and[\s-]a[\s-]half)?`;
const AMOUNT_RANGE = `${AMOUNT}${HALF}(?:(?:${RANGE_SEPARATOR})${AMOUNT})?`;
const UNIT_PREFIX = String.raw`[\s-]?(?:(?:more|extra|additional|further|of an|an)\s)?`;
const UNIT = '(hours?|hrs?|h|minutes?|mins?|m|seconds?|secs?)(?![a-z&])';
const BETWEEN_RANGE = String.raw`\bbetween\s(\d{1,3})\sand\s`;
/** The count of the next smaller unit, written without a space: "1h30", "1h30min" or "2m30s". */
const SUBUNIT_COUNT = String.raw`([0-5]\d)(?:\s?(?:minutes?|mins?|m|s))?\b`;
const DURATION = new RegExp(
  `(?:${BETWEEN_RANGE})?${AMOUNT_RANGE}${UNIT_PREFIX}${UNIT}${HALF}(?:${SUBUNIT_COUNT})?`,
  'gi',
);

const ORDINAL_SECOND = /^(?:a|another) second$/i;
const SUM_GAP = /^,?\s?(?:and\s)?$/i;
const RANGE_GAP = new RegExp(`^(?:${RANGE_SEPARATOR})$`, 'i');

/** Returns { startIndex, endIndex, seconds } for each duration in text. A range has the seconds of its lower bound. */
export function findDurations(text) {
  const terms = [...text.matchAll(DURATION)].filter(([matchText]) => !ORDINAL_SECOND.test(matchText)).map(parseTerm);
  const getGap = (first, second) => text.slice(first.endIndex, second.startIndex);

  // "1 hr 15 min"
  const sums = mergeAdjacent(terms, (first, second) => {
    const isSum = second.unitSeconds < first.unitSeconds && SUM_GAP.test(getGap(first, second));
    return isSum ? first.seconds + second.seconds : null;
  });
  // "45 minutes to 1 hour"
  const ranges = mergeAdjacent(sums, (first, second) => (RANGE_GAP.test(getGap(first, second)) ? first.seconds : null));

  return ranges
    .map(({ startIndex, endIndex, seconds }) => ({ startIndex, endIndex, seconds: Math.round(seconds) }))
    .filter(({ seconds }) => seconds > 0 && seconds <= MAX_TIMER_SECONDS);
}

function parseTerm(match) {
  const [matchText, betweenText, firstAmountText, leadingHalf, , unitText, trailingHalf, subunitText = '0'] = match;
  const amountText = betweenText ?? firstAmountText;
  const amount = AMOUNT_BY_PHRASE.get(amountText.toLowerCase().replaceAll('-', ' ')) ?? parseAmount(amountText);
  const fraction = leadingHalf || trailingHalf ? 0.5 : Number(subunitText) / SUBUNITS_PER_UNIT;
  const unitSeconds = SECONDS_BY_UNIT_INITIAL[unitText[0].toLowerCase()];
  return {
    startIndex: match.index,
    endIndex: match.index + matchText.length,
    seconds: (amount + fraction) * unitSeconds,
    unitSeconds,
  };
}

/** Joins each term to the previous one when getMergedSeconds(previous, term) is not null. */
function mergeAdjacent(terms, getMergedSeconds) {
  const mergedTerms = [];
  for (const term of terms) {
    const seconds = mergedTerms.length > 0 ? getMergedSeconds(mergedTerms.at(-1), term) : null;
    mergedTerms.push(seconds === null ? term : { ...mergedTerms.pop(), endIndex: term.endIndex, seconds });
  }
  return mergedTerms;
}
