export function createNutritionActions() {
  return {};
}
