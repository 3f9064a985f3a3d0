export function createFileSystem() {
  return {};
}
