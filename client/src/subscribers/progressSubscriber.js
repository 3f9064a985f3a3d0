export function startProgressSubscriber() {
  return () => {};
}
