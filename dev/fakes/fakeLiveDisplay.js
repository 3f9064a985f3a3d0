import { createFakeStore } from './createFakeStore';

/**
 * Records the latest content of the grocery run and of the timers. Opening the alarm settings grants the permission.
 */
export function createFakeLiveDisplay({ clock }) {
  const store = createFakeStore('liveDisplay', { runContent: null, timerContent: null, canScheduleExactAlarms: true });
  let tapListener = null;
  let launchUrl = null;

  /** A tap while the app is not running becomes the launch URL, as on a cold start. */
  function tap(url) {
    launchUrl = tapListener ? null : url;
    tapListener?.(url);
  }

  function subscribeToTaps(listener) {
    tapListener = listener;
    return () => {
      tapListener = null;
    };
  }

  function setExactAlarmPermission(canScheduleExactAlarms) {
    store.setState({ canScheduleExactAlarms });
    // Leaving the system settings is a return to the foreground.
    clock.advance({});
  }

  return {
    configure: async () => {},
    showGroceryRun: async (runContent) => store.setState({ runContent }),
    showTimers: async (timerContent) => store.setState({ timerContent }),
    getLaunchUrl: async () => launchUrl,
    subscribeToTaps,
    canScheduleExactAlarms: async () => store.getState().canScheduleExactAlarms,
    openExactAlarmSettings: async () => setExactAlarmPermission(true),
    setExactAlarmPermission,
    tap,
    store,
  };
}
