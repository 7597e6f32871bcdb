import NetInfo from '@react-native-community/netinfo';

import { subscribeToChanges } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('the third-party reachability check is off', () => {
  subscribeToChanges(jest.fn());

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('only a change of connection type is reported', () => {
  const listener = jest.fn();
  subscribeToChanges(listener);

  ['wifi', 'wifi', 'none', 'wifi'].forEach(type =>
    NetInfo.addEventListener.mock.lastCall[0]({ type }),
  );

  expect(listener).toHaveBeenCalledTimes(3);
});
