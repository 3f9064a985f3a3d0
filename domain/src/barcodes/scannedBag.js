/** Returns bag, a list of { draft, count } with the newest scan first, with one more pack of draft. */
export function addBagEntry(bag, draft) {
  const existingEntry = bag.find((entry) => entry.draft.barcode === draft.barcode);
  return [{ draft, count: (existingEntry?.count ?? 0) + 1 }, ...bag.filter((entry) => entry !== existingEntry)];
}

/** Returns bag with count packs of barcode. A count of 0 removes the entry. */
export function setBagEntryCount(bag, barcode, count) {
  return bag
    .map((entry) => (entry.draft.barcode === barcode ? { ...entry, count } : entry))
    .filter((entry) => entry.count > 0);
}

/** Returns one pantry item draft for each pack, so that packs are opened one at a time. */
export function listBagDrafts(bag) {
  return bag.flatMap(({ draft, count }) => Array(count).fill(draft));
}
