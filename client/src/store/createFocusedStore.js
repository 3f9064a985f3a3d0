/** Returns a read-only store that follows sourceStore only while the screen of navigation has the focus. */
export function createFocusedStore(sourceStore, navigation) {
  let state = sourceStore.getState();

  function getState() {
    if (state !== sourceStore.getState() && navigation.isFocused()) {
      state = sourceStore.getState();
    }
    return state;
  }

  function subscribe(listener) {
    const unsubscribeFunctions = [sourceStore.subscribe(listener), navigation.addListener('focus', listener)];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  return { getState, subscribe };
}
