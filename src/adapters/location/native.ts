import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {Platform} from 'react-native';

import {
  type LocationAccess,
  readAndroidLocationAccess,
} from './androidPermission';
import type {LocationFix, LocationProvider, LocationResult} from './types';

const PERMISSION_DENIED_CODE = 1;
const POSITION_UNAVAILABLE_CODE = 2;

// Android's defaults are a 10-minute timeout, a cached fix of any age and a 100 m filter.
const FIX_OPTIONS = {timeout: 15_000, maximumAge: 30_000, distanceFilter: 10};

function toFix({coords, timestamp}: GeolocationResponse): LocationFix {
  return {lat: coords.latitude, lng: coords.longitude, timestamp};
}

function toFailure({code}: GeolocationError): LocationResult {
  // Android reports switched-off location services as POSITION_UNAVAILABLE.
  const isServiceOff =
    Platform.OS === 'android' && code === POSITION_UNAVAILABLE_CODE;
  return {
    status:
      code === PERMISSION_DENIED_CODE || isServiceOff
        ? 'denied'
        : 'unavailable',
  };
}

function readPosition(): Promise<LocationResult> {
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      position => resolve({status: 'available', fix: toFix(position)}),
      error => resolve(toFailure(error)),
      // On Android, high accuracy means GPS alone, which times out indoors.
      {...FIX_OPTIONS, enableHighAccuracy: Platform.OS === 'ios'},
    ),
  );
}

export function createNativeLocation(): LocationProvider {
  const isAndroid = Platform.OS === 'android';
  const listeners = new Set<(fix: LocationFix) => void>();
  let access: LocationAccess = 'precise';
  let watchId: number | null = null;
  // iOS prompts by itself, once, at the first request for a position.
  Geolocation.setRNConfiguration({
    skipPermissionRequests: isAndroid,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });

  /** Leaves one watch running when there are listeners, and none otherwise. */
  function restartWatch() {
    if (watchId !== null) {
      Geolocation.clearWatch(watchId);
      watchId = null;
    }
    if (listeners.size > 0) {
      watchId = Geolocation.watchPosition(
        position => listeners.forEach(listener => listener(toFix(position))),
        // The periodic `getCurrentFix` reports failures.
        () => {},
        {...FIX_OPTIONS, enableHighAccuracy: access === 'precise'},
      );
    }
  }

  return {
    getCurrentFix: async ({canPrompt}) => {
      if (isAndroid) {
        access = await readAndroidLocationAccess(canPrompt);
      }
      if (access === 'none') {
        return {status: 'denied'};
      }
      const result = await readPosition();
      if (!isAndroid) {
        // The library's iOS `getCurrentPosition` stops a running watch and never resumes it.
        restartWatch();
      }
      return result;
    },
    onFix: listener => {
      listeners.add(listener);
      restartWatch();
      return () => {
        listeners.delete(listener);
        restartWatch();
      };
    },
  };
}
