import {atom} from 'jotai';

import type {LocationFix, LocationResult} from '@/adapters/location/types';
import {adaptersAtom} from '@/atoms/adapters';

export const MAX_FIX_AGE_MS = 5 * 60_000;

export type LocationStatus = LocationResult['status'] | 'pending';

export const locationStatusAtom = atom<LocationStatus>('pending');

/** Null once the fix is older than `MAX_FIX_AGE_MS`. It is never persisted. */
export const freshFixAtom = atom<LocationFix | null>(null);

/** Returns how long `fix` stays usable; negative when it has expired. */
export function computeRemainingLifetimeMs(fix: LocationFix): number {
  return fix.timestamp + MAX_FIX_AGE_MS - Date.now();
}

export const recordFixAtom = atom(null, (get, set, fix: LocationFix) => {
  const isNewest = fix.timestamp >= (get(freshFixAtom)?.timestamp ?? 0);
  if (isNewest) {
    set(freshFixAtom, computeRemainingLifetimeMs(fix) < 0 ? null : fix);
  }
  set(locationStatusAtom, 'available');
});

export const refreshLocationAtom = atom(
  null,
  async (get, set, options: {canPrompt: boolean}): Promise<LocationStatus> => {
    const result = await get(adaptersAtom).location.getCurrentFix(options);
    if (result.status === 'available') {
      set(recordFixAtom, result.fix);
    } else {
      set(locationStatusAtom, result.status);
    }
    if (result.status === 'denied') {
      set(freshFixAtom, null);
    }
    return result.status;
  },
);
