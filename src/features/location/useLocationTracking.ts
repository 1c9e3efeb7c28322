import {useAtom, useAtomValue, useSetAtom} from 'jotai';
import {useEffect, useRef} from 'react';

import {useAdapters} from '@/atoms/adapters';
import {useIsForeground} from '@/hooks/useIsForeground';

import {
  computeRemainingLifetimeMs,
  freshFixAtom,
  locationStatusAtom,
  recordFixAtom,
  refreshLocationAtom,
} from './atoms';

/** A stationary phone reports no fix by itself, and its last one would expire. */
export const FIX_REFRESH_INTERVAL_MS = 60_000;

/** Keeps `freshFixAtom` and `locationStatusAtom` current while the app is in the foreground. */
export function useLocationTracking(): void {
  const {location} = useAdapters();
  const isForeground = useIsForeground();
  const status = useAtomValue(locationStatusAtom);
  const [fix, setFix] = useAtom(freshFixAtom);
  const recordFix = useSetAtom(recordFixAtom);
  const refreshLocation = useSetAtom(refreshLocationAtom);
  const hasPromptedRef = useRef(false);
  const hasPermission = status === 'available' || status === 'unavailable';

  useEffect(() => {
    if (!isForeground) {
      return;
    }
    // Android's permission dialog backgrounds the app, so prompting on each return would loop.
    void refreshLocation({canPrompt: !hasPromptedRef.current});
    hasPromptedRef.current = true;
    const interval = setInterval(
      () => refreshLocation({canPrompt: false}),
      FIX_REFRESH_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [isForeground, refreshLocation]);

  useEffect(() => {
    if (isForeground && hasPermission) {
      return location.onFix(recordFix);
    }
  }, [isForeground, hasPermission, location, recordFix]);

  // Timers stop in the background, so the expiry is rescheduled on each return.
  useEffect(() => {
    if (fix === null || !isForeground) {
      return;
    }
    const timer = setTimeout(
      () => setFix(null),
      computeRemainingLifetimeMs(fix),
    );
    return () => clearTimeout(timer);
  }, [fix, isForeground, setFix]);
}
