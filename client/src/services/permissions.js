import { Camera } from 'expo-camera';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { Linking } from 'react-native';

const PERMISSION_CALLS = {
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  notifications: { get: getPermissionsAsync, request: requestPermissionsAsync },
};

/** name is 'camera' or 'notifications'. A status is 'granted', 'denied' or 'undetermined'. */
export function createPermissions() {
  const requestedNames = new Set();

  /** Android 13 and later report notifications as denied, with canAskAgain, before the first request. */
  async function getStatus(name) {
    const { status, canAskAgain } = await PERMISSION_CALLS[name].get();
    return status === 'denied' && canAskAgain && !requestedNames.has(name) ? 'undetermined' : status;
  }

  async function request(name) {
    requestedNames.add(name);
    return (await PERMISSION_CALLS[name].request()).status;
  }

  return { getStatus, request, openSettings: () => Linking.openSettings() };
}
