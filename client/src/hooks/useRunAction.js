import { useCallback } from 'react';
import { playErrorHaptic, playSuccessHaptic } from '../utils/haptics';
import { useRuntime } from './useRuntime';
import { useToast } from './useToast';

/**
 * Returns runAction(action, { message?, canUndo? }), which awaits action(actions) and resolves to true on success.
 * message is a string, or a function of the transaction's result. A failure shows an error and resolves to false.
 */
export function useRunAction() {
  const { actions, t } = useRuntime();
  const showToast = useToast();

  return useCallback(
    async (action, { message, canUndo = false } = {}) => {
      try {
        const outcome = await action(actions);
        if (message) {
          playSuccessHaptic();
          showToast({
            message: typeof message === 'function' ? message(outcome.result) : message,
            undo: canUndo ? outcome.undo : undefined,
          });
        }
        return true;
      } catch (error) {
        playErrorHaptic();
        const isUndoConflict = error.name === 'UndoConflictError';
        showToast({ tone: 'danger', message: t(isUndoConflict ? 'common.undoFailed' : 'common.saveFailed') });
        actions.privacy.recordError(error);
        return false;
      }
    },
    [actions, showToast, t],
  );
}
