import { selectEntitlement, selectSyncBlocker } from '../store/accountSelectors';
import { subscribeToValue } from './subscribeToValue';

const PUSH_DELAY_MS = 300;
const LIVE_INTERVAL_MS = 2000;
const IDLE_INTERVAL_MS = 30_000;
const FIRST_RETRY_MS = 1000;
const MAX_RETRY_MS = 5 * 60_000;

/**
 * Syncs soon after each change, at intervals, and at once when it becomes possible. Failures back off exponentially.
 */
export function startSyncSubscriber({ actions, database, stores }) {
  let timeout;
  let failureCount = 0;
  let isRunning = false;
  let isRerunRequested = false;
  let isStopped = false;

  function scheduleCycle(delayMs) {
    clearTimeout(timeout);
    isRerunRequested = isRunning;
    if (
      !isRunning &&
      !isStopped &&
      stores.network.getState().isOnline &&
      !selectSyncBlocker(stores.device.getState())
    ) {
      timeout = setTimeout(runCycle, delayMs);
    }
  }

  async function runCycle() {
    isRunning = true;
    try {
      await actions.household.synchronizeChanges();
    } finally {
      const { syncError, liveScreenCount } = stores.account.getState();
      isRunning = false;
      failureCount = syncError ? failureCount + 1 : 0;
      scheduleCycle(syncError ? getRetryDelay(syncError, failureCount) : getPollDelay(liveScreenCount));
    }
  }

  function getPollDelay(liveScreenCount) {
    if (isRerunRequested) {
      return PUSH_DELAY_MS;
    }
    return liveScreenCount > 0 ? LIVE_INTERVAL_MS : IDLE_INTERVAL_MS;
  }

  function restartSchedule() {
    failureCount = 0;
    scheduleCycle(0);
  }

  function handleCommit({ changes }) {
    if (
      failureCount === 0 &&
      changes.some(({ tableName, after }) => tableName === 'syncEntries' && after?.status === 'queued')
    ) {
      scheduleCycle(PUSH_DELAY_MS);
    }
  }

  restartSchedule();
  const stopFunctions = [
    database.subscribe(handleCommit),
    stores.clock.subscribe(restartSchedule),
    subscribeToValue(stores.network, (state) => state.isOnline, restartSchedule),
    subscribeToValue(stores.device, selectSyncBlocker, restartSchedule),
    subscribeToValue(stores.device, selectEntitlement, restartSchedule),
    subscribeToValue(stores.account, (state) => state.liveScreenCount, restartSchedule),
  ];
  return () => {
    isStopped = true;
    clearTimeout(timeout);
    stopFunctions.forEach((stopListening) => stopListening());
  };
}

/** Jitter prevents simultaneous retries by many phones after an outage. */
function getRetryDelay(error, failureCount) {
  const backoffMs = Math.min(MAX_RETRY_MS, FIRST_RETRY_MS * 2 ** (failureCount - 1));
  const requestedMs = (error.details?.retryAfterSeconds ?? 0) * 1000;
  return Math.max(requestedMs, backoffMs * (1 + Math.random() / 4));
}
