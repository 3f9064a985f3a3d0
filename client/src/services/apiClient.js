export function createApiClient() {
  return {};
}
