const OPENED_KEY_BY_LOCATION = { fridge: 'openedFridge', cupboard: 'openedCupboard' };

/** Returns the food's shelf life in days, or null when it is not kept that way. Opening never extends it. */
export function getShelfDays(food, { location = food?.location, isOpened = false } = {}) {
  if (!food) {
    return null;
  }

  const { shelfDays } = food;
  const sealedDays = shelfDays[location] ?? null;
  if (!isOpened) {
    return sealedDays;
  }

  const openedDays = shelfDays[OPENED_KEY_BY_LOCATION[location]];
  if (openedDays !== undefined) {
    return Math.min(openedDays, sealedDays ?? Infinity);
  }

  const requiresFridge = location === 'cupboard' && shelfDays.openedFridge !== undefined;
  return requiresFridge ? null : sealedDays;
}
