import { partition, sortBy } from 'es-toolkit';
import { createFakeStore } from './createFakeStore';

/** Records notifications, { id, date, title, body }, and delivers them on demand or when the clock moves past them. */
export function createFakeNotifier({ clock, storage }) {
  const store = createFakeStore('notifier', { pending: [], delivered: [] }, storage);
  let tapListener = null;
  let launchTapId = null;

  function listOtherPendingNotifications(id) {
    return store.getState().pending.filter((notification) => notification.id !== id);
  }

  async function schedule(id, date, text) {
    const notification = { id, date: date.toISOString(), ...text };
    store.setState({ pending: sortBy([...listOtherPendingNotifications(id), notification], ['date', 'id']) });
  }

  function deliverDueNotifications(isDue) {
    const [dueNotifications, pending] = partition(store.getState().pending, isDue);
    store.setState(({ delivered }) => ({ pending, delivered: [...delivered, ...dueNotifications] }));
  }

  /** A tap while the app is not running is reported once it subscribes, as on a cold start. */
  function tap(id) {
    launchTapId = tapListener ? null : id;
    tapListener?.(id);
  }

  function subscribeToTaps(listener) {
    tapListener = listener;
    if (launchTapId) {
      tap(launchTapId);
    }
    return () => {
      tapListener = null;
    };
  }

  clock.subscribe(() => deliverDueNotifications(({ date }) => new Date(date) <= clock.now()));

  return {
    configure: async () => {},
    schedule,
    cancel: async (id) => store.setState({ pending: listOtherPendingNotifications(id) }),
    cancelAll: async () => store.setState({ pending: [] }),
    subscribeToTaps,
    fire: (id) => deliverDueNotifications((notification) => notification.id === id),
    tap,
    listPending: () => store.getState().pending,
    listDelivered: () => store.getState().delivered,
    store,
  };
}
