import {useAtomValue} from 'jotai';
import {useEffect} from 'react';

import {freshFixAtom} from '@/features/location/atoms';
import {DENSE_AREA_ZOOM, STREET_ZOOM} from '@/features/map/projection';
import {cameraAtom} from '@/features/map/viewport';

import type {CameraControl} from './useCamera';
import type {PinsState} from './usePins';

/** A city centre at street zoom is nearly all clusters, so centring on the user goes one level closer. */
export function useDenseAreaZoom(
  {isOnUser, moveCamera}: CameraControl,
  {pins, isCurrent}: PinsState,
): void {
  const fix = useAtomValue(freshFixAtom);
  const isStreetZoom =
    Math.round(useAtomValue(cameraAtom).zoom) === STREET_ZOOM;
  const isDense = isStreetZoom && isCurrent && pins.clusters.length > 0;
  useEffect(() => {
    if (isOnUser && isDense && fix !== null) {
      moveCamera({center: {lat: fix.lat, lng: fix.lng}, zoom: DENSE_AREA_ZOOM});
    }
  }, [isOnUser, isDense, fix, moveCamera]);
}
