/** Calls listener whenever selectValue(state) of store changes. Returns a function that unsubscribes. */
export function subscribeToValue(store, selectValue, listener) {
  return store.subscribe((state, previousState) => {
    if (selectValue(state) !== selectValue(previousState)) {
      listener();
    }
  });
}
