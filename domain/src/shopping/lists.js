import { sumPrices } from '../money/cents.js';

export const MAIN_LIST_ID = 'main';

/** The main list exists before its row does, so that a new phone writes nothing over its household's list. */
const UNSTORED_MAIN_LIST = {
  id: MAIN_LIST_ID,
  name: null,
  isTemplate: false,
  budget: null,
  planDates: [],
  dismissedNeedIds: [],
};

/** Returns the list with listId, or the main list if there is none. */
export function getList(shoppingLists, listId) {
  const findList = (id) => shoppingLists.find((list) => list.id === id);
  return findList(listId) ?? findList(MAIN_LIST_ID) ?? UNSTORED_MAIN_LIST;
}

/** Returns the lists that are not templates, the main list first. */
export function listActiveLists(shoppingLists) {
  const otherLists = shoppingLists.filter((list) => !list.isTemplate && list.id !== MAIN_LIST_ID);
  return [getList(shoppingLists, MAIN_LIST_ID), ...otherLists];
}

export function getWeeklyBudget(shoppingLists) {
  return getList(shoppingLists, MAIN_LIST_ID).budget;
}

/** Returns what is left of budget after spent, at least 0, or null where budget is null. */
export function getRemainingBudget(budget, spent) {
  return budget === null ? null : Math.max(0, sumPrices([budget, -spent]));
}

export function countRemainingItems(listItems, listId) {
  return listItems.filter((item) => item.listId === listId && !item.checked).length;
}
