export function createTokenStore() {
  return {};
}
