export function createPlannerActions() {
  return {};
}
