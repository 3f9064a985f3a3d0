import { asyncNoop, noop } from 'es-toolkit';
import { createLiveActivity } from 'expo-widgets';
import { CookingTimerActivity } from '../widgets/ios/CookingTimerActivity';
import { GroceryRunActivity } from '../widgets/ios/GroceryRunActivity';
import { ACTIVITY_COLORS } from '../widgets/ios/layoutColors';
import { MAX_ACTIVITY_TIMER_COUNT } from '../widgets/liveContent';

const DISABLED_ERROR_CODE = 'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED';

/**
 * Shows the grocery run and the cooking timers as one iOS Live Activity each. A content of null ends it.
 * On Android, liveDisplay.android.js replaces this file.
 */
export function createLiveDisplay() {
  const runFactory = createLiveActivity('GroceryRunActivity', GroceryRunActivity);
  const timerFactory = createLiveActivity('CookingTimerActivity', CookingTimerActivity);

  function showTimers(content) {
    if (!content) {
      return endActivity(timerFactory);
    }
    const timers = content.timers.slice(0, MAX_ACTIVITY_TIMER_COUNT);
    const staleDate = timers[0].isPaused ? undefined : new Date(timers[0].endsAtMs);
    return showActivity(timerFactory, { ...content, timers }, staleDate);
  }

  return {
    showGroceryRun: (content) => (content ? showActivity(runFactory, content) : endActivity(runFactory)),
    showTimers,
    // iOS has no channels, delivers a tap as a deep link, and needs no permission for exact alarms.
    configure: asyncNoop,
    getLaunchUrl: async () => null,
    subscribeToTaps: () => noop,
    canScheduleExactAlarms: async () => true,
    openExactAlarmSettings: asyncNoop,
  };
}

/** getInstances also returns the activity that an earlier process started. */
async function showActivity(factory, content, staleDate) {
  const props = { ...content, colors: ACTIVITY_COLORS };
  const [activity] = factory.getInstances();
  if (activity) {
    await activity.update(props, staleDate);
    return;
  }
  try {
    factory.start(props, content.url, staleDate);
  } catch (error) {
    if (error.code !== DISABLED_ERROR_CODE) {
      throw error;
    }
  }
}

async function endActivity(factory) {
  await Promise.all(factory.getInstances().map((activity) => activity.end('immediate')));
}
