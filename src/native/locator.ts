import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type {Locator} from '../shared/services/location';
import type {PermissionStatus} from '../shared/services/permission';

const LOCATION =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ];

// Wi-Fi and masts place a phone within a block, and indoors, where GPS cannot.
const QUICK_FIX = {
  enableHighAccuracy: false,
  distanceFilter: 0,
  maximumAge: 60_000,
  timeout: 8000,
};

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  // The library's Play Services provider ignores the time-out.
  locationProvider: 'android',
});

/** Either permission will do, so an approximate position counts. */
function statusOf(results: Record<string, SystemStatus>): PermissionStatus {
  const statuses = Object.values(results);
  if (statuses.includes(RESULTS.GRANTED)) {
    return 'granted';
  }
  // The library's "denied" means that the system would still ask.
  return statuses.includes(RESULTS.DENIED) ? 'askable' : 'denied';
}

// Android reveals a lasting refusal only in its answer to a request.
let refused = false;

export const locator: Locator = {
  async checkPermission() {
    const status = statusOf(await checkMultiple(LOCATION));
    return status === 'askable' && refused ? 'denied' : status;
  },
  async requestPermission() {
    const status = statusOf(await requestMultiple(LOCATION));
    refused = Platform.OS === 'android' && status === 'denied';
    return status;
  },
  async currentPosition() {
    // Without permission the library can leave both callbacks uncalled.
    if ((await locator.checkPermission()) !== 'granted') {
      throw new Error('Location is not permitted');
    }
    return new Promise((resolve, reject) =>
      Geolocation.getCurrentPosition(
        ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
        ({message}) => reject(new Error(message)),
        QUICK_FIX,
      ),
    );
  },
};
