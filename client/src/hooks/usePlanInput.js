import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { buildPlanInput } from '../utils/planInput';
import { useStoreValue, useToday } from './useStoreValue';

/** Returns the planner's input for a week. It does not change while the screen is unfocused. */
export function usePlanInput(weekStart) {
  const today = useToday();
  const profile = useStoreValue('profile');
  const pantry = useStoreValue('pantry');
  const planner = useStoreValue('planner');
  const recipes = useStoreValue('recipes');
  const shopping = useStoreValue(
    'shopping',
    useShallow(({ shoppingLists, packSizes }) => ({ shoppingLists, packSizes })),
  );
  return useMemo(
    () => buildPlanInput({ clock: { today }, profile, pantry, planner, recipes, shopping }, weekStart),
    [today, profile, pantry, planner, recipes, shopping, weekStart],
  );
}
