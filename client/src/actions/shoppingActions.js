export function createShoppingActions() {
  return {};
}
