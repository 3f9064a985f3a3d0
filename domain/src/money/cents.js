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

/** Sums the value field of records. An unknown value counts as 0. */
export function sumValues(records) {
  return sumPrices(records.map((record) => record.value ?? 0));
}
