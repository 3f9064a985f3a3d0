import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const TOKEN_KEY = 'sessionToken';
// A sync that is running when the phone locks can still read the token, and a backup does not contain it.
const STORE_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createTokenStore() {
  return {
    getToken: () => getItemAsync(TOKEN_KEY, STORE_OPTIONS),
    setToken: (token) => setItemAsync(TOKEN_KEY, token, STORE_OPTIONS),
    clearToken: () => deleteItemAsync(TOKEN_KEY, STORE_OPTIONS),
  };
}
