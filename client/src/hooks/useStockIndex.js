import { createStockIndex } from '@thyme-left/domain/pantry';
import { useMemo } from 'react';
import { usePantryItems } from './usePantry';
import { useProfile, useToday } from './useStoreValue';

export function useStockIndex() {
  const pantryItems = usePantryItems();
  const today = useToday();
  const profile = useProfile();
  return useMemo(() => createStockIndex({ pantryItems, today, profile }), [pantryItems, today, profile]);
}
