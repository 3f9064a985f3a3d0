export function startAccountSubscriber() {
  return () => {};
}
