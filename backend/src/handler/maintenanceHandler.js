import { ApiError } from '../ApiError.js';
import { deleteExpiredRows, pingDatabase } from '../repository/maintenanceRepository.js';

export async function checkHealth({ pool }) {
  try {
    await pingDatabase(pool);
  } catch (cause) {
    throw new ApiError(503, 'database_unavailable', 'PostgreSQL is unreachable', { cause });
  }
  return { status: 'ok' };
}

/** Deletes the sessions, codes, invites and rate limit counters that have expired. */
export function purgeExpiredData({ pool, clock }) {
  return deleteExpiredRows(pool, clock.now());
}
