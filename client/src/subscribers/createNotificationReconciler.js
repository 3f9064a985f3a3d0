import { isEqual } from 'es-toolkit';

/**
 * Returns reconcile(notifications), which makes the notifier's pending notifications equal to notifications,
 * [{ id, date, text }], with the fewest calls, and reset(), after which the next reconcile schedules all of them again.
 */
export function createNotificationReconciler({ notifier, clock }) {
  // null while the pending notifications are unknown: at the start, after a reset and after a failure.
  let scheduledById = null;

  async function reconcile(notifications) {
    const previousById = scheduledById;
    const requiredById = new Map(notifications.map((notification) => [notification.id, notification]));
    scheduledById = null;

    if (!previousById) {
      await notifier.cancelAll();
    }
    for (const { id, date } of previousById?.values() ?? []) {
      // One that is already due is not canceled, since Android can deliver it late.
      if (!requiredById.has(id) && date > clock.now()) {
        await notifier.cancel(id);
      }
    }
    for (const notification of notifications) {
      if (!isEqual(notification, previousById?.get(notification.id))) {
        await notifier.schedule(notification.id, notification.date, notification.text);
      }
    }
    scheduledById = requiredById;
  }

  function reset() {
    scheduledById = null;
  }

  return { reconcile, reset };
}
