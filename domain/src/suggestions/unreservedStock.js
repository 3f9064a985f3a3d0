import { SHORTAGE_TOLERANCE } from '../pantry/coverAmount.js';
import { allocateStock, listStockUses } from '../planner/allocateStock.js';
import { roundQuantity } from '../units/roundQuantity.js';

/** Returns the pantry items without the quantities that pendingSlots, of any number of weeks, need. */
export function listUnreservedItems(pendingSlots, { today, recipes, pantryItems, profile }) {
  const plan = { weekStart: today, slots: pendingSlots };
  const remainingQtyByItem = new Map(pantryItems.map((item) => [item, item.qty]));
  for (const { item, qty } of listStockUses(allocateStock({ plan, today, recipes, pantryItems, profile }))) {
    // qty is null when it cannot be converted, and then the whole batch may be needed.
    remainingQtyByItem.set(item, roundQuantity(remainingQtyByItem.get(item) - (qty ?? item.qty)));
  }
  return [...remainingQtyByItem]
    .filter(([item, qty]) => qty > item.qty * SHORTAGE_TOLERANCE)
    .map(([item, qty]) => ({ ...item, qty }));
}
