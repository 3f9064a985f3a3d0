export function createRecipeActions() {
  return {};
}
