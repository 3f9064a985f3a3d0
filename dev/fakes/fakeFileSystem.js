import { createFakeStore } from './createFakeStore';

/** pickFile returns the file given to setPickedFile, or acts as a cancel when there is none. */
export function createFakeFileSystem() {
  const store = createFakeStore('fileSystem', { pickedFile: null, databaseShareCount: 0, cacheClearCount: 0 });

  function setPickedFile({ text, byteCount = text.length }) {
    store.setState({ pickedFile: { byteCount, readText: async () => text } });
  }

  return {
    pickFile: async () => store.getState().pickedFile,
    shareDatabaseFiles: async () => store.setState((state) => ({ databaseShareCount: state.databaseShareCount + 1 })),
    clearCaches: async () => store.setState((state) => ({ cacheClearCount: state.cacheClearCount + 1 })),
    setPickedFile,
    store,
  };
}
