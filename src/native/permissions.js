import { Platform } from 'react-native';
import { openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions';

export async function requestCameraAccess() {
  const permission = Platform.select({
    ios: PERMISSIONS.IOS.CAMERA,
    android: PERMISSIONS.ANDROID.CAMERA,
  });
  return (await request(permission)) === RESULTS.GRANTED;
}

export function openAppSettings() {
  return openSettings('application');
}
