import { SHARED_TABLES } from '@thyme-left/domain/sync';
import { without } from 'es-toolkit';
import { readDeviceValue, saveDeviceValue } from '../deviceValues';
import { retainFormerAllergies } from './retainFormerAllergies';

// Allergies are shared only on request, and the household's settings replace the phone's when they are pulled.
const UPLOADED_TABLES = without(SHARED_TABLES, 'sharedAllergies');
const REPLACED_TABLES = without(UPLOADED_TABLES, 'householdSettings');
/** Loses every conflict, so that a phone that joins overwrites none of the household's rows. */
export const INITIAL_VERSION = 0;

/**
 * Stores the syncLink, which binds the phone's shared tables to one household and one user.
 * With addsOwnItems the phone's rows are queued, and without it they are deleted.
 */
export async function linkPhone(repositories, { linkId, householdId, userId, addsOwnItems }) {
  await unlinkPhone(repositories);
  await (addsOwnItems ? enqueueOwnRows(repositories) : purgeOwnRows(repositories));
  await saveDeviceValue(repositories, 'syncLink', {
    id: linkId,
    householdId,
    userId,
    pullState: null,
    clockOffsetMs: 0,
    isPaused: false,
    isPlusRequired: false,
  });
}

/** Empties the queue and keeps the phone's rows. */
export async function unlinkPhone(repositories) {
  const link = await readDeviceValue(repositories, 'syncLink');
  if (link) {
    await retainFormerAllergies(repositories);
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

/** Merges fields into the stored syncLink and resolves to the result. */
export async function updateLink(repositories, fields) {
  const link = { ...(await readDeviceValue(repositories, 'syncLink')), ...fields };
  await saveDeviceValue(repositories, 'syncLink', link);
  return link;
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

async function enqueueOwnRows(repositories) {
  for (const tableName of UPLOADED_TABLES) {
    const recordIds = await listIds(repositories[tableName]);
    await repositories.syncEntries.saveEntries(
      recordIds.map((recordId) => ({ tableName, recordId, version: INITIAL_VERSION, status: 'queued' })),
    );
  }
}

async function purgeOwnRows(repositories) {
  for (const tableName of REPLACED_TABLES) {
    await repositories[tableName].purgeAll(await listIds(repositories[tableName]));
  }
}

async function listIds(repository) {
  return (await repository.listAll()).map((row) => row.id);
}
