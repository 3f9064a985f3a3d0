export function startReminderSubscriber() {
  return () => {};
}
