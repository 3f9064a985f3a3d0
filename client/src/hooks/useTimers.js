import { formatCountdown, getRemainingSeconds, getTimerStatus } from '@thyme-left/domain/cooking';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useServices } from './useRuntime';
import { useDeviceValue } from './useStoreValue';

const POLL_INTERVAL_MS = 200;

/** Returns the timers of kind, 'cooking' or 'rest', in the order in which they were started. */
export function useTimers(kind) {
  const timers = useDeviceValue('timers');
  return useMemo(() => (timers ?? []).filter((timer) => timer.kind === kind), [timers, kind]);
}

/** Returns { status, remainingSeconds, text, progress } and renders once a second. progress falls from 1 to 0. */
export function useCountdown(timer) {
  const { clock } = useServices();
  const subscribeToTime = useCallback(
    (listener) => {
      const interval = setInterval(listener, POLL_INTERVAL_MS);
      const unsubscribe = clock.subscribe(listener);
      return () => {
        clearInterval(interval);
        unsubscribe();
      };
    },
    [clock],
  );
  const remainingSeconds = useSyncExternalStore(subscribeToTime, () => getRemainingSeconds(timer, clock.now()));
  const status = useSyncExternalStore(subscribeToTime, () => getTimerStatus(timer, clock.now()));

  return {
    status,
    remainingSeconds,
    text: formatCountdown(remainingSeconds),
    progress: remainingSeconds / timer.durationSeconds,
  };
}
