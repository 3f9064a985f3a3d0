export { sumPrices, toCents } from './cents.js';
