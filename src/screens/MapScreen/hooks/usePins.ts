import {useAtom, useAtomValue} from 'jotai';
import {useEffect, useMemo, useState} from 'react';

import {type ViewportPlaces, useViewportPlacesQuery} from '@/api/placeLists';
import {filtersAtom} from '@/features/map/filters';
import {filterPins, lastPinsAtom} from '@/features/map/lastPins';
import {viewportAtom} from '@/features/map/viewport';
import {useIsOnline} from '@/hooks/useIsOnline';
import type {Bounds} from '@/utils/geometry';

export const VIEWPORT_DEBOUNCE_MS = 400;

export type PinsStatus = 'loading' | 'loaded' | 'failed' | 'offline';

export interface PinsState {
  pins: ViewportPlaces;
  status: PinsStatus;
  /** True when `pins` belong to the viewport on screen. */
  isCurrent: boolean;
  retry: () => void;
}

/** Returns `bounds` once the camera has been still for `VIEWPORT_DEBOUNCE_MS`. */
function useSettledBounds(
  bounds: Bounds | null,
  isCameraMoving: boolean,
): Bounds | null {
  const [settledBounds, setSettledBounds] = useState(bounds);
  useEffect(() => {
    if (isCameraMoving || bounds === settledBounds) {
      return;
    }
    const timer = setTimeout(
      () => setSettledBounds(bounds),
      VIEWPORT_DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [bounds, settledBounds, isCameraMoving]);
  return settledBounds;
}

/** Loads the viewport's pins. Until they arrive, and when they cannot, the last ones stay. */
export function usePins(isCameraMoving: boolean): PinsState {
  const latestBounds = useAtomValue(viewportAtom)?.bounds ?? null;
  const bounds = useSettledBounds(latestBounds, isCameraMoving);
  const filters = useAtomValue(filtersAtom);
  const isOnline = useIsOnline();
  const [lastPins, setLastPins] = useAtom(lastPinsAtom);
  const {data, isError, isFetching, isPending, refetch} =
    useViewportPlacesQuery({bounds, filters});

  useEffect(() => {
    if (data) {
      setLastPins({...data, filters});
    }
  }, [data, filters, setLastPins]);

  // A place that changed after the response may no longer match.
  const pins = useMemo(
    () => filterPins(data ? {...data, filters} : lastPins, filters),
    [data, lastPins, filters],
  );

  function getStatus(): PinsStatus {
    if (!isOnline) {
      return 'offline';
    }
    if (isPending || isFetching) {
      return 'loading';
    }
    return isError ? 'failed' : 'loaded';
  }

  return {
    pins,
    status: getStatus(),
    isCurrent: data !== undefined && !isCameraMoving && bounds === latestBounds,
    retry: refetch,
  };
}
