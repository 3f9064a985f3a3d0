import { addDays } from 'date-fns/addDays';
import { ApiError } from '../ApiError.js';
import { deleteSession, findSession, insertSession } from '../repository/sessionRepository.js';
import { upsertUser } from '../repository/userRepository.js';
import { generateToken, hashValues } from '../secrets.js';
import { calculateEntitlement } from './entitlementHandler.js';
import { consumeCode } from './signInCodeHandler.js';

const SESSION_DAYS = 365;

export async function signIn(services, { email, requestId, code }) {
  await consumeCode(services, { purpose: 'signIn', email, requestId, code });
  return createSession(services, email);
}

/** Creates the account on its first sign-in. Returns { token, user }. */
export async function createSession({ pool, clock }, email) {
  const user = await upsertUser(pool, email);
  const token = generateToken();
  await insertSession(pool, {
    tokenHash: hashValues(token),
    userId: user.id,
    expiresAt: addDays(clock.now(), SESSION_DAYS),
  });
  return { token, user };
}

/**
 * Returns the session { tokenHash, user, householdId, storedBytes, isOwner, entitlement } of token, or throws a 401
 * error. storedBytes is the size of the household's synced records.
 */
export async function authenticateToken({ pool, clock }, token) {
  const now = clock.now();
  const tokenHash = hashValues(token);
  const row = token && (await findSession(pool, tokenHash, now));
  if (!row) {
    throw new ApiError(401, 'unauthorized', 'The bearer token is missing, expired or revoked');
  }
  return {
    tokenHash,
    user: { id: row.userId, email: row.email },
    householdId: row.householdId,
    storedBytes: Number(row.storedBytes),
    isOwner: row.ownerId === row.userId,
    entitlement: calculateEntitlement(row, now),
  };
}

export function revokeSession({ pool }, session) {
  return deleteSession(pool, session.tokenHash);
}
