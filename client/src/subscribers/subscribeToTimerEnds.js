import { subscribeToValue } from './subscribeToValue';

/** Calls listener(timer) when a timer ends while the app is running. Returns the unsubscribe function. */
export function subscribeToTimerEnds({ services, stores }, listener) {
  let timeouts = [];

  function clearTimeouts() {
    timeouts.forEach((timeout) => clearTimeout(timeout));
  }

  function scheduleTimeouts() {
    const getDelayMs = (timer) => Date.parse(timer.endsAt) - services.clock.now();
    const runningTimers = (stores.device.getState().timers ?? []).filter(
      (timer) => timer.endsAt && getDelayMs(timer) > 0,
    );
    clearTimeouts();
    timeouts = runningTimers.map((timer) => setTimeout(() => listener(timer), getDelayMs(timer)));
  }

  const unsubscribeFromTimers = subscribeToValue(stores.device, (state) => state.timers, scheduleTimeouts);
  const unsubscribeFromClock = stores.clock.subscribe(scheduleTimeouts);
  scheduleTimeouts();

  return () => {
    unsubscribeFromTimers();
    unsubscribeFromClock();
    clearTimeouts();
  };
}
