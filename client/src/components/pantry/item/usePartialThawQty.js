import { getPartialThawQty } from '@thyme-left/domain/planner';
import { useMemo } from 'react';
import { usePantryItems } from '../../../hooks/usePantry';
import { useRecipes } from '../../../hooks/useRecipes';
import { useProfile, useStoreValue, useToday } from '../../../hooks/useStoreValue';

/** Returns the result of getPartialThawQty for item and the stored plan. */
export function usePartialThawQty(item) {
  const today = useToday();
  const profile = useProfile();
  const recipes = useRecipes();
  const pantryItems = usePantryItems();
  const slots = useStoreValue('planner', (state) => state.planSlots);
  return useMemo(
    () => getPartialThawQty(item, { slots, today, recipes, pantryItems, profile }),
    [item, slots, today, recipes, pantryItems, profile],
  );
}
