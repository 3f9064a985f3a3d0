import { formatCountdown } from '@thyme-left/domain/cooking';
import { MS_PER_SECOND } from '@thyme-left/domain/dates';
import { useSyncExternalStore } from 'react';

function subscribeToSeconds(listener) {
  const interval = setInterval(listener, MS_PER_SECOND);
  return () => clearInterval(interval);
}

/** Counts down to endsAtMs without updates from the app, as the system does on a lock screen. */
export function LiveCountdown({ clock, endsAtMs }) {
  const seconds = useSyncExternalStore(subscribeToSeconds, () => Math.ceil((endsAtMs - clock.now()) / MS_PER_SECOND));

  return formatCountdown(Math.max(0, seconds));
}
