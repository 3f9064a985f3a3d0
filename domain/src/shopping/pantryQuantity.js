import { isEqual, pick } from 'es-toolkit';
import { getFoodById } from '../foods/catalog.js';
import { convertAmount } from '../units/convertAmount.js';
import { roundQuantity } from '../units/roundQuantity.js';

const PACK_SIZE_FIELDS = ['name', 'size', 'unit'];

/** The pantry sizes a pack by the catalog, so a corrected pack is stored by its contents. So are eggs. */
export function toPantryQuantity({ foodId, pack }, { amount, unit }) {
  const food = getFoodById(foodId);
  if (unit !== pack?.name) {
    return { qty: amount, unit };
  }
  // A piece is stored under the food's own name for it: a head of garlic.
  if (unit === 'item' && food && convertAmount(1, unit, food.unit, food) === 1) {
    return { qty: amount, unit: food.unit };
  }
  const isCatalogPack = food?.unit === unit && isEqual(pick(food.pack, PACK_SIZE_FIELDS), pick(pack, PACK_SIZE_FIELDS));
  const hasUnknownContents = !food && pack.unit === 'item' && pack.size === 1;
  return isCatalogPack || hasUnknownContents
    ? { qty: amount, unit }
    : { qty: roundQuantity(amount * pack.size), unit: pack.unit };
}
