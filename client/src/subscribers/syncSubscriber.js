export function startSyncSubscriber() {
  return () => {};
}
