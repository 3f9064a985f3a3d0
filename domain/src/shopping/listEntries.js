import { getPackedFood, getPackUnit, sumAmounts } from './itemAmounts.js';
import { createListItem, getListItemId, setItemAmounts, setItemNeeds } from './listItem.js';
import { createNeed, isManualNeed } from './needs.js';
import { subtractAmounts } from './subtractAmounts.js';

/**
 * Applies updateItem(item, record) to the item of each record's food, which is created if the list lacks it, and
 * returns those items. context is { listId, listItems, packSizes, createId }.
 */
export function updateItems(records, updateItem, context) {
  const storedItemById = new Map(context.listItems.map((item) => [item.id, item]));
  const updatedItemById = new Map();
  for (const record of records) {
    const id = getListItemId(context.listId, record);
    const item = updatedItemById.get(id) ?? storedItemById.get(id) ?? createListItem(record, context);
    updatedItemById.set(id, updateItem(item, record));
  }
  return [...updatedItemById.values()];
}

/** Adds entries { name, foodId?, qty?, unit? } to a list. A qty without a unit counts packs. */
export function addEntries(entries, context) {
  return updateItems(entries, addEntry, context);
}

/** Adds only what entries exceed the manual needs of the list by, so that applying a template is idempotent. */
export function applyEntries(entries, context) {
  return updateItems(entries, applyEntry, context);
}

/** Returns the entries that reproduce the amounts of listItems on another list. */
export function toEntries(listItems) {
  return listItems.flatMap((item) =>
    sumAmounts(item, [...item.cartAmounts, ...item.amounts]).map(({ amount, unit }) => ({
      name: item.name,
      foodId: item.foodId,
      aisle: item.aisle,
      note: item.note,
      qty: amount,
      unit,
    })),
  );
}

function addEntry(item, entry) {
  const need = toManualNeed(item, entry);
  const isListed = item.amounts.length > 0;
  if (need.amount === null && isListed) {
    return item.needs.some(isManualNeed) ? item : { ...item, needs: [...item.needs, need] };
  }
  if (item.cartAmounts.length === 0) {
    return setItemNeeds(item, [...item.needs, need]);
  }
  // A surplus in the cart must not absorb the entry, which the user would see as lost.
  const quantity = { amount: need.amount ?? 1, unit: need.unit ?? getPackUnit(item) };
  return setItemAmounts(item, { amounts: sumAmounts(item, [...item.amounts, quantity]) });
}

function applyEntry(item, entry) {
  const manualNeeds = item.needs.filter(isManualNeed);
  const annotatedItem = { ...item, aisle: entry.aisle ?? item.aisle, note: item.note ?? entry.note ?? null };
  if (!entry.qty) {
    return manualNeeds.length > 0 ? item : addEntry(annotatedItem, entry);
  }
  const [shortage] = subtractAmounts([toManualNeed(item, entry)], manualNeeds, getPackedFood(item));
  return shortage ? addEntry(annotatedItem, { qty: shortage.amount, unit: shortage.unit }) : item;
}

function toManualNeed(item, { qty, unit }) {
  return createNeed({ amount: qty, unit: unit ?? getPackUnit(item) });
}
