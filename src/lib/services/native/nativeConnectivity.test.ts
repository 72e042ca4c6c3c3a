import NetInfo from '@react-native-community/netinfo';
import { createNativeConnectivity } from './nativeConnectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test('disables the reachability probe', () => {
  createNativeConnectivity();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('does not reconfigure NetInfo when a listener is added', () => {
  createNativeConnectivity().addListener(jest.fn());

  expect(NetInfo.configure).toHaveBeenCalledTimes(1);
});

test.each([
  [true, 'online'],
  [false, 'offline'],
  [null, 'unknown'],
])('reports isConnected=%s as %s, ignoring isInternetReachable', (isConnected, expected) => {
  const listener = jest.fn();
  createNativeConnectivity().addListener(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expected);
});

test('returns the unsubscribe function', () => {
  const unsubscribe = jest.fn();
  NetInfo.addEventListener.mockReturnValue(unsubscribe);

  expect(createNativeConnectivity().addListener(jest.fn())).toBe(unsubscribe);
});
