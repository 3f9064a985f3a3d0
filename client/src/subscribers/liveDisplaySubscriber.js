import { Mutex } from 'async-mutex';
import { debounce } from 'es-toolkit';
import { createFormat } from '../utils/createFormat';
import { buildRunContent, buildTimerContent } from '../widgets/liveContent';
import { subscribeToTimerEnds } from './subscribeToTimerEnds';
import { subscribeToValue } from './subscribeToValue';

/**
 * Keeps the lock screen equal to the grocery run and the cooking timers. It sends both again at start and on each
 * return to the foreground, since the system or the user may have removed them. A failure affects nothing else.
 */
export function startLiveDisplaySubscriber({ actions, services, stores, t }) {
  const { clock, liveDisplay, locale } = services;
  const mutex = new Mutex();

  function enqueueTask(task) {
    mutex.runExclusive(task).catch(actions.privacy.recordError);
  }

  function showGroceryRun() {
    const { groceryRun } = stores.device.getState();
    const { listItems } = stores.shopping.getState();
    const { aisleOrder, measurementSystem } = stores.profile.getState().profile;
    const format = createFormat({ t, locale, measurementSystem });
    return liveDisplay.showGroceryRun(buildRunContent({ groceryRun, listItems, aisleOrder }, { t, format }));
  }

  function showTimers() {
    const { timers } = stores.device.getState();
    return liveDisplay.showTimers(buildTimerContent({ timers, now: clock.now() }, t));
  }

  const requestRunUpdate = debounce(() => enqueueTask(showGroceryRun), 0);
  const requestTimerUpdate = debounce(() => enqueueTask(showTimers), 0);
  const stopFunctions = [
    subscribeToValue(stores.device, (state) => state.groceryRun, requestRunUpdate),
    subscribeToValue(stores.shopping, (state) => state.listItems, requestRunUpdate),
    stores.profile.subscribe(requestRunUpdate),
    stores.clock.subscribe(requestRunUpdate),
    subscribeToValue(stores.device, (state) => state.timers, requestTimerUpdate),
    stores.clock.subscribe(requestTimerUpdate),
    subscribeToTimerEnds({ services, stores }, requestTimerUpdate),
    requestRunUpdate.cancel,
    requestTimerUpdate.cancel,
  ];
  enqueueTask(() => liveDisplay.configure(t('native.channels', { returnObjects: true })));
  requestRunUpdate();
  requestTimerUpdate();

  return () => stopFunctions.forEach((stopListening) => stopListening());
}
