import { getFoodById } from '@thyme-left/domain/foods';
import { isMeasuredUncooked, isPlainEntry } from '@thyme-left/domain/nutrition';
import { formatFraction } from '@thyme-left/domain/units';
import { useTranslation } from 'react-i18next';
import { useFormat } from './useFormat';
import { useToday } from './useStoreValue';

const UNKNOWN_FIGURE = '–';

export function useNutritionText() {
  const { t } = useTranslation();
  const { formatDate, formatExactQuantity, formatNumber, formatUnit } = useFormat();
  const today = useToday();

  function formatDay(date) {
    return date === today ? t('nutrition.today') : formatDate(date, 'weekdayMonthDay');
  }

  /** Formats "105 kcal", "12 g" or, for null, "Calories unknown". */
  function formatNutrient(nutrient, amount) {
    if (amount === null) {
      return t('nutrition.unknownNutrient', { nutrient: t(`nutrition.nutrients.${nutrient}`) });
    }
    return t(nutrient === 'kcal' ? 'nutrition.kcalAmount' : 'nutrition.gramAmount', { amount: formatNumber(amount) });
  }

  /** Formats a total without its unit. A plus sign marks one that omits entries. */
  function formatTotal({ amount, unknownCount }) {
    if (amount === null) {
      return UNKNOWN_FIGURE;
    }
    return unknownCount > 0 ? `${formatNumber(amount)}+` : formatNumber(amount);
  }

  function formatKcalTotal(total) {
    return total.amount === null
      ? formatNutrient('kcal', null)
      : t('nutrition.kcalAmount', { amount: formatTotal(total) });
  }

  /** Returns the text that screen readers announce for a ring. */
  function describeTotal(nutrient, { amount, unknownCount }, goal) {
    if (amount === null) {
      return formatNutrient(nutrient, null);
    }
    return t(unknownCount > 0 ? 'nutrition.rings.partialTotal' : 'nutrition.rings.total', {
      nutrient: t(`nutrition.nutrients.${nutrient}`),
      amount: formatNumber(amount),
      goal: formatNutrient(nutrient, goal),
    });
  }

  /** Formats "servings", "cups" or "bananas". An item of a cooked dish is a serving. */
  function formatPortionUnit({ servings, servingUnit, foodId }) {
    const food = getFoodById(foodId);
    const isItem = servingUnit === 'item' && Boolean(food);
    if (isItem && food.name !== food.pluralName) {
      return servings > 1 ? food.pluralName : food.name;
    }
    const isServing = servingUnit === null || (isItem && food.category === 'leftovers');
    return isServing ? t('nutrition.servingUnit', { count: Math.ceil(servings) }) : formatUnit(servingUnit, servings);
  }

  /** Formats "1½ servings", "2 bananas" or "150 g". */
  function formatPortion(portion) {
    const { servings, servingUnit } = portion;
    const isCounted = servingUnit === null || servingUnit === 'item';
    return isCounted
      ? `${formatFraction(servings)}\u00a0${formatPortionUnit(portion)}`
      : formatExactQuantity(servings, servingUnit);
  }

  /** Returns the portion of entry as a row shows it, or null for plain calories. */
  function describePortion(entry) {
    if (isPlainEntry(entry)) {
      return null;
    }
    const food = getFoodById(entry.foodId);
    const portion = formatPortion(entry);
    return food && isMeasuredUncooked(food) ? t('nutrition.uncookedPortion', { portion }) : portion;
  }

  return {
    formatDay,
    formatNutrient,
    formatTotal,
    formatKcalTotal,
    formatPortionUnit,
    formatPortion,
    describeTotal,
    describePortion,
  };
}
