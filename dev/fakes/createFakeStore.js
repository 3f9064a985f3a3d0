import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Returns the observable state of a fake. With storage (the Web Storage API), the state survives a reload. */
export function createFakeStore(name, initialState, storage) {
  if (!storage) {
    return createStore(() => initialState);
  }
  return createStore(persist(() => initialState, { name, storage: createJSONStorage(() => storage) }));
}
