const CENTS_PER_UNIT = 100;

export function toCents(price) {
  return Math.round(price * CENTS_PER_UNIT);
}

export function fromCents(cents) {
  return cents / CENTS_PER_UNIT;
}

/** Sums prices in integer cents, so that the total has no floating-point error. */
export function sumPrices(prices) {
  return fromCents(prices.reduce((totalCents, price) => totalCents + toCents(price), 0));
}
