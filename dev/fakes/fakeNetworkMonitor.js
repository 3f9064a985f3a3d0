import { createFakeStore } from './createFakeStore';

export function createFakeNetworkMonitor({ storage }) {
  const store = createFakeStore('network', { isOnline: true }, storage);

  function subscribe(listener) {
    listener(store.getState().isOnline);
    return store.subscribe((state) => listener(state.isOnline));
  }

  return { subscribe, setOnline: (isOnline) => store.setState({ isOnline }), store };
}
