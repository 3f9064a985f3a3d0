import { round } from 'es-toolkit';
import { convertAmount } from '../units/convertAmount.js';

const CONVERTED_WEIGHT_PRECISION = 1;

export function toKilograms({ weight, weightUnit }) {
  return convertAmount(weight, weightUnit, 'kg', null);
}

/** Returns the weight of set in displayUnit, or null when it has none. Only a converted weight is rounded. */
export function getDisplayWeight({ weight, weightUnit }, displayUnit) {
  if (weight === null || weightUnit === displayUnit) {
    return weight;
  }
  return round(convertAmount(weight, weightUnit, displayUnit, null), CONVERTED_WEIGHT_PRECISION);
}

export function fromKilograms(kilograms, displayUnit) {
  return getDisplayWeight({ weight: kilograms, weightUnit: 'kg' }, displayUnit);
}

/**
 * Returns set with input ({ weight?, reps?, seconds? }) applied, where input.weight is in displayUnit.
 * A weight that still equals its displayed value keeps the stored value and unit, so that no rounding is stored.
 */
export function applySetInput(set, { weight, ...counts }, displayUnit) {
  const isWeightUnchanged = weight === undefined || weight === getDisplayWeight(set, displayUnit);
  return isWeightUnchanged ? { ...set, ...counts } : { ...set, ...counts, weight, weightUnit: displayUnit };
}
