import { Camera } from 'expo-camera';
import { getPermissionsAsync } from 'expo-notifications';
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
