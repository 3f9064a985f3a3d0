import { deleteUser, findUserByEmail } from '../repository/userRepository.js';
import { endMembership } from './householdHandler.js';
import { consumeCode } from './signInCodeHandler.js';

/** Does nothing if email has no account. */
export async function deleteAccount(services, email) {
  const user = await findUserByEmail(services.pool, email);
  if (user) {
    await endMembership(services, user.householdId, user.id);
    await deleteUser(services.pool, user.id);
  }
}

export async function deleteAccountWithCode(services, { email, requestId, code }) {
  await consumeCode(services, { purpose: 'deleteAccount', email, requestId, code });
  await deleteAccount(services, email);
}
