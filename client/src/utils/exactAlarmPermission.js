/** The query that holds whether notifications can be exact. The reminder subscriber refetches it on each foreground. */
export function getExactAlarmQuery({ liveDisplay }) {
  return { queryKey: ['exactAlarmPermission'], queryFn: () => liveDisplay.canScheduleExactAlarms(), gcTime: Infinity };
}
