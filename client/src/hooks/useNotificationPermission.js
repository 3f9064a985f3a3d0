import { useQuery } from '@tanstack/react-query';
import { getPermissionQuery } from '../utils/notificationPermission';
import { useServices } from './useRuntime';

/** Returns 'granted', 'denied' or 'undetermined', or undefined until the system has answered. */
export function useNotificationPermission() {
  return useQuery(getPermissionQuery(useServices())).data;
}
