import { getList, getWeeklyBudget, listLines } from '@thyme-left/domain/shopping';
import { useMemo } from 'react';
import { useStoreValue } from './useStoreValue';

/** Returns the list with listId, or the main list if there is none. */
export function useShoppingList(listId) {
  return useStoreValue('shopping', (state) => getList(state.shoppingLists, listId));
}

export function useListItems() {
  return useStoreValue('shopping', (state) => state.listItems);
}

export function useListLines(listId) {
  const listItems = useListItems();
  return useMemo(() => listLines(listItems, listId), [listItems, listId]);
}

export function useWeeklyBudget() {
  return useStoreValue('shopping', (state) => getWeeklyBudget(state.shoppingLists));
}
