export function createHouseholdActions() {
  return {};
}
