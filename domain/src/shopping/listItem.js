import { isEqual, uniq } from 'es-toolkit';
import { normalizeFoodName } from '../foods/normalizeFoodName.js';
import { getFoodKey, resolveFood } from '../foods/resolveFood.js';
import { convertAmount } from '../units/convertAmount.js';
import { calculateAmounts, estimatePrice, getPackedFood, sumAmounts } from './itemAmounts.js';
import { createNeed, isManualNeed, listMealNeeds, sumMealNeeds } from './needs.js';
import { getPack } from './packs.js';
import { subtractAmounts } from './subtractAmounts.js';

/** An imported ingredient can have a longer name than a record's id or a pantry item's name may have. */
const MAX_NAME_LENGTH = 200;

/** Returns the id of a food on a list, which is the same on every phone. */
export function getListItemId(listId, record) {
  const key = findExactFood(record)?.id ?? normalizeFoodName(record.name).slice(0, MAX_NAME_LENGTH);
  return `${listId}:${key}`;
}

export function getPluralName(record) {
  return findExactFood(record)?.pluralName ?? record.name;
}

/** Returns an item without needs for the food of record, which has at least a name. */
export function createListItem(record, { listId, packSizes, createId }) {
  const food = resolveFood(record);
  return updateSummary({
    id: getListItemId(listId, record),
    listId,
    name: findExactFood(record)?.name ?? record.name.slice(0, MAX_NAME_LENGTH),
    foodId: food?.id ?? null,
    aisle: food?.aisle ?? 'other',
    note: null,
    pack: getPack(food ?? { id: getFoodKey(record) }, packSizes),
    needs: [],
    amounts: [],
    cartAmounts: [],
    batchId: createId(),
  });
}

/** Returns true for an item that has nothing to get and nothing in the cart, and so leaves its list. */
export function isEmptyItem(item) {
  return item.amounts.length === 0 && item.cartAmounts.length === 0;
}

/** Returns item with the amounts that cover needs. An amount that the user edited stays until the needs change. */
export function setItemNeeds(item, needs) {
  return isEqual(needs, item.needs) ? item : recalculateAmounts({ ...item, needs });
}

export function setItemChecked(item, isChecked) {
  const total = sumAmounts(item, [...item.cartAmounts, ...item.amounts]);
  const fields = isChecked ? { amounts: [], cartAmounts: total } : { amounts: total, cartAmounts: [] };
  // An item can outlive its needs in the cart. It then becomes a manual entry.
  return item.needs.length === 0 ? setItemAmounts(item, fields) : updateSummary({ ...item, ...fields });
}

/** Sets amounts, cartAmounts or both. What exceeds the recipes' needs becomes the manual need, which updates keep. */
export function setItemAmounts(item, fields) {
  const { amounts, cartAmounts } = { ...item, ...fields };
  const recipeNeeds = item.needs.filter((need) => !isManualNeed(need));
  const recipeAmounts = calculateAmounts({ ...item, needs: recipeNeeds, cartAmounts: [] });
  const surplus = subtractAmounts(sumAmounts(item, [...cartAmounts, ...amounts]), recipeAmounts, getPackedFood(item));
  return updateSummary({ ...item, amounts, cartAmounts, needs: [...recipeNeeds, ...surplus.map(createNeed)] });
}

/** Returns item with another pack. A new name or size changes the number of packs, and a new price does not. */
export function setItemPack(item, pack) {
  if (isEqual({ ...item.pack, price: pack.price }, pack)) {
    return updateSummary({ ...item, pack });
  }
  const convertQuantity = (quantity) => convertPackCount(quantity, item, pack);
  const needs = item.needs.map((need) => (isManualNeed(need) ? convertQuantity(need) : need));
  const repackedItem = { ...item, pack, needs, cartAmounts: item.cartAmounts.map(convertQuantity) };
  if (item.checked && needs.length > 0) {
    return setItemChecked(recalculateAmounts({ ...repackedItem, cartAmounts: [] }), true);
  }
  return recalculateAmounts(repackedItem);
}

/** Returns item without its cart, and without the needs that the cart covered. */
export function emptyItemCart(item) {
  const needs = [...listMealNeeds(item), ...item.needs.filter(isManualNeed)];
  const remainingNeeds = subtractAmounts(needs, item.cartAmounts, getPackedFood(item));
  return updateSummary({ ...item, needs: remainingNeeds, cartAmounts: [] });
}

/** 2 bags become 2 boxes. A count of loose pieces is preserved: 2 cartons of 6 eggs become 12 eggs, not 2. */
function convertPackCount(quantity, item, newPack) {
  if (quantity.unit !== item.pack?.name || quantity.unit === 'item') {
    return quantity;
  }
  const pieceCount =
    newPack.name === 'item' ? convertAmount(quantity.amount, quantity.unit, 'item', getPackedFood(item)) : null;
  return { ...quantity, amount: Math.ceil(pieceCount ?? quantity.amount), unit: newPack.name };
}

function recalculateAmounts(item) {
  return updateSummary({ ...item, amounts: calculateAmounts(item) });
}

/** Derives the columns that summarize the needs, amounts and cartAmounts of item. */
function updateSummary(item) {
  const totals = sumAmounts(item, [...item.cartAmounts, ...item.amounts]);
  const [need] = [...sumMealNeeds(item), ...totals];
  return {
    ...item,
    qty: need?.amount ?? null,
    unit: need?.unit ?? null,
    packs: totals.find(({ unit }) => unit === item.pack?.name)?.amount ?? null,
    estPrice: estimatePrice(item, totals),
    checked: item.amounts.length === 0 && item.cartAmounts.length > 0,
    sourceRecipeIds: uniq(listMealNeeds(item).map(({ recipeId }) => recipeId)),
  };
}

/** "Lemons" is the catalog's lemon. "Green apples" is not its apple, so that merging never drops the user's words. */
function findExactFood(record) {
  const food = resolveFood(record);
  const exactNames = food ? [food.name, food.pluralName].map(normalizeFoodName) : [];
  return exactNames.includes(normalizeFoodName(record.name)) ? food : null;
}
