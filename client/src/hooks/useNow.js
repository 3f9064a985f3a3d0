import { MS_PER_MINUTE } from '@thyme-left/domain/dates';
import { useEffect, useState } from 'react';
import { useRuntime } from './useRuntime';

/** Returns the current instant, refreshed every intervalMs and on returning to the foreground. */
export function useNow(intervalMs = MS_PER_MINUTE) {
  const { services, stores } = useRuntime();
  const [now, setNow] = useState(() => services.clock.now());

  useEffect(() => {
    const refreshNow = () => setNow(services.clock.now());
    const interval = setInterval(refreshNow, intervalMs);
    const unsubscribe = stores.clock.subscribe(refreshNow);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [services, stores, intervalMs]);

  return now;
}
