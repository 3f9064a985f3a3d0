import { partition, sortBy, sumBy, uniq } from 'es-toolkit';
import { addDays, DAYS_PER_WEEK } from '../dates/calendarDate.js';
import { resolveFood } from '../foods/resolveFood.js';
import { canOpenBatch, openBatch } from '../pantry/batchTransitions.js';
import { isExpired } from '../pantry/expiry.js';
import { resolveItemDefaults } from '../pantry/itemDefaults.js';
import { createAllocator } from '../planner/allocateStock.js';
import { roundQuantity } from '../units/roundQuantity.js';
import { toPantryQuantity } from './pantryQuantity.js';

/** A smaller surplus is not worth freezing. */
const MIN_FROZEN_SURPLUS_PACKS = 0.05;

/** Returns the pantry batch that one pack of ingredient becomes when it is bought on shoppingDate. */
export function createPurchasedBatch({ name, foodId }, { shoppingDate, foodDefaults }, fields = {}) {
  const { category, location, shelfDays } = resolveItemDefaults({ name, foodId, qty: 1, ...fields }, foodDefaults);
  const expiresOn = shelfDays === null ? null : addDays(shoppingDate, shelfDays);
  return { name, foodId, qty: 1, unit: 'pack', category, location, expiresOn, ...fields };
}

/** Returns the fresh and the frozen pantry batch that the packs of listItem become, where they are not empty. */
export function listPurchasedBatches(listItem, context) {
  const { pack, packs, freeze } = listItem;
  const frozenPacks = freeze?.packs ?? 0;
  const getQuantity = (amount) => toPantryQuantity(listItem, { amount, unit: pack.name });
  return [getQuantity(roundQuantity(packs - frozenPacks)), { ...getQuantity(frozenPacks), location: 'freezer' }]
    .filter(({ qty }) => qty > 0)
    .map((fields) => createPurchasedBatch(listItem, context, fields));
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
  const sortedUses = sortBy(uses, [({ slot }) => slot.date]);
  const [earlyUses, laterUses] = partition(sortedUses, ({ slot }) => slot.date < context.shoppingDate);
  const lastUseDate = sortedUses.at(-1).slot.date;
  const weekEnd = context.weekEnd > lastUseDate ? context.weekEnd : lastUseDate;
  if (shouldFreezePurchase(batch, { shoppingDate: context.shoppingDate, weekEnd })) {
    return { freeze: planFreezing(batch, laterUses), unavailableSlotIds: listSlotIds(earlyUses) };
  }
  return { freeze: null, unavailableSlotIds: listSlotIds([...earlyUses, ...listExpiredUses(batch, pack, laterUses)]) };
}

export function listSlotIds(uses) {
  return uniq(uses.map(({ slot }) => slot.id));
}

/** Consumes batch in the unit in which the pantry stores it, since the unit decides how much of it a meal opens. */
function listExpiredUses(batch, pack, uses) {
  const { qty, unit } = toPantryQuantity({ foodId: batch.foodId, pack }, { amount: 1, unit: pack.name });
  const storedBatch = { ...batch, qty: batch.qty * qty, unit };
  const { allocateDemand } = createAllocator(() => [storedBatch]);
  return uses.filter(
    ({ slot, amount }) => allocateDemand({ slot, ingredient: batch, amount: amount && amount * qty, unit }).isMissing,
  );
}

/** The first meal opens a pack, which can shorten its date. The share of every meal after that date is frozen. */
function planFreezing(batch, sortedUses) {
  const firstDate = sortedUses[0]?.slot.date;
  const [freshPack] =
    firstDate && canOpenBatch(batch) ? openBatch({ ...batch, qty: 1 }, { today: firstDate }) : [batch];
  const [frozenUses, freshUses] = partition(sortedUses, ({ slot }) => isExpired(freshPack, slot.date));
  const packs = roundQuantity(batch.qty - sumBy(freshUses, (use) => use.amount ?? batch.qty));
  const minPacks = frozenUses.length > 0 ? 0 : MIN_FROZEN_SURPLUS_PACKS;
  return packs > minPacks ? { packs, slotIds: listSlotIds(frozenUses) } : null;
}
