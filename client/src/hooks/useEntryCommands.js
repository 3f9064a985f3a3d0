import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRunAction } from './useRunAction';

/** Each command changes the day log, shows a toast with Undo, and resolves to false on failure. */
export function useEntryCommands() {
  const { t } = useTranslation();
  const runAction = useRunAction();

  return useMemo(() => {
    function saveEntry(entry) {
      const message = t(entry.id ? 'nutrition.toasts.saved' : `nutrition.toasts.added.${entry.meal}`);
      return runAction((actions) => actions.nutrition.saveEntry(entry), { message, canUndo: true });
    }

    function removeEntry(entry) {
      const message = t('nutrition.toasts.removed');
      return runAction((actions) => actions.nutrition.removeEntry(entry), { message, canUndo: true });
    }

    return { saveEntry, removeEntry };
  }, [runAction, t]);
}
