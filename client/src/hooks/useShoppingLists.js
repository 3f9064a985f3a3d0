import {
  MAIN_LIST_ID,
  countRemainingItems,
  getList,
  getShoppingDate,
  getWeeklyBudget,
  listLines,
  planLineStorage,
} from '@thyme-left/domain/shopping';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from './useFormat';
import { useFoodDefaults } from './usePantry';
import { useRunAction } from './useRunAction';
import { useDeviceValue, useProfile, useStoreValue, useToday } from './useStoreValue';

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

/** Returns the run in progress, { id, listId, startedAt }, or null. */
export function useGroceryRun() {
  return useDeviceValue('groceryRun');
}

/** Returns the context that the functions of shoppingText take. */
export function useTextContext() {
  const { t } = useTranslation();
  const format = useFormat();
  const measurementSystem = useProfile((profile) => profile.measurementSystem);
  const today = useToday();
  return { t, format, measurementSystem, today };
}

/** Returns how line must be stored to last until its meals, if it is bought on shoppingDate. */
export function useLineStorage(line, shoppingDate) {
  const foodDefaults = useFoodDefaults();
  return useMemo(() => planLineStorage(line, { shoppingDate, foodDefaults }), [line, shoppingDate, foodDefaults]);
}

export function useShoppingDate(lines) {
  const today = useToday();
  const weekStartsOn = useProfile((profile) => profile.weekStartsOn);
  return useStoreValue('planner', ({ mealPlans }) => getShoppingDate({ lines, mealPlans, today, weekStartsOn }));
}

export function useRemainingCount(listId) {
  return useStoreValue('shopping', (state) => countRemainingItems(state.listItems, listId));
}

/** Returns addFoods(entries), which adds them to a list, offers Undo and resolves to true on success. */
export function useAddFoods(listId = MAIN_LIST_ID) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const message = ({ count }) => t('shopping.added', { count });
  return (entries) => runAction((actions) => actions.shopping.addFoods(entries, listId), { message, canUndo: true });
}
