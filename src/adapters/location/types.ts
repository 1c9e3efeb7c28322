import type {Coordinate} from '@/utils/geometry';

import type {Subscribe} from '../subscription';

export interface LocationFix extends Coordinate {
  /** When the device measured the position, in epoch milliseconds. */
  timestamp: number;
}

export type LocationResult =
  | {status: 'available'; fix: LocationFix}
  /** Permission is refused or location services are off. */
  | {status: 'denied'}
  /** Permission is granted, but no fix arrived before the timeout. */
  | {status: 'unavailable'};

export interface LocationProvider {
  /** With `canPrompt`, asks for permission when the system still allows it. */
  getCurrentFix: (options: {canPrompt: boolean}) => Promise<LocationResult>;
  /** Reports a fix whenever the user moves. Subscribe only with permission. */
  onFix: Subscribe<LocationFix>;
}
