export function createPhotoPicker() {
  return {};
}
