import { useEffect, useState } from 'react';
import { useServices } from './useRuntime';
import { useStoreValue } from './useStoreValue';

async function resolveCameraStatus(permissions) {
  const status = await permissions.getStatus('camera');
  return status === 'undetermined' ? permissions.request('camera') : status;
}

/** Prompts on first use and returns the status, which is read again when the user returns from the system settings. */
export function useCameraPermission() {
  const { permissions } = useServices();
  const refreshedAt = useStoreValue('clock', (state) => state.refreshedAt);
  const [status, setStatus] = useState('undetermined');

  useEffect(() => {
    resolveCameraStatus(permissions).then(setStatus);
  }, [permissions, refreshedAt]);

  return status;
}
