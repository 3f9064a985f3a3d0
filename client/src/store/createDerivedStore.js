import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand';

/** Returns a store whose state is deriveState(sourceState). Parts that stay equal keep their identity. */
export function createDerivedStore(sourceStore, deriveState) {
  const store = createStore(() => deriveState(sourceStore.getState()));
  sourceStore.subscribe((sourceState) => {
    store.setState((state) => replaceEqualDeep(state, deriveState(sourceState)), true);
  });
  return store;
}
