import { Platform } from 'react-native';
import { check, request, RESULTS } from 'react-native-permissions';

import { checkCameraAccess, requestCameraAccess } from './permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

test.each([
  [RESULTS.GRANTED, true],
  [RESULTS.DENIED, false],
  [RESULTS.BLOCKED, false],
  [RESULTS.UNAVAILABLE, false],
])('the result %s means that access is %s', async (result, expected) => {
  request.mockResolvedValue(result);

  expect(await requestCameraAccess()).toBe(expected);
});

test.each([
  [RESULTS.GRANTED, 'granted'],
  [RESULTS.DENIED, 'unknown'],
  [RESULTS.BLOCKED, 'denied'],
  [RESULTS.UNAVAILABLE, 'denied'],
])('a check with the result %s gives %s', async (result, expected) => {
  check.mockResolvedValue(result);

  expect(await checkCameraAccess()).toBe(expected);
});

test.each([
  ['ios', 'ios.permission.CAMERA'],
  ['android', 'android.permission.CAMERA'],
])('%s checks %s', async (platform, permission) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await checkCameraAccess();

  expect(check).toHaveBeenLastCalledWith(permission);
});
