import { range } from 'es-toolkit';

const MAX_INTERVAL_COUNT = 4;
const STEP_MULTIPLIERS = [1, 2, 5, 10];

/**
 * Returns round, whole-number ticks that cover values, and getRatio(value), which is 0 at the first and 1 at the last.
 */
export function createValueAxis(values) {
  const minValue = Math.min(...values);
  const maxValue = Math.max(...values);
  const minStep = Math.max(1, (maxValue - minValue) / MAX_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * STEP_MULTIPLIERS.find((multiplier) => multiplier * magnitude >= minStep);
  const start = Math.floor(minValue / step) * step;
  const end = Math.max(start + step, Math.ceil(maxValue / step) * step);

  return { ticks: range(start, end + step, step), getRatio: (value) => (value - start) / (end - start) };
}
