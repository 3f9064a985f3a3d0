import { minBy } from 'es-toolkit';
import { convertAmount, convertToGrams } from './convertAmount.js';
import { METRIC_UNITS, getUnitKind } from './units.js';

/**
 * Each scale lists its steps in order of preference. A step displays amounts from `minimum` up, and one with
 * `increments` only those that are close to a multiple of one of them: 6 tbsp is not displayed as ⅜ cup.
 */
const METRIC_MASS_SCALE = [
  { unit: 'kg', minimum: 1 },
  { unit: 'g', minimum: 0 },
];
const METRIC_VOLUME_SCALE = [
  { unit: 'l', minimum: 1 },
  { unit: 'ml', minimum: 0 },
];
const OUNCE_SCALE = [
  { unit: 'oz', minimum: 1, increments: [1 / 2] },
  { unit: 'oz', minimum: 0.24, increments: [1 / 4] },
  { unit: 'oz', minimum: 0.25 },
  { unit: 'g', minimum: 0 },
];
const US_MASS_SCALE = [{ unit: 'lb', minimum: 0.99, increments: [1 / 4] }, ...OUNCE_SCALE];
const POUND_SCALE = [{ unit: 'lb', minimum: 0.25, increments: [1 / 4] }, ...OUNCE_SCALE];
const SPOON_SCALE = [
  { unit: 'tbsp', minimum: 0.99, increments: [1 / 2] },
  { unit: 'tbsp', minimum: 2 },
  { unit: 'tsp', minimum: 0 },
];
const CUP_SCALE = [
  { unit: 'cup', minimum: 0.5 },
  { unit: 'cup', minimum: 0.245, increments: [1 / 4, 1 / 3] },
  ...SPOON_SCALE,
];
const US_VOLUME_SCALE = [{ unit: 'gallon', minimum: 0.49 }, ...CUP_SCALE];
const US_SCALE_BY_UNIT = { oz: OUNCE_SCALE, lb: POUND_SCALE, cup: CUP_SCALE, tbsp: CUP_SCALE, tsp: CUP_SCALE };

const MAX_ROUNDING_ERROR_RATIO = 0.07;
const SPOON_UNITS = ['tsp', 'tbsp'];
const UNSCALED_UNITS = ['pinch', 'dash'];
const MINIMUM_US_FRACTION = 0.25;
const COARSE_ROUNDING_MINIMUM = 50;
const COARSE_ROUNDING_STEP = 5;

function roundToIncrements(amount, increments) {
  const multiples = increments.map((increment) => Math.round(amount / increment) * increment);
  return minBy(multiples, (multiple) => Math.abs(multiple - amount));
}

/** Returns quantity in the unit of a scale's step, or null when that step cannot display it. */
function fitToStep(quantity, { unit, minimum, increments }) {
  const exactAmount = convertAmount(quantity.amount, quantity.unit, unit);
  const amount = increments ? roundToIncrements(exactAmount, increments) : exactAmount;
  const isAccurate = Math.abs(amount - exactAmount) <= exactAmount * MAX_ROUNDING_ERROR_RATIO;
  return exactAmount >= minimum && isAccurate ? { amount, unit } : null;
}

function fitToScale(quantity, scale) {
  return scale.map((step) => fitToStep(quantity, step)).find(Boolean);
}

/** Drops the false precision of a conversion: 10 oz is 285 g, not 283.495 g. */
function roundConvertedAmount(amount) {
  const step = amount >= COARSE_ROUNDING_MINIMUM ? COARSE_ROUNDING_STEP : 1;
  return Math.round(amount / step) * step || amount;
}

function toMetricQuantity({ amount, unit }, food) {
  if (SPOON_UNITS.includes(unit)) {
    return fitToScale({ amount, unit }, SPOON_SCALE);
  }

  const isMass = getUnitKind(unit) === 'mass';
  if (METRIC_UNITS.includes(unit)) {
    return fitToScale({ amount, unit }, isMass ? METRIC_MASS_SCALE : METRIC_VOLUME_SCALE);
  }
  const grams = isMass || food?.pack?.unit !== 'ml' ? convertToGrams(amount, unit, food) : null;
  if (grams !== null) {
    return fitToScale({ amount: roundConvertedAmount(grams), unit: 'g' }, METRIC_MASS_SCALE);
  }

  const milliliters = roundConvertedAmount(convertAmount(amount, unit, 'ml'));
  return fitToScale({ amount: milliliters, unit: 'ml' }, METRIC_VOLUME_SCALE);
}

function toUsQuantity({ amount, unit }) {
  if (unit in US_SCALE_BY_UNIT) {
    return fitToScale({ amount, unit }, US_SCALE_BY_UNIT[unit]);
  }
  if (!METRIC_UNITS.includes(unit) && amount >= MINIMUM_US_FRACTION) {
    return { amount, unit };
  }
  return fitToScale({ amount, unit }, getUnitKind(unit) === 'mass' ? US_MASS_SCALE : US_VOLUME_SCALE);
}

/**
 * Returns the quantity in the most readable unit of measurementSystem ('us' or 'metric'). Metric keeps spoons and
 * weighs cups of solid food. Counts, portions and packs are returned unchanged.
 */
export function toDisplayQuantity({ amount, unit }, { food = null, measurementSystem } = {}) {
  const isScalable = ['mass', 'volume'].includes(getUnitKind(unit)) && !UNSCALED_UNITS.includes(unit);
  if (!isScalable || !(amount > 0)) {
    return { amount, unit };
  }
  return measurementSystem === 'metric' ? toMetricQuantity({ amount, unit }, food) : toUsQuantity({ amount, unit });
}
