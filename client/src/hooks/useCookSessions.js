import { useDeviceValue } from './useStoreValue';

const NO_SESSIONS = [];

/** Returns the cooks in progress, the most recently active one last. */
export function useCookSessions() {
  return useDeviceValue('cookSessions') ?? NO_SESSIONS;
}

/** Returns the cook of recipeId, or the latest cook without recipeId, or null. */
export function useCookSession(recipeId) {
  return useCookSessions().findLast((session) => !recipeId || session.recipeId === recipeId) ?? null;
}
