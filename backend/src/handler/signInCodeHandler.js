import { timingSafeEqual } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_MINUTES } from '@thyme-left/domain/account';
import { addMinutes } from 'date-fns/addMinutes';
import { ApiError } from '../ApiError.js';
import { deleteCode, recordCodeAttempt, upsertCode } from '../repository/signInCodeRepository.js';
import { generateCode, hashValues } from '../secrets.js';
import { renderCodeEmail } from '../view/codeEmail.js';
import { enforceRateLimit } from './rateLimitHandler.js';

const DIGITS = '0123456789';
const MAX_ATTEMPTS = 5;
const ADDRESS_LIMIT = { name: 'codesByAddress', maxRequests: 30, windowMinutes: 60 };
const EMAIL_BURST_LIMIT = { name: 'codesByEmail', maxRequests: 5, windowMinutes: 15 };
const EMAIL_DAILY_LIMIT = { name: 'dailyCodesByEmail', maxRequests: 20, windowMinutes: 24 * 60 };

/**
 * Emails a one-time code for purpose, 'signIn' or 'deleteAccount'.
 * It never reads the users table, so neither the response nor its timing reveals whether the account exists.
 */
export async function sendCode(services, { purpose, email, requestId, clientAddress }) {
  await enforceRateLimit(services, ADDRESS_LIMIT, clientAddress);
  await enforceRateLimit(services, EMAIL_BURST_LIMIT, email);
  await enforceRateLimit(services, EMAIL_DAILY_LIMIT, email);

  const code = generateCode(DIGITS, SIGN_IN_CODE_LENGTH);
  await upsertCode(services.pool, {
    requestHash: hashValues(requestId, purpose, email),
    codeHash: hashValues(requestId, code),
    expiresAt: addMinutes(services.clock.now(), SIGN_IN_CODE_MINUTES),
  });
  try {
    await services.mailer.sendMail({ to: email, ...renderCodeEmail(purpose, code) });
  } catch (cause) {
    throw new ApiError(502, 'mail_failed', 'The SMTP server did not accept the message', { cause });
  }
}

/** Resolves at most once for each code that sendCode sent, and throws a 400 error otherwise. */
export async function consumeCode({ pool, clock }, { purpose, email, requestId, code }) {
  const requestHash = hashValues(requestId, purpose, email);
  const attempt = await recordCodeAttempt(pool, { requestHash, now: clock.now(), maxAttempts: MAX_ATTEMPTS });
  if (attempt && !timingSafeEqual(attempt.codeHash, hashValues(requestId, code))) {
    throw new ApiError(400, 'code_incorrect', 'code does not match', {
      attemptsLeft: MAX_ATTEMPTS - attempt.attemptCount,
    });
  }
  const isConsumed = attempt !== null && (await deleteCode(pool, requestHash));
  if (!isConsumed) {
    throw new ApiError(400, 'code_expired', 'No valid code exists for email and requestId');
  }
}
