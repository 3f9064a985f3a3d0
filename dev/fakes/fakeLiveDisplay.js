export function createFakeLiveDisplay() {
  return {};
}
