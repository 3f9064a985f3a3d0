import { memoizeBounded } from '../foods/memoizeBounded.js';
import { getFoodKey, resolveFood } from '../foods/resolveFood.js';
import { convertToGrams } from '../units/convertAmount.js';
import { parseIngredientLine } from '../units/parseIngredientLine.js';
import { getUnitKind } from '../units/units.js';

const LEADING_DIGIT = /^\d/;

const parseLine = memoizeBounded(parseIngredientLine);

/** Returns the weight of one pack when the note states it, as in "2 (28 oz) cans". */
function getStatedPackGrams({ unit, note }, food) {
  if (getUnitKind(unit) !== 'pack' || !LEADING_DIGIT.test(note ?? '')) {
    return null;
  }
  const size = parseLine(note);
  return ['mass', 'volume'].includes(getUnitKind(size.unit)) ? convertToGrams(size.amount, size.unit, food) : null;
}

/** Resolves an ingredient record, a { line } record or a line of text to its food and its weight in grams. */
export function analyzeIngredient(ingredient) {
  const line = typeof ingredient === 'string' ? ingredient : (ingredient.line ?? null);
  const record = ingredient.name ? ingredient : parseLine(line ?? '');
  const { name, amount = null, unit = null, optional = false, note = null } = record;
  const food = resolveFood(record);
  const packGrams = getStatedPackGrams(record, food);

  return {
    name,
    amount,
    unit,
    optional,
    note,
    line,
    foodId: food?.id ?? null,
    foodKey: food?.id ?? getFoodKey(record),
    grams: packGrams && amount ? packGrams * amount : convertToGrams(amount, unit, food),
  };
}
