import { MAX_HOUSEHOLD_SIZE } from '@thyme-left/domain/profile';
import { ApiError } from '../ApiError.js';
import { runTransaction } from '../database/runTransaction.js';
import {
  deleteHousehold,
  deleteMember,
  insertHousehold,
  insertMember,
  listMembers,
  lockHousehold,
} from '../repository/householdRepository.js';
import { deleteInvites } from '../repository/inviteRepository.js';
import { findRecordTime, upsertRecords } from '../repository/syncRecordRepository.js';

export function assertMember(session, householdId = session.householdId) {
  if (!session.householdId || session.householdId !== householdId) {
    throw new ApiError(403, 'not_a_member', 'The user is not a member of the household');
  }
}

export function assertOwner(session) {
  assertMember(session);
  if (!session.isOwner) {
    throw new ApiError(403, 'owner_required', 'The user is not the owner of the household');
  }
}

/** Returns { id, members }, or null for a user without a household. */
export async function getHousehold({ pool }, { householdId }) {
  return householdId && { id: householdId, members: await listMembers(pool, householdId) };
}

export function createHousehold({ pool, clock }, { user }) {
  return runTransaction(pool, async (connection) => {
    const householdId = await insertHousehold(connection, user.id);
    return addMember(connection, { householdId, userId: user.id, joinedAt: clock.now() });
  });
}

/** Returns the household with its new member. An error rolls back the transaction of connection. */
export async function addMember(connection, { householdId, userId, joinedAt }) {
  await lockHousehold(connection, householdId);
  const isAdded = householdId !== null && (await insertMember(connection, { householdId, userId, joinedAt }));
  if (!isAdded) {
    throw new ApiError(409, 'already_a_member', 'The user is already a member of a household');
  }
  const members = await listMembers(connection, householdId);
  if (members.length > MAX_HOUSEHOLD_SIZE) {
    throw new ApiError(409, 'household_full', `A household has at most ${MAX_HOUSEHOLD_SIZE} members`);
  }
  return { id: householdId, members };
}

/** Also revokes the unused invites, with which the removed member could join again. */
export async function removeMember(services, session, userId) {
  assertOwner(session);
  const isRemoved = userId !== session.user.id && (await endMembership(services, session.householdId, userId));
  if (!isRemoved) {
    throw new ApiError(404, 'member_not_found', 'userId is not another member of the household');
  }
  await deleteInvites(services.pool, session.householdId);
  return getHousehold(services, session);
}

/** When the owner leaves, the household and its records are deleted. */
export async function leaveHousehold(services, session) {
  if (session.isOwner) {
    await deleteHousehold(services.pool, session.householdId);
  } else {
    await endMembership(services, session.householdId, session.user.id);
  }
}

/** Deletes the membership and the allergies that the member shared. Returns false if there was no such membership. */
export function endMembership({ pool, clock }, householdId, userId) {
  return runTransaction(pool, async (connection) => {
    const key = { table: 'sharedAllergies', id: userId };
    const sharedAt = await findRecordTime(connection, householdId, key);
    if (sharedAt) {
      const updatedAt = new Date(Math.max(clock.now(), sharedAt.getTime() + 1));
      await upsertRecords(connection, householdId, [{ ...key, updatedAt, fields: null }]);
    }
    return deleteMember(connection, { householdId, userId });
  });
}
