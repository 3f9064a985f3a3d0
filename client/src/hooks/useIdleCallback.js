import { useEffect } from 'react';
import { useServices } from './useRuntime';

/** Runs callback once when the app is idle, and again whenever its identity changes. Use it only for optional work. */
export function useIdleCallback(callback) {
  const { idleScheduler } = useServices();
  useEffect(() => idleScheduler.schedule(callback), [idleScheduler, callback]);
}
