export function createCookingActions() {
  return {};
}
