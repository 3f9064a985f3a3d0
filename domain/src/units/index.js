export { convertAmount, convertToGrams } from './convertAmount.js';
export { formatFraction } from './formatFraction.js';
export { formatNumberInput } from './formatNumberInput.js';
export { parseAmount } from './parseAmount.js';
export { parseIngredientLine } from './parseIngredientLine.js';
export { roundQuantity } from './roundQuantity.js';
export { toDisplayQuantity } from './toDisplayQuantity.js';
export { METRIC_UNITS, UNITS, getUnitKind } from './units.js';
