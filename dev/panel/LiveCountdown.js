import { formatCountdown } from '@thyme-left/domain/cooking';
import { useSyncExternalStore } from 'react';

const SECOND_MS = 1000;

function subscribeToSeconds(listener) {
  const interval = setInterval(listener, SECOND_MS);
  return () => clearInterval(interval);
}

/** Counts down to endsAtMs without updates from the app, as the system does on a lock screen. */
export function LiveCountdown({ clock, endsAtMs }) {
  const seconds = useSyncExternalStore(subscribeToSeconds, () => Math.ceil((endsAtMs - clock.now()) / SECOND_MS));

  return formatCountdown(Math.max(0, seconds));
}
