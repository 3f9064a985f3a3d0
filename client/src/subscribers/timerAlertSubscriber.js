import { Vibration } from 'react-native';
import { getPermissionQuery } from '../utils/notificationPermission';
import { subscribeToValue } from './subscribeToValue';

const VIBRATION_PATTERN_MS = [0, 500, 300, 500, 300, 500];

/** Vibrates and shows a toast when a timer ends in the open app and its notification is not permitted. */
export function startTimerAlertSubscriber({ queryClient, services, stores, t }) {
  let timeouts = [];

  function alertTimerEnd({ label }) {
    if (queryClient.getQueryData(getPermissionQuery(services).queryKey) !== 'granted') {
      Vibration.vibrate(VIBRATION_PATTERN_MS);
      stores.toast.setState({ toast: { message: t('cooking.timer.alert', { label }) } });
    }
  }

  function clearTimeouts() {
    timeouts.forEach((timeout) => clearTimeout(timeout));
  }

  function scheduleAlerts() {
    const getDelayMs = (timer) => Date.parse(timer.endsAt) - services.clock.now();
    const runningTimers = (stores.device.getState().timers ?? []).filter(
      (timer) => timer.endsAt && getDelayMs(timer) > 0,
    );
    clearTimeouts();
    timeouts = runningTimers.map((timer) => setTimeout(() => alertTimerEnd(timer), getDelayMs(timer)));
  }

  const unsubscribeFromTimers = subscribeToValue(stores.device, (state) => state.timers, scheduleAlerts);
  const unsubscribeFromClock = stores.clock.subscribe(scheduleAlerts);
  scheduleAlerts();

  return () => {
    unsubscribeFromTimers();
    unsubscribeFromClock();
    clearTimeouts();
  };
}
