export function createPantryActions() {
  return {};
}
