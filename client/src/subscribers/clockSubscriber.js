import { addDays, toCalendarDate, toLocalInstant } from '@thyme-left/domain/dates';

/** Refreshes the clock store at local midnight and whenever the app returns to the foreground. */
export function startClockSubscriber({ services, stores }) {
  let midnightTimeout;

  function scheduleMidnightRefresh() {
    const now = services.clock.now();
    const nextMidnight = toLocalInstant(addDays(toCalendarDate(now), 1));
    clearTimeout(midnightTimeout);
    midnightTimeout = setTimeout(refreshClock, nextMidnight - now);
  }

  function refreshClock() {
    const now = services.clock.now();
    stores.clock.setState({ today: toCalendarDate(now), refreshedAt: now });
    scheduleMidnightRefresh();
  }

  scheduleMidnightRefresh();
  const unsubscribe = services.clock.subscribe(refreshClock);
  return () => {
    unsubscribe();
    clearTimeout(midnightTimeout);
  };
}
