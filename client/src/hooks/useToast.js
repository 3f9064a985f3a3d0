import { useCallback } from 'react';
import { useRuntime } from './useRuntime';

/** Returns showToast({ message, tone?, undo? }). tone is 'success' or 'danger', and undo adds an Undo button. */
export function useToast() {
  const { stores } = useRuntime();
  return useCallback((toast) => stores.toast.setState({ toast }), [stores]);
}
