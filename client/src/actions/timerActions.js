export function createTimerActions() {
  return {};
}
