export function createProgressActions() {
  return {};
}
