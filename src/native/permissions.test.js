import { request, RESULTS } from 'react-native-permissions';

import { requestCameraAccess } from './permissions';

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
