import { Platform } from 'react-native';
import { check, openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions';

function getCameraPermission() {
  return Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
}

export async function requestCameraAccess() {
  return (await request(getCameraPermission())) === RESULTS.GRANTED;
}

/**
 * Asks nothing. RESULTS.DENIED means "not yet asked" on iOS, and on Android either that or refused.
 *
 * @returns {Promise<'granted' | 'denied' | 'unknown'>}
 */
export async function checkCameraAccess() {
  const result = await check(getCameraPermission());
  return { [RESULTS.GRANTED]: 'granted', [RESULTS.DENIED]: 'unknown' }[result] ?? 'denied';
}

export function openAppSettings() {
  return openSettings('application');
}
