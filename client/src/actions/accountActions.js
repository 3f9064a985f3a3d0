export function createAccountActions() {
  return {};
}
