import { toCalendarDate } from '@thyme-left/domain/dates';
import { addBatches, consumeBatch, createPantryEvent } from '@thyme-left/domain/pantry';
import { keyBy } from 'es-toolkit';
import { rememberScannedProducts } from './barcodeWrites';

/** Returns the { now, today, createId } that the pantry's domain functions take. */
export function createDomainContext({ services }) {
  const now = services.clock.now();
  return { now, today: toCalendarDate(now), createId: services.createId };
}

export async function readFoodDefaults(repositories) {
  return keyBy(await repositories.foodDefaults.listAll(), (row) => row.id);
}

/** Saves an event for each entry, { type, item, qty? }, and returns the events. */
export async function recordPantryEvents(repositories, entries, context) {
  const eventContext = { ...createDomainContext(context), packSizes: await repositories.packSizes.listAll() };
  const events = entries.map((entry) => createPantryEvent(entry, eventContext));
  await repositories.pantryEvents.saveAll(events);
  return events;
}

/** Adds one batch and one event for each draft, removes the "Out" rows of their foods, and returns the new items. */
export async function addPantryBatches(repositories, drafts, context) {
  const domainContext = { ...createDomainContext(context), foodDefaults: await readFoodDefaults(repositories) };
  const existingBatches = await repositories.pantryItems.listBatchesOf(drafts);
  const { addedItems, replacedItems } = addBatches(existingBatches, drafts, domainContext);

  await repositories.pantryItems.removeAll(replacedItems.map((item) => item.id));
  await repositories.pantryItems.saveAll(addedItems);
  await recordPantryEvents(
    repositories,
    addedItems.map((item) => ({ type: 'added', item })),
    context,
  );
  await rememberScannedProducts(repositories, addedItems);
  return addedItems;
}

/**
 * Deducts each use, { itemId, qty }, and returns the recorded events. Without qty, the whole batch is used.
 * A use of a removed or empty batch is skipped.
 */
export async function consumePantryBatches(repositories, uses, context) {
  const domainContext = createDomainContext(context);
  const qtyByItemId = new Map();
  for (const { itemId, qty = Infinity } of uses) {
    qtyByItemId.set(itemId, (qtyByItemId.get(itemId) ?? 0) + qty);
  }
  const items = await repositories.pantryItems.listByIds([...qtyByItemId.keys()]);
  const deductions = items
    .map((item) => ({ type: 'used', item, qty: Math.min(item.qty, qtyByItemId.get(item.id)) }))
    .filter(({ qty }) => qty !== 0);

  await repositories.pantryItems.saveAll(deductions.flatMap(({ item, qty }) => consumeBatch(item, qty, domainContext)));
  return recordPantryEvents(repositories, deductions, context);
}
