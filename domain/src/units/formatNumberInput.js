import { round } from 'es-toolkit';

const DEFAULT_DECIMAL_COUNT = 3;

/** Returns value as the editable text of a number field, which is empty when value is not a number. */
export function formatNumberInput(value, { decimalSeparator = '.' }, maxDecimalCount = DEFAULT_DECIMAL_COUNT) {
  return Number.isFinite(value) ? String(round(value, maxDecimalCount)).replace('.', decimalSeparator) : '';
}
