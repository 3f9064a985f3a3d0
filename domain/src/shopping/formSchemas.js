import { z } from 'zod';
import { fromCents, toCents } from '../money/cents.js';
import { createQuantityTextSchema } from '../pantry/itemFormSchema.js';
import { convertAmount } from '../units/convertAmount.js';
import { parseAmount } from '../units/parseAmount.js';
import { getUnitKind, UNITS } from '../units/units.js';
import { isDiscreteUnit } from './itemAmounts.js';

const PACK_NAMES = UNITS.filter((unit) => ['count', 'pack'].includes(getUnitKind(unit)));
const PACK_SIZE_UNITS = ['g', 'kg', 'oz', 'lb', 'ml', 'l', 'fl_oz', 'pint', 'quart', 'gallon', 'item'];

const MAX_PRICE = 100_000_000;
const MAX_NOTE_LENGTH = 120;
const BASE_UNIT_BY_KIND = { mass: 'g', volume: 'ml', count: 'item' };
/** A currency symbol or code before or after the number: "$4", "4 €", "CHF 4". */
const CURRENCY_AFFIX = /^(?:[A-Z]{3}|[A-Z]{0,2}[$£¥€₹₩])\s*|\s*(?:[A-Z]{3}|[$£¥€₹₩]|kr|zł)$/g;

export const noteTextSchema = z
  .string()
  .trim()
  .max(MAX_NOTE_LENGTH, 'shopping.errors.noteTooLong')
  .transform((text) => text || null);

/** Returns the schema that parses typed money, such as '$4.50' or '4,50', to the cent. Empty text yields null. */
export function createPriceTextSchema({ decimalSeparator }) {
  const priceSchema = z
    .number('shopping.errors.priceInvalid')
    .max(MAX_PRICE, 'shopping.errors.priceTooLarge')
    .transform((price) => fromCents(toCents(price)));
  const parsePrice = (text) => parseAmount(text.replace(CURRENCY_AFFIX, ''), { decimalSeparator }) ?? NaN;
  return z
    .string()
    .trim()
    .transform((text) => (text === '' ? null : parsePrice(text)))
    .pipe(priceSchema.nullable());
}

/** Returns the schema that turns the pack form's values into a pack whose unit is g, ml or item. */
export function createPackFormSchema(locale) {
  return z
    .object({
      name: z.enum(PACK_NAMES),
      size: createQuantityTextSchema(locale),
      unit: z.enum(PACK_SIZE_UNITS),
      price: createPriceTextSchema(locale),
    })
    .transform(normalizePack);
}

/** Returns the unpriced pack that the form starts from for a food that has none, given the quantity on its line. */
export function inferPack({ amount, unit }) {
  if (isDiscreteUnit(unit)) {
    return { name: PACK_NAMES.includes(unit) ? unit : 'item', size: 1, unit: 'item', price: null };
  }
  return normalizePack({ name: 'pack', size: amount, unit, price: null });
}

/**
 * Returns the { names, units } that a pack of food can have. A pack that food's amounts cannot convert to is omitted.
 */
export function listPackOptions(food) {
  const units = PACK_SIZE_UNITS.filter((unit) => !food || convertAmount(1, unit, food.pack.unit, food) !== null);
  return { names: PACK_NAMES.filter((name) => name !== 'item' || units.includes('item')), units };
}

function normalizePack({ name, size, unit, price }) {
  if (name === 'item') {
    return { name, size: 1, unit: 'item', price };
  }
  const baseUnit = BASE_UNIT_BY_KIND[getUnitKind(unit)];
  return { name, size: convertAmount(size, unit, baseUnit, null), unit: baseUnit, price };
}
