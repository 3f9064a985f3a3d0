import { SHARED_TABLES } from '@thyme-left/domain/sync';
import { readDeviceValue } from '../deviceValues';

/**
 * Queues each changed row of a shared table. Its version is the time by the server's clock, and always later
 * than the version that it replaces, so an edit made on a phone with a slow clock still takes effect.
 */
export async function enqueueSyncChanges(repositories, { changes, origin, now }) {
  const sharedChanges = changes.filter(({ tableName }) => SHARED_TABLES.includes(tableName));
  const link = origin !== 'sync' && sharedChanges.length > 0 && (await readDeviceValue(repositories, 'syncLink'));
  if (!link) {
    return;
  }
  // Other people's allergies are never uploaded.
  const keys = sharedChanges
    .filter(({ tableName, id }) => tableName !== 'sharedAllergies' || id === link.userId)
    .map(({ tableName, id }) => ({ tableName, recordId: id }));
  const serverTime = now.getTime() + link.clockOffsetMs;
  const entries = await repositories.syncEntries.listByKeys(keys);
  await repositories.syncEntries.saveEntries(
    keys.map((key, index) => ({
      ...key,
      status: 'queued',
      version: Math.max(serverTime, (entries[index]?.version ?? 0) + 1),
    })),
  );
}
