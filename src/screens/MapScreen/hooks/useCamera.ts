import {useAtomValue, useStore} from 'jotai';
import {type RefObject, useCallback, useEffect, useRef, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

import {MAX_ZOOM, MIN_ZOOM, type MapHandle} from '@/adapters/map/types';
import {freshFixAtom} from '@/features/location/atoms';
import {DENSE_AREA_ZOOM, STREET_ZOOM} from '@/features/map/projection';
import {cameraAtom, viewportAtom} from '@/features/map/viewport';
import type {Camera, Viewport} from '@/utils/geometry';

export interface CameraControl {
  mapRef: RefObject<MapHandle | null>;
  initialCamera: Camera;
  isMoving: boolean;
  /** True from centring on the user until any other move. */
  isOnUser: boolean;
  moveCamera: (camera: Partial<Camera>) => void;
  zoomBy: (zoomStep: number) => void;
  /** Centres on the user now, or at the next fix when there is none. */
  centerOnUser: () => void;
  onMoveStart: (event: {isGesture: boolean}) => void;
  onViewportChange: (viewport: Viewport) => void;
}

/** Any other move sets `free`, so that a late fix never takes the camera from the user. */
type CameraMode = 'awaitingFix' | 'onUser' | 'free';

export function useCamera(): CameraControl {
  const store = useStore();
  const fix = useAtomValue(freshFixAtom);
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapHandle>(null);
  const [initialCamera] = useState(() => store.get(cameraAtom));
  const [isMoving, setIsMoving] = useState(false);
  const [mode, setMode] = useState<CameraMode>('awaitingFix');
  const [request, setRequest] = useState<Partial<Camera> | null>(null);
  // Repeated taps on a zoom button add up, also before the camera stops.
  const targetZoomRef = useRef(initialCamera.zoom);

  const moveCamera = useCallback((camera: Partial<Camera>) => {
    targetZoomRef.current = camera.zoom ?? targetZoomRef.current;
    setMode('free');
    setRequest(camera);
  }, []);

  // The move runs after the render, when the map has the padding of the same update.
  useEffect(() => {
    if (request !== null) {
      mapRef.current?.moveCamera(request, {isAnimated: !isMotionReduced});
    }
  }, [request, isMotionReduced]);

  useEffect(() => {
    if (mode === 'awaitingFix' && fix !== null) {
      const zoom =
        targetZoomRef.current >= DENSE_AREA_ZOOM
          ? DENSE_AREA_ZOOM
          : STREET_ZOOM;
      moveCamera({center: {lat: fix.lat, lng: fix.lng}, zoom});
      setMode('onUser');
    }
  }, [mode, fix, moveCamera]);

  return {
    mapRef,
    initialCamera,
    isMoving,
    isOnUser: mode === 'onUser',
    moveCamera,
    zoomBy: zoomStep => {
      const zoom = targetZoomRef.current + zoomStep;
      moveCamera({zoom: Math.min(Math.max(zoom, MIN_ZOOM), MAX_ZOOM)});
    },
    centerOnUser: () => setMode('awaitingFix'),
    onMoveStart: ({isGesture}) => {
      setIsMoving(true);
      if (isGesture) {
        setMode('free');
      }
    },
    onViewportChange: viewport => {
      targetZoomRef.current = viewport.zoom;
      store.set(viewportAtom, viewport);
      setIsMoving(false);
    },
  };
}
