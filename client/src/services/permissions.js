import { Camera } from 'expo-camera';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { Linking } from 'react-native';

const PERMISSION_CALLS = {
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  notifications: { get: getPermissionsAsync, request: requestPermissionsAsync },
};

/** name is 'camera' or 'notifications'. A status is 'granted', 'denied' or 'undetermined'. */
export function createPermissions() {
  return {
    getStatus: async (name) => (await PERMISSION_CALLS[name].get()).status,
    request: async (name) => (await PERMISSION_CALLS[name].request()).status,
    openSettings: () => Linking.openSettings(),
  };
}
