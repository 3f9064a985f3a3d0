export { fromCents, sumPrices, toCents } from './cents.js';
