import { keyBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useStoreValue } from './useStoreValue';

export function usePantryItems() {
  return useStoreValue('pantry', (state) => state.pantryItems);
}

/** Returns the item, or null once it has been removed. */
export function usePantryItem(itemId) {
  return useStoreValue('pantry', (state) => state.pantryItems.find((item) => item.id === itemId) ?? null);
}

/** Returns the remembered defaults by food key. */
export function useFoodDefaults() {
  const rows = useStoreValue('pantry', (state) => state.foodDefaults);
  return useMemo(() => keyBy(rows, (row) => row.id), [rows]);
}
