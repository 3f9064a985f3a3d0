import { createFakeStore } from './createFakeStore';

export function createFakeTokenStore({ storage } = {}) {
  const store = createFakeStore('tokenStore', { token: null }, storage);

  return {
    getToken: async () => store.getState().token,
    setToken: async (token) => store.setState({ token }),
    clearToken: async () => store.setState({ token: null }),
  };
}
