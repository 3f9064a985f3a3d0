import { useCallback } from 'react';
import { playErrorHaptic, playSuccessHaptic } from '../utils/haptics';
import { useRuntime } from './useRuntime';
import { useToast } from './useToast';

/**
 * Returns runAction(action, { message?, canUndo?, failureMessage? }), which awaits action(actions) and resolves to true
 * on success. message is a string, or a function of the transaction's result. A failure shows failureMessage and
 * resolves to false.
 */
export function useRunAction() {
  const { actions, t } = useRuntime();
  const showToast = useToast();

  return useCallback(
    async (action, { message, canUndo = false, failureMessage = t('common.saveFailed') } = {}) => {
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
        showToast({ tone: 'danger', message: isUndoConflict ? t('common.undoFailed') : failureMessage });
        actions.privacy.recordError(error);
        return false;
      }
    },
    [actions, showToast, t],
  );
}
