import { getItemKey } from '@thyme-left/domain/pantry';
import { createTableRepository } from '../createTableRepository';

const COUNT_PURCHASES_SQL = `
  SELECT foodKey, name, COUNT(DISTINCT date) AS purchaseCount
  FROM pantryEvents
  WHERE date >= ? AND type = 'added' AND category != 'leftovers'
  GROUP BY foodKey
  ORDER BY purchaseCount DESC, foodKey
  LIMIT ?
`;

export function createPantryRepository(session) {
  const pantryItems = createTableRepository(session, 'pantryItems');

  /** Returns every batch of the foods of records. A batch without a foodId can be identified only by its name. */
  async function listBatchesOf(records) {
    const itemKeys = new Set(records.map(getItemKey));
    const candidates = await pantryItems.listWhere('foodId IS NULL OR foodId IN (SELECT value FROM json_each(?))', [
      JSON.stringify([...itemKeys]),
    ]);
    return candidates.filter((item) => itemKeys.has(getItemKey(item)));
  }

  /** Returns [{ foodKey, name, purchaseCount }] for the foods bought on the most days since startDate. */
  function countPurchases({ startDate, limit }) {
    return session.runSql(COUNT_PURCHASES_SQL, [startDate, limit]);
  }

  return {
    pantryItems: { ...pantryItems, listBatchesOf },
    foodDefaults: createTableRepository(session, 'foodDefaults'),
    pantryEvents: { ...createTableRepository(session, 'pantryEvents'), countPurchases },
  };
}
