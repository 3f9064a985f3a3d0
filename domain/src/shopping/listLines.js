import { groupBy, intersection, sortBy, union } from 'es-toolkit';
import { AISLES } from '../foods/constants.js';
import { sumEstimatedPrices } from './buildShoppingList.js';
import { estimatePrice } from './itemAmounts.js';
import { emptyItemCart, setItemAmounts } from './listItem.js';

/** Returns the part of item that is in the cart (isChecked) or still to get. */
export function getItemLine(item, isChecked) {
  const amounts = isChecked ? item.cartAmounts : item.amounts;
  const isPartlyChecked = isChecked && !item.checked;
  return {
    id: isPartlyChecked ? `${item.id}:cart` : item.id,
    item,
    checked: isChecked,
    amounts,
    estPrice: estimatePrice(item, amounts),
  };
}

// An unchanged item returns the same lines, so that memoized rows do not render again.
const linesByItem = new WeakMap();

/** Returns the lines of a list. An item whose needs grew after it was checked has a checked and an unchecked line. */
export function listLines(listItems, listId) {
  return listItems.filter((item) => item.listId === listId).flatMap(listItemLines);
}

function listItemLines(item) {
  if (!linesByItem.has(item)) {
    const lines = [getItemLine(item, false), getItemLine(item, true)];
    linesByItem.set(
      item,
      lines.filter((line) => line.amounts.length > 0),
    );
  }
  return linesByItem.get(item);
}

/** Returns the item of line with amount as the line's first quantity. */
export function setLineAmount({ item, checked, amounts: [quantity, ...otherQuantities] }, amount) {
  const quantities = [{ ...quantity, amount }, ...otherQuantities];
  return setItemAmounts(item, checked ? { cartAmounts: quantities } : { amounts: quantities });
}

/** Returns the item of line without that line. */
export function removeLine({ item, checked }) {
  return checked ? emptyItemCart(item) : setItemAmounts(item, { amounts: [] });
}

/** Returns every aisle: those of aisleOrder first, then the others in their default order. */
export function sortAisles(aisleOrder) {
  return union(intersection(aisleOrder, AISLES), AISLES);
}

/** Returns { aisle, lines } for each aisle that has lines. Checking a line does not move it. */
export function groupLinesByAisle(lines, aisleOrder = []) {
  const sortedLines = sortBy(lines, [(line) => line.item.name.toLowerCase()]);
  const linesByAisle = groupBy(sortedLines, (line) => line.item.aisle);
  return sortAisles(aisleOrder)
    .filter((aisle) => linesByAisle[aisle])
    .map((aisle) => ({ aisle, lines: linesByAisle[aisle] }));
}

/** Returns the unchecked lines of a list in the order of its aisles. */
export function listRemainingLines(listItems, { listId, aisleOrder }) {
  const lines = listLines(listItems, listId).filter((line) => !line.checked);
  return groupLinesByAisle(lines, aisleOrder).flatMap((section) => section.lines);
}

export function estimateTotal(lines) {
  return { total: sumEstimatedPrices(lines), unpricedCount: lines.filter((line) => line.estPrice === null).length };
}
