import { getItemKey } from '@thyme-left/domain/pantry';
import { uniqBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRunAction } from './useRunAction';

/** Returns the pantry's actions with their toasts and Undo. Each takes pantry items and resolves to true on success. */
export function usePantryCommands() {
  const { t } = useTranslation();
  const runAction = useRunAction();

  return useMemo(() => {
    function runCommand(toastKey, items, action) {
      const message = t(`pantry.toasts.${toastKey}`, { count: items.length, name: items[0].name });
      const itemIds = items.map((item) => item.id);
      return runAction(({ pantry }) => action(pantry, itemIds), { message, canUndo: true });
    }

    function addToList(items) {
      const foods = uniqBy(items, getItemKey).map(({ name, foodId }) => ({ name, foodId }));
      return runAction(({ shopping }) => shopping.addFoods(foods), {
        message: ({ count }) => t('shopping.added', { count }),
        canUndo: true,
      });
    }

    return {
      addToList,
      addItems: (drafts) => runCommand('added', drafts, (pantry) => pantry.addItems(drafts)),
      consumeItems: (items, qty) =>
        runCommand('used', items, (pantry, ids) => pantry.consumeItems(ids.map((itemId) => ({ itemId, qty })))),
      finishItems: (items, eventType) =>
        runCommand(eventType, items, (pantry, ids) => pantry.finishItems(ids, eventType)),
      deleteItems: (items) => runCommand('deleted', items, (pantry, ids) => pantry.deleteItems(ids)),
      moveItems: (items, location) => runCommand(location, items, (pantry, ids) => pantry.moveItems(ids, location)),
      thawItemPart: (item, qty) => runCommand('partlyThawed', [item], (pantry) => pantry.thawItemPart(item.id, qty)),
      openItem: (item) => runCommand('opened', [item], (pantry) => pantry.openItem(item.id)),
      extendItem: (item) => runCommand('extended', [item], (pantry) => pantry.extendItem(item.id)),
      updateItem: (item, changes) => runCommand('saved', [item], (pantry) => pantry.updateItem(item.id, changes)),
    };
  }, [t, runAction]);
}
