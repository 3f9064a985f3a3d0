export function startWidgetSubscriber() {
  return () => {};
}
