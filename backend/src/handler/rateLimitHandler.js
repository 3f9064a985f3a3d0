import { addMinutes } from 'date-fns/addMinutes';
import { createRateLimitError } from '../ApiError.js';
import { incrementCounter } from '../repository/rateLimitRepository.js';
import { hashValues } from '../secrets.js';

/** Counts one request of subject against limit, across all server instances, and throws a 429 error past it. */
export async function enforceRateLimit({ pool, clock }, { name, maxRequests, windowMinutes }, subject) {
  const now = clock.now();
  const { requestCount, expiresAt } = await incrementCounter(pool, {
    keyHash: hashValues(name, subject),
    now,
    expiresAt: addMinutes(now, windowMinutes),
  });
  if (requestCount > maxRequests) {
    throw createRateLimitError(expiresAt - now);
  }
}
