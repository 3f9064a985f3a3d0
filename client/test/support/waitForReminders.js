import { delay } from 'es-toolkit';

/** Waits until the reminder subscriber has reconciled, and resolves to the pending notifications. */
export async function waitForReminders({ services }) {
  // A clock change can commit a low-stock mark, which starts a second timeout.
  await delay(0);
  await delay(0);
  return services.notifier.listPending();
}
