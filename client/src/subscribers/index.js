import { startAccountSubscriber } from './accountSubscriber';
import { startClockSubscriber } from './clockSubscriber';
import { startErrorLogSubscriber } from './errorLogSubscriber';
import { startLiveDisplaySubscriber } from './liveDisplaySubscriber';
import { startNetworkSubscriber } from './networkSubscriber';
import { startProgressSubscriber } from './progressSubscriber';
import { startQuerySubscriber } from './querySubscriber';
import { startReminderSubscriber } from './reminderSubscriber';
import { startSyncSubscriber } from './syncSubscriber';
import { startTimerAlertSubscriber } from './timerAlertSubscriber';
import { startWidgetSubscriber } from './widgetSubscriber';

const SUBSCRIBERS = [
  startErrorLogSubscriber,
  startClockSubscriber,
  startNetworkSubscriber,
  startQuerySubscriber,
  startProgressSubscriber,
  startAccountSubscriber,
  startReminderSubscriber,
  startTimerAlertSubscriber,
  startSyncSubscriber,
  startLiveDisplaySubscriber,
  startWidgetSubscriber,
];

/** Starts each subscriber with the runtime and returns a function that stops them all. */
export function startSubscribers(runtime) {
  const stopFunctions = SUBSCRIBERS.map((startSubscriber) => startSubscriber(runtime));
  return () => stopFunctions.forEach((stopSubscriber) => stopSubscriber());
}
