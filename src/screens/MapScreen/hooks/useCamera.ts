import {useAtomValue, useStore} from 'jotai';
import {type RefObject, useCallback, useEffect, useRef, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

import {MAX_ZOOM, MIN_ZOOM, type MapHandle} from '@/adapters/map/types';
import {freshFixAtom} from '@/features/location/atoms';
import {STREET_ZOOM} from '@/features/map/projection';
import {cameraAtom, viewportAtom} from '@/features/map/viewport';
import type {Camera, Viewport} from '@/utils/geometry';

export interface CameraControl {
  mapRef: RefObject<MapHandle | null>;
  initialCamera: Camera;
  isMoving: boolean;
  moveCamera: (camera: Partial<Camera>) => void;
  zoomBy: (zoomStep: number) => void;
  /** Centres on the user now, or at the next fix when there is none. */
  centerOnUser: () => void;
  onMoveStart: (event: {isGesture: boolean}) => void;
  onViewportChange: (viewport: Viewport) => void;
}

export function useCamera(): CameraControl {
  const store = useStore();
  const fix = useAtomValue(freshFixAtom);
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapHandle>(null);
  const [initialCamera] = useState(() => store.get(cameraAtom));
  const [isMoving, setIsMoving] = useState(false);
  // Any other move clears this, so that a late fix never takes the camera from the user.
  const [isAwaitingFix, setIsAwaitingFix] = useState(true);
  const [request, setRequest] = useState<Partial<Camera> | null>(null);
  // Repeated taps on a zoom button add up, also before the camera stops.
  const targetZoomRef = useRef(initialCamera.zoom);

  const moveCamera = useCallback((camera: Partial<Camera>) => {
    targetZoomRef.current = camera.zoom ?? targetZoomRef.current;
    setIsAwaitingFix(false);
    setRequest(camera);
  }, []);

  // The move runs after the render, when the map has the padding of the same update.
  useEffect(() => {
    if (request !== null) {
      mapRef.current?.moveCamera(request, {isAnimated: !isMotionReduced});
    }
  }, [request, isMotionReduced]);

  useEffect(() => {
    if (isAwaitingFix && fix !== null) {
      moveCamera({center: {lat: fix.lat, lng: fix.lng}, zoom: STREET_ZOOM});
    }
  }, [isAwaitingFix, fix, moveCamera]);

  return {
    mapRef,
    initialCamera,
    isMoving,
    moveCamera,
    zoomBy: zoomStep => {
      const zoom = targetZoomRef.current + zoomStep;
      moveCamera({zoom: Math.min(Math.max(zoom, MIN_ZOOM), MAX_ZOOM)});
    },
    centerOnUser: () => setIsAwaitingFix(true),
    onMoveStart: ({isGesture}) => {
      setIsMoving(true);
      if (isGesture) {
        setIsAwaitingFix(false);
      }
    },
    onViewportChange: viewport => {
      targetZoomRef.current = viewport.zoom;
      store.set(viewportAtom, viewport);
      setIsMoving(false);
    },
  };
}
