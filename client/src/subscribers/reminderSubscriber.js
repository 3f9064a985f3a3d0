import { listLowStockUpdates } from '@thyme-left/domain/pantry';
import { REMINDER_KINDS } from '@thyme-left/domain/reminders';
import { Mutex } from 'async-mutex';
import { debounce } from 'es-toolkit';
import { updateLowStockMarks } from '../actions/commitHooks/markLowStock';
import { readReminderSchedule, subscribeToReminderInputs } from '../store/reminderSelectors';
import { createFormat } from '../utils/createFormat';
import { getExactAlarmQuery } from '../utils/exactAlarmPermission';
import { getPermissionQuery, requestNotificationPermission } from '../utils/notificationPermission';
import { formatReminder } from '../utils/reminderText';
import { createNotificationReconciler } from './createNotificationReconciler';

/**
 * Keeps the pending notifications equal to the reminder schedule. It is the only caller of the notifier's scheduling.
 */
export function startReminderSubscriber(runtime) {
  const { actions, database, queryClient, services, stores, t } = runtime;
  const format = createFormat({ t, locale: services.locale });
  const reconciler = createNotificationReconciler(services);
  const mutex = new Mutex();
  let lastPermissionStatus = null;
  let couldScheduleExactAlarms = null;
  let hasRequestedPermission = false;
  let isStopped = false;

  function enqueueTask(task) {
    mutex.runExclusive(() => isStopped || task()).catch(actions.privacy.recordError);
  }

  function configureNotifier() {
    const channelNames = REMINDER_KINDS.map((kind) => [kind, t(`reminders.kinds.${kind}.name`)]);
    return services.notifier.configure(Object.fromEntries(channelNames));
  }

  /** The recap is on by default, so it alone causes no prompt. Android shows a grocery run as a notification. */
  function needsPermission(reminders) {
    return (
      reminders.some(({ kind }) => kind !== 'recap') ||
      Boolean(stores.device.getState().groceryRun) ||
      stores.pantry.getState().pantryItems.some((item) => item.expiresOn)
    );
  }

  async function updatePermission(reminders) {
    let status = await queryClient.fetchQuery(getPermissionQuery(services));
    if (status === 'undetermined' && !hasRequestedPermission && needsPermission(reminders)) {
      hasRequestedPermission = true;
      status = await requestNotificationPermission(runtime);
    }
    const canScheduleExactAlarms = await queryClient.fetchQuery(getExactAlarmQuery(services));
    // What was scheduled without a permission may have been dropped, or stays inexact.
    if (status !== lastPermissionStatus || canScheduleExactAlarms !== couldScheduleExactAlarms) {
      reconciler.reset();
    }
    lastPermissionStatus = status;
    couldScheduleExactAlarms = canScheduleExactAlarms;
  }

  async function reconcileReminders() {
    const reminders = readReminderSchedule(runtime);
    await updatePermission(reminders);
    // The permission dialog can stay open past the time of a reminder.
    const notifications = reminders
      .filter(({ date }) => lastPermissionStatus !== 'denied' && date > services.clock.now())
      .map((reminder) => ({ id: reminder.id, date: reminder.date, text: formatReminder(reminder, { t, format }) }));
    await reconciler.reconcile(notifications);
  }

  /** A staple also becomes low without any write, when a batch expires. */
  async function markExpiredStaples() {
    const now = services.clock.now();
    const items = listLowStockUpdates(stores.pantry.getState().pantryItems, now);
    if (items.length > 0) {
      await database.runTransaction((repositories) => updateLowStockMarks(repositories, items, now));
    }
  }

  // One commit changes several stores. The delay joins those changes and lets the screen render first.
  const requestReconciliation = debounce(() => enqueueTask(reconcileReminders), 0);
  const unsubscribeFromInputs = subscribeToReminderInputs(stores, requestReconciliation);
  const unsubscribeFromClock = stores.clock.subscribe(() => enqueueTask(markExpiredStaples));
  enqueueTask(configureNotifier);
  enqueueTask(markExpiredStaples);
  requestReconciliation();

  return () => {
    isStopped = true;
    unsubscribeFromInputs();
    unsubscribeFromClock();
    requestReconciliation.cancel();
  };
}
