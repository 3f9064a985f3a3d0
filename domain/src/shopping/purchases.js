import { groupBy, meanBy, sum, sumBy } from 'es-toolkit';
import { getFoodById } from '../foods/catalog.js';
import { fromCents, toCents } from '../money/cents.js';

/**
 * Returns one purchases row for each category of lines. total is divided in proportion to the estimates, to the cent.
 * Two phones that finish the same lines derive the same ids.
 */
export function createPurchases(lines, { total, date }) {
  const [runId] = lines.map((line) => line.item.batchId).sort();
  const pricedLines = lines.filter((line) => line.estPrice > 0);
  const defaultPrice = pricedLines.length > 0 ? meanBy(pricedLines, (line) => line.estPrice) : 1;
  const linesByCategory = groupBy(lines, (line) => getFoodById(line.item.foodId)?.category ?? 'other');
  const weights = Object.values(linesByCategory).map((group) => sumBy(group, (line) => line.estPrice || defaultPrice));
  const shares = divideCents(toCents(total), weights);

  return Object.keys(linesByCategory).map((category, index) => ({
    id: `${runId}:${category}`,
    runId,
    date,
    category,
    total: fromCents(shares[index]),
  }));
}

/** Rounding the cumulative shares makes them sum to exactly totalCents. */
function divideCents(totalCents, weights) {
  const getCumulativeCents = (count) => Math.round((totalCents * sum(weights.slice(0, count))) / sum(weights));
  return weights.map((_, index) => getCumulativeCents(index + 1) - getCumulativeCents(index));
}
