import { selectSyncBlocker } from '../store/accountSelectors';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useIsOnline, useStoreValue } from './useStoreValue';

const NO_ENTRIES = { queuedCount: 0, rejectedCount: 0 };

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

async function countEntries({ syncEntries }) {
  return {
    queuedCount: await syncEntries.countByStatus('queued'),
    rejectedCount: await syncEntries.countByStatus('rejected'),
  };
}

function getProgress({ isOnline, syncError, lastSyncedAt, queuedCount }) {
  if (!isOnline) {
    return 'offline';
  }
  if (syncError) {
    return syncError.code === 'plus_required' ? 'plusRequired' : 'failed';
  }
  return queuedCount > 0 || !lastSyncedAt ? 'syncing' : 'synced';
}
