import { selectSyncBlocker } from '../store/accountSelectors';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useIsOnline, useStoreValue } from './useStoreValue';

const NO_ENTRIES = { queuedCount: 0, rejectedCount: 0, deferredCount: 0 };

/** Returns { status, queuedCount, rejectedCount, lastSyncedAt }. status is a key of household.status. */
export function useSyncStatus() {
  const blocker = useStoreValue('device', selectSyncBlocker);
  const { syncError, lastSyncedAt } = useStoreValue('account', (state) => state);
  const isOnline = useIsOnline();
  const { data: counts = NO_ENTRIES } = useDatabaseQuery({
    key: ['syncEntryCounts'],
    tableNames: ['syncEntries'],
    read: countEntries,
  });

  return { ...counts, lastSyncedAt, status: blocker ?? getProgress({ ...counts, isOnline, syncError, lastSyncedAt }) };
}

/** queuedCount includes the deferred entries, which wait for room in the household's storage. */
async function countEntries({ syncEntries }) {
  const deferredCount = await syncEntries.countByStatus('deferred');
  return {
    deferredCount,
    queuedCount: deferredCount + (await syncEntries.countByStatus('queued')),
    rejectedCount: await syncEntries.countByStatus('rejected'),
  };
}

function getProgress({ isOnline, syncError, lastSyncedAt, queuedCount, deferredCount }) {
  if (!isOnline) {
    return 'offline';
  }
  if (syncError) {
    return syncError.code === 'plus_required' ? 'plusRequired' : 'failed';
  }
  if (deferredCount > 0) {
    return 'storageFull';
  }
  return queuedCount > 0 || !lastSyncedAt ? 'syncing' : 'synced';
}
