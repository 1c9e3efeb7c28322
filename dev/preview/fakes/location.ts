import type {LocationFix, LocationProvider} from '@/adapters/location/types';
import type {Coordinate} from '@/utils/geometry';

import {getSettings, onSettingsChange} from '../device/state';

export function createFakeLocation(centre: Coordinate): LocationProvider {
  function measureFix(): LocationFix {
    const {position, fixAgeMs} = getSettings();
    return {...(position ?? centre), timestamp: Date.now() - fixAgeMs};
  }

  return {
    getCurrentFix: async () => {
      const status = getSettings().locationStatus;
      return status === 'available' ? {status, fix: measureFix()} : {status};
    },
    onFix: listener =>
      onSettingsChange(({locationStatus}) => {
        if (locationStatus === 'available') {
          listener(measureFix());
        }
      }),
  };
}
