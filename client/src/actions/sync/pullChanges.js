import { MAX_CLOCK_SKEW_MS } from '@thyme-left/domain/sync';
import packageManifest from '../../../package.json';
import { applyPulledRecords } from './applyPulledRecords';
import { runWhileLinked, updateLink } from './syncLink';

/** Network latency moves the measured offset a little on every pull. Smaller changes are not stored. */
const CLOCK_OFFSET_TOLERANCE_MS = 1000;
/** Each release pulls from the start once, to get the records and fields that the previous release could not parse. */
const INITIAL_PULL_STATE = { appVersion: packageManifest.version, cursor: 0, hasSkippedRecords: false };

export function fetchPullPage(apiClient, { householdId, cursor }) {
  return apiClient.get('/sync/pull', { params: { householdId, since: cursor } });
}

/** Applies every page after the cursor in link.pullState. Each page commits together with its cursor. */
export async function pullChanges({ database, services }, link) {
  const pullState = link.pullState?.appVersion === packageManifest.version ? link.pullState : INITIAL_PULL_STATE;
  const page = await fetchPullPage(services.apiClient, { householdId: link.householdId, cursor: pullState.cursor });
  const serverTime = Date.parse(page.serverTime);
  const measuredOffsetMs = serverTime - services.clock.now().getTime();
  const hasClockMoved = Math.abs(measuredOffsetMs - link.clockOffsetMs) > CLOCK_OFFSET_TOLERANCE_MS;

  const updatedLink = await runWhileLinked(database, link, async (repositories) => {
    const skippedCount = await applyPulledRecords(repositories, page.records, measuredOffsetMs);
    const hasSkippedRecords = pullState.hasSkippedRecords || skippedCount > 0;
    await restampFutureEntries(repositories, serverTime);
    if (!page.isStorageFull) {
      await repositories.syncEntries.requeueByStatus('deferred');
    }
    return updateLink(repositories, {
      pullState: { ...pullState, cursor: page.cursor, hasSkippedRecords },
      clockOffsetMs: hasClockMoved ? measuredOffsetMs : link.clockOffsetMs,
    });
  });
  if (updatedLink && page.hasMore) {
    await pullChanges({ database, services }, updatedLink);
  }
}

/** A change queued after the phone's clock jumped ahead gets the latest version that the server accepts. */
async function restampFutureEntries({ syncEntries }, serverTime) {
  const maxVersion = serverTime + MAX_CLOCK_SKEW_MS;
  const entries = await syncEntries.listQueuedAfter(maxVersion);
  await syncEntries.saveEntries(entries.map((entry) => ({ ...entry, version: maxVersion })));
}
