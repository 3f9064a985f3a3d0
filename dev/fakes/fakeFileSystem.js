export function createFakeFileSystem() {
  return {};
}
