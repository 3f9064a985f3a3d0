import { DAYS_PER_WEEK, getDaysBetween } from '@thyme-left/domain/dates';
import { getFoodById, inflectFoodName } from '@thyme-left/domain/foods';
import { groupNeedsByMeal, isManualNeed, listMealNeeds, mergeAmounts } from '@thyme-left/domain/shopping';
import { convertAmount } from '@thyme-left/domain/units';
import { compact, round, upperFirst } from 'es-toolkit';

export const DETAIL_SEPARATOR = ' · ';

/** With more meals than this, a line gives their count instead of their names. */
const MAX_NAMED_MEALS = 2;
/** A smaller estimate keeps its cents. */
const MIN_ROUNDED_TOTAL = 10;
const CANNED_PREFIX = /^canned /i;
const PIECE_UNITS = ['head', 'ear'];
const LABEL_DECIMAL_COUNTS = { kg: 2, l: 2, lb: 2, oz: 1, fl_oz: 1, g: 1, ml: 0, item: 1 };
/** The units that pack labels use for each base unit, largest first. */
const LABEL_UNITS = {
  us: { g: ['lb', 'oz'], ml: ['fl_oz'], item: ['item'] },
  metric: { g: ['kg', 'g'], ml: ['l', 'ml'], item: ['item'] },
};

export function getListName(list, t) {
  return list.name ?? t('shopping.mainList');
}

/** Formats what to pick up: "2 cans black beans", "200 g + 1 cup birdseed" or "Paper towels". */
export function formatLineTitle(line, { formatExactQuantity, formatQuantity }) {
  const { item } = line;
  const amounts = line.amounts.map((quantity) => applyPieceUnit(quantity, item));
  const [{ amount, unit }] = amounts;
  if (!item.foodId && amounts.length === 1 && amount === 1 && unit === 'item') {
    return upperFirst(item.name);
  }
  const formatAmount = item.sourceRecipeIds.length > 0 ? formatQuantity : formatExactQuantity;
  const quantityText = amounts.map((quantity) => formatAmount(quantity.amount, quantity.unit)).join(' + ');
  const name = inflectFoodName({ ...item, unit }, { isPluralCount: amount > 1 || amounts.length > 1 });
  return `${quantityText} ${unit === 'can' ? name.replace(CANNED_PREFIX, '') : name}`;
}

/** Lettuce is picked up by the head, and corn by the ear. */
function applyPieceUnit(quantity, { foodId }) {
  const unit = getFoodById(foodId)?.unit;
  return quantity.unit === 'item' && PIECE_UNITS.includes(unit) ? { ...quantity, unit } : quantity;
}

/** Returns the { amount, unit } that the label of pack shows in measurementSystem. */
export function getPackLabelQuantity(pack, measurementSystem) {
  const quantities = LABEL_UNITS[measurementSystem][pack.unit].map((unit) => ({
    amount: round(convertAmount(pack.size, pack.unit, unit, null), LABEL_DECIMAL_COUNTS[unit]),
    unit,
  }));
  return quantities.find(({ amount }) => amount >= 1) ?? quantities.at(-1);
}

/** Formats "8 oz" or "6 count". Returns null for food that is sold by the piece or the bunch, or has no pack. */
export function formatPackSize(pack, { t, format, measurementSystem }) {
  if (!pack || pack.name === 'bunch' || (pack.unit === 'item' && pack.size === 1)) {
    return null;
  }
  if (pack.unit === 'item') {
    return t('shopping.line.pieces', { count: pack.size });
  }
  const { amount, unit } = getPackLabelQuantity(pack, measurementSystem);
  return `${format.formatNumber(amount, LABEL_DECIMAL_COUNTS[unit])} ${format.formatUnit(unit)}`;
}

/** Formats the total of needs in the recipes' own units. Returns '' if none of them has an amount. */
export function formatNeeds(item, needs, { formatQuantity }) {
  const food = getFoodById(item.foodId);
  return mergeAmounts(needs, { food })
    .map(({ amount, unit }) => formatQuantity(amount, unit, food))
    .join(' + ');
}

/** Returns the texts below a line's title: its pack and need, its meals and its note, where it has them. */
export function listLineDetails(line, textContext) {
  return compact([formatLineAmounts(line, textContext), formatLineMeals(line, textContext), line.item.note]);
}

/** Formats "1 lb · you need 14 oz". The need is left out where it repeats the title or the size of a single pack. */
export function formatLineAmounts(line, textContext) {
  const { t, format } = textContext;
  const { item, amounts } = line;
  const packText = amounts[0].unit === item.pack?.name ? formatPackSize(item.pack, textContext) : null;
  const need = formatNeeds(item, listMealNeeds(item), format);
  const isOnePackNeeded = amounts[0].amount === 1 && need === packText;
  const isNeedShown =
    need !== '' && !isOnePackNeeded && need !== format.formatQuantity(amounts[0].amount, amounts[0].unit);
  const hasManualAmount = item.needs.filter(isManualNeed).some(({ amount }) => amount !== null);
  const texts = [
    packText && t('shopping.line.packSize', { size: packText, count: amounts[0].amount }),
    isNeedShown && t(hasManualAmount ? 'shopping.line.mealNeed' : 'shopping.line.need', { need }),
  ];
  return upperFirst(compact(texts).join(DETAIL_SEPARATOR));
}

/** Formats "Shrimp tacos Tue, Bean burrito Wed" or "For 3 meals". Returns '' for a manual entry. */
function formatLineMeals({ item }, textContext) {
  const meals = groupNeedsByMeal(item);
  if (meals.length > MAX_NAMED_MEALS) {
    return textContext.t('shopping.line.mealCount', { count: meals.length });
  }
  return meals
    .map(({ title, date }) => (date ? `${title}\u00a0${formatMealDay(date, 'weekday', textContext)}` : title))
    .join(', ');
}

/** Formats date in weekdayStyle, or as "Jan 23" where an earlier day from today on has the same weekday. */
export function formatMealDay(date, weekdayStyle, { format, today }) {
  return format.formatDate(date, getDaysBetween(today, date) < DAYS_PER_WEEK ? weekdayStyle : 'monthDay');
}

export function formatRoundedMoney(amount, { formatMoney }) {
  return formatMoney(amount, { isRounded: amount >= MIN_ROUNDED_TOTAL || Number.isInteger(amount) });
}

/** Formats "About $42" or "About $42 + 3 unpriced". */
export function formatEstimate({ total, unpricedCount }, { t, format }) {
  if (total === 0 && unpricedCount > 0) {
    return t('shopping.estimate.noPrices');
  }
  return t('shopping.estimate.total', { total: formatRoundedMoney(total, format), count: unpricedCount });
}
