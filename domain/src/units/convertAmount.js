import { roundQuantity } from './roundQuantity.js';
import { GRAMS_BY_UNIT, MILLILITERS_BY_UNIT, getUnitKind } from './units.js';

/** Portions that mean one whole piece when the food has no specific weight for them. */
const WHOLE_PIECE_UNITS = ['head', 'ear', 'fillet'];
const ONE_ITEM = { size: 1, unit: 'item' };

function isOwnPack(unit, pack) {
  return unit === pack.name || (unit === 'pack' && pack.name !== 'item');
}

function getFoodMeasure(unit, food) {
  if (food.unitGrams?.[unit]) {
    return { size: food.unitGrams[unit], unit: 'g' };
  }
  if (food.pack && isOwnPack(unit, food.pack)) {
    return food.pack;
  }
  return WHOLE_PIECE_UNITS.includes(unit) ? ONE_ITEM : null;
}

/** Returns the size of one unit in a base unit (g, ml or item), or null when it is unknown. */
function getBaseMeasure(unit, food) {
  const kind = getUnitKind(unit);
  if (kind === 'mass') {
    return { size: GRAMS_BY_UNIT[unit], unit: 'g' };
  }
  if (kind === 'volume') {
    return { size: MILLILITERS_BY_UNIT[unit], unit: 'ml' };
  }
  if (kind === 'count') {
    return ONE_ITEM;
  }
  return kind && food ? getFoodMeasure(unit, food) : null;
}

function getMeasureGrams({ size, unit }, food) {
  if (unit === 'g') {
    return size;
  }
  if (unit === 'ml' && food?.density) {
    return size * food.density;
  }
  if (unit === 'item' && food?.pieceGrams) {
    return size * food.pieceGrams;
  }
  return null;
}

/**
 * Converts amount through the food's density, piece weight, portion weights and pack size.
 * Returns null when a required figure is missing. food may be null.
 */
export function convertAmount(amount, fromUnit, toUnit, food) {
  if (!Number.isFinite(amount)) {
    return null;
  }
  if (fromUnit && fromUnit === toUnit) {
    return amount;
  }

  const source = getBaseMeasure(fromUnit, food);
  const target = getBaseMeasure(toUnit, food);
  if (!source || !target) {
    return null;
  }
  if (source.unit === target.unit) {
    return roundQuantity((amount * source.size) / target.size);
  }

  const sourceGrams = getMeasureGrams(source, food);
  const targetGrams = getMeasureGrams(target, food);
  return sourceGrams && targetGrams ? roundQuantity((amount * sourceGrams) / targetGrams) : null;
}

export function convertToGrams(amount, unit, food) {
  return convertAmount(amount, unit, 'g', food);
}
