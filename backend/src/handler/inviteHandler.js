import { INVITE_CODE_ALPHABET, INVITE_CODE_HOURS, INVITE_CODE_LENGTH } from '@thyme-left/domain/account';
import { addHours } from 'date-fns/addHours';
import { ApiError } from '../ApiError.js';
import { runTransaction } from '../database/runTransaction.js';
import { consumeInvite, insertInvite } from '../repository/inviteRepository.js';
import { generateCode, hashValues } from '../secrets.js';
import { addMember, assertOwner } from './householdHandler.js';
import { enforceRateLimit } from './rateLimitHandler.js';

const INVITE_LIMIT = { name: 'invitesByUser', maxRequests: 20, windowMinutes: 60 };
const JOIN_LIMIT = { name: 'joinsByUser', maxRequests: 10, windowMinutes: 60 };

/** Returns a single-use { code, expiresAt }. */
export async function createInvite(services, session) {
  assertOwner(session);
  await enforceRateLimit(services, INVITE_LIMIT, session.user.id);
  const code = generateCode(INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH);
  const expiresAt = addHours(services.clock.now(), INVITE_CODE_HOURS);
  await insertInvite(services.pool, { codeHash: hashValues(code), householdId: session.householdId, expiresAt });
  return { code, expiresAt };
}

/** Returns the joined household. A join that fails does not consume the invite. */
export async function joinHousehold(services, { user }, code) {
  await enforceRateLimit(services, JOIN_LIMIT, user.id);
  const now = services.clock.now();
  return runTransaction(services.pool, async (connection) => {
    const householdId = await consumeInvite(connection, hashValues(code), now);
    if (!householdId) {
      throw new ApiError(404, 'invite_not_found', 'code is unknown, used or expired');
    }
    return addMember(connection, { householdId, userId: user.id, joinedAt: now });
  });
}
