import { useState } from 'react';
import { playErrorHaptic } from '../utils/haptics';
import { useRuntime } from './useRuntime';

/**
 * runRequest(request) awaits request(actions), which calls the backend or the store, and resolves to true on success.
 * After a failure, failure is { code, message }, with a message for the user.
 */
export function useAccountRequest() {
  const { actions, stores, t } = useRuntime();
  const [failure, setFailure] = useState(null);

  async function runRequest(request) {
    setFailure(null);
    try {
      await request(actions);
      return true;
    } catch (error) {
      playErrorHaptic();
      setFailure(describeFailure(t, error, stores.network.getState().isOnline));
      return false;
    }
  }

  return { runRequest, failure, clearFailure: () => setFailure(null) };
}

function describeFailure(t, error, isOnline) {
  const code = error.code === 'unreachable' && !isOnline ? 'offline' : error.code;
  const { attemptsLeft, retryAfterSeconds = 0 } = error.details ?? {};
  const count = attemptsLeft ?? Math.ceil(retryAfterSeconds / 60);
  return { code, message: t([`account.failures.${code}`, 'account.failures.unknown'], { count }) };
}
