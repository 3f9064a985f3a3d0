export function createOnlineActions() {
  return {};
}
