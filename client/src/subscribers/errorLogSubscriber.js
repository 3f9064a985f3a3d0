export function startErrorLogSubscriber() {
  return () => {};
}
