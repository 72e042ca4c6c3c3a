import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { nativeLocation } from './nativeLocation';

jest.mock('react-native-geolocation-service', () => ({
  __esModule: true,
  default: { requestAuthorization: jest.fn(), getCurrentPosition: jest.fn() },
  PositionError: { PERMISSION_DENIED: 1, TIMEOUT: 3 },
}));

const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PermissionsAndroid.PERMISSIONS;

function setPermission(status, coarseStatus = status) {
  if (Platform.OS === 'ios') {
    Geolocation.requestAuthorization.mockResolvedValue(status);
    return;
  }
  const statuses = { [ACCESS_FINE_LOCATION]: status, [ACCESS_COARSE_LOCATION]: coarseStatus };
  PermissionsAndroid.requestMultiple.mockResolvedValue(statuses);
  PermissionsAndroid.check.mockImplementation(async name => statuses[name] === 'granted');
}

function rejectPermissionCalls() {
  const error = new Error('Not supported');
  Geolocation.requestAuthorization.mockRejectedValue(error);
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockRejectedValue(error);
  jest.spyOn(PermissionsAndroid, 'check').mockRejectedValue(error);
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  rejectPermissionCalls();
  setPermission('granted');
  Geolocation.getCurrentPosition.mockImplementation(onPosition =>
    onPosition({ coords: { latitude: 60.29, longitude: 5.22 } }),
  );
});

test('returns the position fix', async () => {
  expect(await nativeLocation.getPosition()).toEqual({
    kind: 'position',
    position: { latitudeDeg: 60.29, longitudeDeg: 5.22 },
  });
});

test('passes a finite timeout and maximumAge', async () => {
  await nativeLocation.getPosition();

  expect(Geolocation.getCurrentPosition.mock.lastCall[2]).toMatchObject({
    timeout: 15000,
    maximumAge: 10000,
  });
});

test('returns denied without requesting a fix', async () => {
  setPermission('denied');

  expect(await nativeLocation.getPosition()).toEqual({ kind: 'denied' });
  expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
});

test.each([
  [1, 'denied'],
  [2, 'unavailable'],
  [3, 'timeout'],
  [4, 'unavailable'],
  [5, 'unavailable'],
  [-1, 'unavailable'],
])('maps error code %i to %s', async (code, kind) => {
  Geolocation.getCurrentPosition.mockImplementation((_onPosition, onError) => onError({ code }));

  expect(await nativeLocation.getPosition()).toEqual({ kind });
});

test('returns timeout when the library never calls back', async () => {
  Geolocation.getCurrentPosition.mockImplementation(() => {});

  const pendingResult = nativeLocation.getPosition();
  await jest.advanceTimersByTimeAsync(17000);

  expect(await pendingResult).toEqual({ kind: 'timeout' });
});

test('returns unavailable when the permission request rejects', async () => {
  rejectPermissionCalls();

  expect(await nativeLocation.getPosition()).toEqual({ kind: 'unavailable' });
});

test.each([
  ['granted', true],
  ['denied', false],
])('hasPermission maps status=%s to %s', async (status, expected) => {
  setPermission(status);

  expect(await nativeLocation.hasPermission()).toBe(expected);
});

test('hasPermission returns false when the check rejects', async () => {
  rejectPermissionCalls();

  expect(await nativeLocation.hasPermission()).toBe(false);
});

if (Platform.OS === 'ios') {
  test.each([
    ['restricted', 'denied'],
    ['disabled', 'unavailable'],
  ])('maps authorization=%s to %s', async (status, kind) => {
    setPermission(status);

    expect(await nativeLocation.getPosition()).toEqual({ kind });
  });
} else {
  test('accepts a coarse-only grant', async () => {
    setPermission('denied', 'granted');

    expect(await nativeLocation.hasPermission()).toBe(true);
    expect(await nativeLocation.getPosition()).toMatchObject({ kind: 'position' });
  });

  test('maps never_ask_again to denied', async () => {
    setPermission('never_ask_again');

    expect(await nativeLocation.getPosition()).toEqual({ kind: 'denied' });
  });

  test('hasPermission does not prompt', async () => {
    await nativeLocation.hasPermission();

    expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
  });
}
