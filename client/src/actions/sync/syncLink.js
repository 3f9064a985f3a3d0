import { SHARED_TABLES } from '@thyme-left/domain/sync';
import { without } from 'es-toolkit';
import { readDeviceValue, saveDeviceValue } from '../deviceValues';

// Allergies are shared only on request, and the household's settings replace the phone's when they are pulled.
const UPLOADED_TABLES = without(SHARED_TABLES, 'sharedAllergies');
const REPLACED_TABLES = without(SHARED_TABLES, 'householdSettings');
/** Loses every conflict, so that a phone that joins overwrites nothing and restores no deleted row. */
const INITIAL_VERSION = 0;

/**
 * Stores the syncLink, which ties the phone's shared tables to one household and one user.
 * With addsOwnItems the phone's rows are queued, and without it they make way for the household's.
 */
export async function linkPhone(repositories, { linkId, householdId, userId, addsOwnItems }) {
  await repositories.syncEntries.clearEntries();
  for (const tableName of addsOwnItems ? ['sharedAllergies'] : REPLACED_TABLES) {
    await repositories[tableName].purgeAll(await listIds(repositories[tableName]));
  }
  for (const tableName of addsOwnItems ? UPLOADED_TABLES : []) {
    const recordIds = await listIds(repositories[tableName]);
    await repositories.syncEntries.saveEntries(
      recordIds.map((recordId) => ({ tableName, recordId, version: INITIAL_VERSION, status: 'queued' })),
    );
  }
  await saveDeviceValue(repositories, 'syncLink', {
    id: linkId,
    householdId,
    userId,
    cursor: 0,
    clockOffsetMs: 0,
    isPaused: false,
    isPlusRequired: false,
  });
}

/** Keeps the phone's rows. The shared copy of the user's allergies is dropped, since nothing would update it. */
export async function unlinkPhone(repositories) {
  const link = await readDeviceValue(repositories, 'syncLink');
  if (link) {
    await repositories.sharedAllergies.purgeAll([link.userId]);
    await repositories.syncEntries.clearEntries();
  }
  await repositories.deviceState.removeAll(['syncLink', 'accountPrompt']);
}

/** Unlinks the phone of a user who is no longer a member, and tells them so. */
export async function recordRemoval(repositories) {
  await unlinkPhone(repositories);
  await repositories.deviceState.remove('household');
  await saveDeviceValue(repositories, 'accountPrompt', 'removed');
}

export async function updateLink(repositories, fields) {
  await saveDeviceValue(repositories, 'syncLink', { ...(await readDeviceValue(repositories, 'syncLink')), ...fields });
}

/**
 * Runs write(repositories) without queueing its changes, and resolves to its result. If link was replaced
 * while a request was in flight, it runs nothing and resolves to null.
 */
export async function runWhileLinked(database, link, write) {
  const { result } = await database.runTransaction(
    async (repositories) => {
      const currentLink = await readDeviceValue(repositories, 'syncLink');
      return currentLink?.id === link.id ? write(repositories) : null;
    },
    { origin: 'sync' },
  );
  return result;
}

async function listIds(repository) {
  return (await repository.listAll()).map((row) => row.id);
}
