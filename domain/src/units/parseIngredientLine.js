import { parseIngredient } from '@jlucaspains/sharp-recipe-parser';
import { attempt } from 'es-toolkit';
import { hasOnlyAdjectives } from '../foods/descriptors.js';
import { findQualifier } from './findQualifier.js';
import { normalizeIngredientLine } from './normalizeIngredientLine.js';
import { parseAmount } from './parseAmount.js';
import { getUnitKind } from './units.js';
import { UNMODELED_UNIT_PATTERN, findUnit } from './unitWords.js';

const MAX_LINE_LENGTH = 500;
const OPTIONAL_MARKER = /\b(?:optional(?:ly)?|if (?:desired|using|you like))\b:?/gi;
const PARENTHESES = /\(((?:[^()]|\([^()]*\))*)\)/g;
const EDGE_PUNCTUATION = /^[\s,;:.*-]+|[\s,;:.*-]+$/g;
/** Excludes numbers that belong to a name: "2% milk", "5-spice powder", "00 flour", "7up". */
const LEADING_AMOUNT = /^(?!00|[\d.]+ ?%|\d+-[a-z]|7 ?up\b)\.?\d/i;
const RANGE_SEPARATOR = /-|to|or|and/;
const LEADING_WORD = /^([a-z]+)\.?(?:,? (?:each )?(?:of )?|$)/i;
const NOTE_SEPARATOR = /(?:[,;]| -(?= ))+/;
const ADDED_AMOUNT =
  /^(?:plus|\+|and|or) (?:[\d/ .]+(?:to [\d/ .]+)?|one )[a-z]+\.?(?: |$)|^or (?:more|less|so) (?:of )?/i;
const TRAILING_PORTION = /^(.+) (cloves?|stalks?|sprigs?|slices?|rashers?|loaf|loaves|heads?)$/i;
/** Names that start with a unit word. */
const NAME_WITH_UNIT_WORD = /^(?:pound cake|bottle gourd|leaf lettuce|fillet steak|cup noodle|t bone)/i;
const UNMODELED_MEASURE = new RegExp(`^${UNMODELED_UNIT_PATTERN} (?!steak)`, 'i');

const trimPunctuation = (text) => text.replace(/ {2,}/g, ' ').replace(EDGE_PUNCTUATION, '');

function extractParentheses(text) {
  const notes = [];
  const remainder = text.replace(PARENTHESES, (_, note) => {
    notes.push(note);
    return ' ';
  });
  return { notes, remainder: trimPunctuation(remainder.replaceAll(')', '')) };
}

/** Splits off the leading amount. The library delimits it; its own value is rounded to 2 decimals (1/8 to 0.13). */
function extractAmount(text) {
  if (!LEADING_AMOUNT.test(text)) {
    return { amount: null, remainder: text };
  }

  // The library throws on a malformed fraction and on an amount with no text after it.
  const [, parsed] = attempt(() => parseIngredient(text, 'en', { includeExtra: false }));
  const amount = parsed ? parseAmount(parsed.quantityText.split(RANGE_SEPARATOR)[0]) : null;
  return { amount, remainder: amount === null ? text : text.slice(parsed.quantityText.length).trim() };
}

function extractLeadingUnit(text, hasAmount) {
  const match = LEADING_WORD.exec(text);
  const unit = match && findUnit(match[1]);
  if (!unit) {
    return null;
  }

  const name = text.slice(match[0].length);
  // In "4 cloves" the unit word is the name.
  const isName = name === '' && (!hasAmount || getUnitKind(unit) === 'portion');
  return isName ? null : { unit, name };
}

function extractTrailingUnit(text) {
  const match = TRAILING_PORTION.exec(text);
  return match && !hasOnlyAdjectives(match[1]) ? { unit: findUnit(match[2]), name: match[1] } : null;
}

function extractUnit(text, hasAmount) {
  const countedName = { unit: hasAmount && !UNMODELED_MEASURE.test(text) ? 'item' : null, name: text };
  if (NAME_WITH_UNIT_WORD.test(text)) {
    return countedName;
  }
  return extractLeadingUnit(text, hasAmount) ?? (hasAmount ? extractTrailingUnit(text) : null) ?? countedName;
}

/** Reads unit and name from the first segment, joined to the next while it has no noun: "boneless, skinless thighs". */
function parseDescription([description, ...comments], hasAmount) {
  const { unit, name: text } = extractUnit(description.trim(), hasAmount);
  const addedAmount = ADDED_AMOUNT.exec(text)?.[0] ?? '';
  const name = text.slice(addedAmount.length);
  const isIncomplete = comments.length > 0 && (name === '' || hasOnlyAdjectives(name));
  if (!isIncomplete) {
    return { unit, name, comments: [addedAmount, ...comments] };
  }
  return parseDescription([`${description.trim()} ${comments[0].trim()}`, ...comments.slice(1)], hasAmount);
}

/** A qualifier that identifies the food stays in the name, since most records store no note: "milk (coconut)". */
function formatNameAndNote({ name, unit, notes }) {
  const qualifier = findQualifier({ name, unit, notes });
  return {
    name: qualifier ? `${name} (${qualifier})` : name,
    note: notes.filter((note) => note !== qualifier).join(', ') || null,
  };
}

/**
 * Parses a recipe line or a typed grocery into { amount, unit, name, note, optional }. A range gives its lower bound
 * and "2 (15 oz) cans" gives the container. A measure without a unit id ("3 drops") stays in name, with a null unit.
 * Text beyond MAX_LINE_LENGTH is ignored.
 */
export function parseIngredientLine(line) {
  const fullText = line.slice(0, MAX_LINE_LENGTH);
  const requiredText = fullText.replace(OPTIONAL_MARKER, '');
  const { notes: parentheses, remainder: mainText } = extractParentheses(normalizeIngredientLine(requiredText));
  const { amount, remainder } = extractAmount(mainText);
  const { unit, name, comments } = parseDescription(remainder.split(NOTE_SEPARATOR), amount !== null);
  const notes = [...parentheses, ...comments].map(trimPunctuation).filter(Boolean);

  return {
    amount,
    unit,
    ...formatNameAndNote({ name: trimPunctuation(name), unit, notes }),
    optional: requiredText !== fullText,
  };
}
