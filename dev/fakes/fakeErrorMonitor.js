import { createFakeStore } from './createFakeStore';

export function createFakeErrorMonitor() {
  const store = createFakeStore('errors', { error: null });

  return {
    subscribe: (listener) => store.subscribe(({ error }) => listener(error)),
    raiseError: (error) => store.setState({ error }),
  };
}
