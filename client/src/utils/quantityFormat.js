import { inflectFoodName, resolveFood } from '@thyme-left/domain/foods';
import { METRIC_UNITS, formatFraction, toDisplayQuantity } from '@thyme-left/domain/units';

const SIGNIFICANT_DIGIT_COUNT = 3;
const MIN_INTEGER_AMOUNT = 10;
const MIN_DECIMAL_AMOUNT = 0.001;
/** Matches a formatted amount of at most one: "1 cup", "½ cup". */
const SINGULAR_AMOUNT = /^(?:1|\D)$/;
const PLURAL_COUNT = 2;

function formatDecimal(amount) {
  if (amount === 0 || amount >= MIN_INTEGER_AMOUNT) {
    return String(Math.round(amount));
  }
  return String(Number(Math.max(amount, MIN_DECIMAL_AMOUNT).toPrecision(SIGNIFICANT_DIGIT_COUNT)));
}

const isPluralAmount = (amount) => !SINGULAR_AMOUNT.test(formatFraction(amount));

/** Returns the functions that format amounts, for i18next's t and a measurementSystem of 'us' or 'metric'. */
export function createQuantityFormat({ t, measurementSystem }) {
  function formatUnit(unit, count = 1) {
    return t(`units.${unit}`, { count: isPluralAmount(count) ? PLURAL_COUNT : 1, defaultValue: unit });
  }

  /** Formats in the given unit, for amounts that the user typed: "100 g". Returns '' when amount is null. */
  function formatExactQuantity(amount, unit) {
    if (!Number.isFinite(amount)) {
      return '';
    }
    const amountText = METRIC_UNITS.includes(unit) ? formatDecimal(amount) : formatFraction(amount);
    return unit && unit !== 'item' ? `${amountText} ${formatUnit(unit, amount)}` : amountText;
  }

  /** Formats in the measurement system: "1½ cups", "180 g", "2". */
  function formatQuantity(amount, unit, food = null) {
    const quantity = toDisplayQuantity({ amount, unit }, { food, measurementSystem });
    return formatExactQuantity(quantity.amount, quantity.unit);
  }

  /** Returns { quantity, name }. A counted food agrees with its amount, and a measured food is plural. */
  function formatFoodQuantityParts(record) {
    const { amount, unit, name } = record;
    if (!Number.isFinite(amount)) {
      return { quantity: unit && unit !== 'item' ? formatUnit(unit) : '', name };
    }

    return {
      quantity: formatQuantity(amount, unit, resolveFood(record)),
      name: unit ? inflectFoodName(record, { isPluralCount: isPluralAmount(amount) }) : name,
    };
  }

  /** Formats "2 cans black beans", "3 lemons" or "½ lemon". */
  function formatFoodQuantity(record) {
    const { quantity, name } = formatFoodQuantityParts(record);
    return `${quantity} ${name}`.trim();
  }

  return { formatUnit, formatExactQuantity, formatQuantity, formatFoodQuantityParts, formatFoodQuantity };
}
