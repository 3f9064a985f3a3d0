const SCALE = 1e6;
const FLOATING_POINT_TOLERANCE = 1e-9;

/**
 * Removes floating-point error: 0.1 + 0.2 becomes 0.3. A repeating decimal keeps its precision, so that
 * subtracting 1/3 from 1 three times also leaves exactly 0.
 */
export function roundQuantity(amount) {
  // Adding 0 converts -0 to 0.
  const roundedAmount = Math.round(amount * SCALE) / SCALE + 0;
  return Math.abs(roundedAmount - amount) < FLOATING_POINT_TOLERANCE ? roundedAmount : amount;
}
