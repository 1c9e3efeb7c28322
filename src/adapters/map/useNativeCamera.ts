import {
  type RefObject,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import type GoogleMapView from 'react-native-maps';

import type {Camera} from '@/utils/geometry';

import {computeVisibleBounds, toLatLng} from './coordinates';
import type {MapViewProps} from './types';

const ANIMATION_DURATION_MS = 350;
/** Android runs a command before the prop updates of the same frame, and new padding cancels a move. */
export const MOVE_DELAY_MS = 50;

interface CameraMove {
  camera: Partial<Camera>;
  isAnimated: boolean;
}

interface NativeCamera {
  mapRef: RefObject<GoogleMapView | null>;
  /** The zoom at which the camera last stopped. */
  zoom: number;
  onLayout: (event: LayoutChangeEvent) => void;
  onMapReady: () => void;
  onCameraStop: () => void;
}

function applyMove(map: GoogleMapView, {camera, isAnimated}: CameraMove) {
  const target = {
    center: camera.center && toLatLng(camera.center),
    zoom: camera.zoom,
  };
  if (isAnimated) {
    map.animateCamera(target, {duration: ANIMATION_DURATION_MS});
  } else {
    // `animateCamera` replaces a duration of 0 with 500 ms.
    map.setCamera(target);
  }
}

/** Implements `MapHandle` and `onViewportChange`. */
export function useNativeCamera({
  ref,
  initialCamera,
  padding,
  onViewportChange,
}: MapViewProps): NativeCamera {
  const mapRef = useRef<GoogleMapView>(null);
  const sizeRef = useRef({width: 0, height: 0});
  const [isReady, setIsReady] = useState(false);
  const [zoom, setZoom] = useState(initialCamera.zoom);
  const [pendingMove, setPendingMove] = useState<CameraMove | null>({
    camera: initialCamera,
    isAnimated: false,
  });

  function reportViewport() {
    mapRef.current?.getCamera().then(
      ({center, zoom: cameraZoom = zoom}) => {
        const camera = {
          center: {lat: center.latitude, lng: center.longitude},
          zoom: cameraZoom,
        };
        const bounds = computeVisibleBounds(camera, sizeRef.current, padding);
        setZoom(cameraZoom);
        onViewportChange({...camera, bounds});
      },
      // The native view was removed during the read.
      () => {},
    );
  }

  const runMove = useEffectEvent((move: CameraMove) => {
    setPendingMove(null);
    if (mapRef.current !== null) {
      applyMove(mapRef.current, move);
    }
    // iOS sends no event when the camera is already at the target.
    if (!move.isAnimated) {
      reportViewport();
    }
  });

  useEffect(() => {
    if (isReady && pendingMove !== null) {
      const timer = setTimeout(() => runMove(pendingMove), MOVE_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [isReady, pendingMove]);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera: (camera, {isAnimated}) =>
        setPendingMove(previous => ({
          camera: {...previous?.camera, ...camera},
          isAnimated: isAnimated && (previous?.isAnimated ?? true),
        })),
    }),
    [],
  );

  return {
    mapRef,
    zoom,
    onLayout: ({nativeEvent}) => {
      sizeRef.current = nativeEvent.layout;
    },
    onMapReady: () => setIsReady(true),
    onCameraStop: () => {
      if (pendingMove === null) {
        reportViewport();
      }
    },
  };
}
