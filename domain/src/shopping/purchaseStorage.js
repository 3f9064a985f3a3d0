import { partition, sumBy, uniq } from 'es-toolkit';
import { addDays, DAYS_PER_WEEK } from '../dates/calendarDate.js';
import { resolveFood } from '../foods/resolveFood.js';
import { canOpenBatch, openBatch } from '../pantry/batchTransitions.js';
import { isExpired } from '../pantry/expiry.js';
import { resolveItemDefaults } from '../pantry/itemDefaults.js';
import { createAllocator } from '../planner/allocateStock.js';
import { roundQuantity } from '../units/roundQuantity.js';

/** A smaller surplus is not worth freezing. */
const MIN_FROZEN_SURPLUS_PACKS = 0.05;

/** Returns the pantry batch that one pack of ingredient becomes when it is bought on shoppingDate. */
export function createPurchasedBatch({ name, foodId }, { shoppingDate, foodDefaults }) {
  const { category, location, shelfDays } = resolveItemDefaults({ name, foodId, qty: 1 }, foodDefaults);
  const expiresOn = shelfDays === null ? null : addDays(shoppingDate, shelfDays);
  return { name, foodId, qty: 1, unit: 'pack', category, location, expiresOn };
}

/** Returns true if batch freezes well and expires before the end of the plan or within a week of its purchase. */
export function shouldFreezePurchase(batch, { shoppingDate, weekEnd }) {
  const expiresEarly = isExpired(batch, weekEnd) || isExpired(batch, addDays(shoppingDate, DAYS_PER_WEEK + 1));
  return expiresEarly && batch.location !== 'freezer' && Boolean(resolveFood(batch)?.freezesWell);
}

/**
 * Decides how the packs of ingredient last until their meals. uses are { slot, amount }, in packs.
 * Returns freeze, the { packs, slotIds } to freeze on arrival or null, and unavailableSlotIds, the meals that
 * precede the purchase or that it does not last until.
 */
export function planPurchaseStorage({ ingredient, pack, packs, uses }, context) {
  const batch = { ...createPurchasedBatch(ingredient, context), qty: packs, unit: pack.name };
  const [earlyUses, laterUses] = partition(uses, ({ slot }) => slot.date < context.shoppingDate);
  if (shouldFreezePurchase(batch, context)) {
    return { freeze: planFreezing(batch, laterUses), unavailableSlotIds: listSlotIds(earlyUses) };
  }
  const { allocateDemand } = createAllocator(() => [batch]);
  const expiredUses = laterUses.filter((use) => allocateDemand({ ...use, ingredient, unit: batch.unit }).isMissing);
  return { freeze: null, unavailableSlotIds: listSlotIds([...earlyUses, ...expiredUses]) };
}

export function listSlotIds(uses) {
  return uniq(uses.map(({ slot }) => slot.id));
}

/** The first meal opens a pack, which can shorten its date. The share of every meal after that date is frozen. */
function planFreezing(batch, uses) {
  const [firstDate] = uses.map(({ slot }) => slot.date).sort();
  const [freshPack] =
    firstDate && canOpenBatch(batch) ? openBatch({ ...batch, qty: 1 }, { today: firstDate }) : [batch];
  const [frozenUses, freshUses] = partition(uses, ({ slot }) => isExpired(freshPack, slot.date));
  const packs = roundQuantity(batch.qty - sumBy(freshUses, (use) => use.amount ?? batch.qty));
  const minPacks = frozenUses.length > 0 ? 0 : MIN_FROZEN_SURPLUS_PACKS;
  return packs > minPacks ? { packs, slotIds: listSlotIds(frozenUses) } : null;
}
