const QUERY_KEY = ['notificationPermission'];

/**
 * The query that holds the permission's status. The reminder subscriber refetches it on each return to the foreground.
 */
export function getPermissionQuery({ permissions }) {
  return { queryKey: QUERY_KEY, queryFn: () => permissions.getStatus('notifications'), gcTime: Infinity };
}

/** Shows the system's dialog and resolves to the new status. */
export async function requestNotificationPermission({ services, queryClient }) {
  return queryClient.setQueryData(QUERY_KEY, await services.permissions.request('notifications'));
}
