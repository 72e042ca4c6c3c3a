import { TimeoutError, withTimeout } from 'es-toolkit';
import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation, { PositionError, type GeoError } from 'react-native-geolocation-service';
import type { LocationService, PositionResult } from '../locationService';

/** The library's timeout and maximumAge default to infinity. */
const POSITION_OPTIONS = {
  enableHighAccuracy: true,
  timeout: 15_000,
  maximumAge: 10_000,
  showLocationDialog: false,
  forceRequestLocation: true,
};

/** Android starts the library's timer only after a settings check, which has no timeout. */
const REQUEST_TIMEOUT_MS = POSITION_OPTIONS.timeout + 2000;

/** Either grant is sufficient. */
const ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_COARSE_LOCATION',
] as const;

/** unavailable means that Location Services is off for the whole device. */
type PermissionStatus = 'granted' | 'denied' | 'unavailable';

const IOS_PERMISSION_STATUSES = {
  granted: 'granted',
  denied: 'denied',
  restricted: 'denied',
  disabled: 'unavailable',
} as const;

async function requestPermission(): Promise<PermissionStatus> {
  if (Platform.OS === 'ios') {
    return IOS_PERMISSION_STATUSES[await Geolocation.requestAuthorization('whenInUse')];
  }
  const statuses = await PermissionsAndroid.requestMultiple([...ANDROID_PERMISSIONS]);
  return Object.values(statuses).includes('granted') ? 'granted' : 'denied';
}

async function checkPermission(): Promise<boolean> {
  if (Platform.OS === 'ios') {
    // iOS has no status query. A request resolves without a prompt once the user has decided.
    return (await requestPermission()) !== 'denied';
  }
  const grants = await Promise.all(
    ANDROID_PERMISSIONS.map(permission => PermissionsAndroid.check(permission)),
  );
  return grants.includes(true);
}

function convertPositionError({ code }: GeoError): PositionResult {
  switch (code) {
    case PositionError.PERMISSION_DENIED:
      return { kind: 'denied' };
    case PositionError.TIMEOUT:
      return { kind: 'timeout' };
    default:
      return { kind: 'unavailable' };
  }
}

function requestPosition(): Promise<PositionResult> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          kind: 'position',
          position: { latitudeDeg: coords.latitude, longitudeDeg: coords.longitude },
        }),
      error => resolve(convertPositionError(error)),
      POSITION_OPTIONS,
    );
  });
}

export const nativeLocation: LocationService = {
  async hasPermission() {
    try {
      return await checkPermission();
    } catch (error) {
      console.warn('hasPermission failed', error);
      return false;
    }
  },

  async getPosition() {
    try {
      const permissionStatus = await requestPermission();
      if (permissionStatus !== 'granted') {
        return { kind: permissionStatus };
      }
      return await withTimeout(requestPosition, REQUEST_TIMEOUT_MS);
    } catch (error) {
      console.warn('getPosition failed', error);
      return { kind: error instanceof TimeoutError ? 'timeout' : 'unavailable' };
    }
  },
};
