import { Camera } from 'expo-camera';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { createPermissions } from '../../src/services/permissions';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-notifications', () => ({ getPermissionsAsync: jest.fn(), requestPermissionsAsync: jest.fn() }));

test('returns the answer to the camera prompt', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ status: 'denied' });

  expect(await createPermissions().request('camera')).toBe('denied');
});

test('reads the notification status without a prompt', async () => {
  getPermissionsAsync.mockResolvedValue({ status: 'granted' });

  expect(await createPermissions().getStatus('notifications')).toBe('granted');
});

test('treats the denied status that Android reports before the first request as undetermined', async () => {
  getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });

  expect(await createPermissions().getStatus('notifications')).toBe('undetermined');
});

test('reports a refused request as denied although Android would prompt again', async () => {
  getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
  requestPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
  const permissions = createPermissions();

  await permissions.request('notifications');

  expect(await permissions.getStatus('notifications')).toBe('denied');
});
