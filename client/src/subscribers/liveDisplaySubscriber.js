export function startLiveDisplaySubscriber() {
  return () => {};
}
