export function createLiveDisplay() {
  return {};
}
