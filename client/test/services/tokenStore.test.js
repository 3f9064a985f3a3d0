import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { createTokenStore } from '../../src/services/tokenStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(async () => 'secret'),
  setItemAsync: jest.fn(),
}));

const OPTIONS = { keychainAccessible: 'thisDeviceOnly' };

test('stores the token in the keychain of this device only', async () => {
  await createTokenStore().setToken('secret');

  expect(setItemAsync).toHaveBeenCalledWith('sessionToken', 'secret', OPTIONS);
});

test('reads the token', async () => {
  expect(await createTokenStore().getToken()).toBe('secret');
  expect(getItemAsync).toHaveBeenCalledWith('sessionToken', OPTIONS);
});

test('erases the token', async () => {
  await createTokenStore().clearToken();

  expect(deleteItemAsync).toHaveBeenCalledWith('sessionToken', OPTIONS);
});
