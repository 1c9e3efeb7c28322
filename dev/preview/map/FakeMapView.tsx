import {Map as MapLibreMap, setWorkerUrl} from 'maplibre-gl';

import 'maplibre-gl/dist/maplibre-gl.css';

import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';

import {MAX_ZOOM, MIN_ZOOM, type MapViewProps} from '@/adapters/map/types';
import {useThemeColors} from '@/theme/useTheme';
import type {Viewport} from '@/utils/geometry';

import {deviceLog, getSettings} from '../device/state';
import {MapOverlay} from './MapOverlay';
import {MarkerLayer} from './MarkerLayer';
import {
  ZOOM_OFFSET,
  fitMapToContainer,
  moveCamera,
  readViewport,
} from './camera';

import './map.css';

import {buildMapStyle} from './mapStyle';

setWorkerUrl(
  new URL('maplibre-gl/dist/maplibre-gl-worker.mjs', import.meta.url).href,
);

/** Negative, so that the markers just beyond the edges stay mounted. */
const MARKER_PADDING = {top: -40, bottom: -40};

function createMap(container: HTMLElement): MapLibreMap {
  const map = new MapLibreMap({
    container,
    minZoom: MIN_ZOOM - ZOOM_OFFSET,
    maxZoom: MAX_ZOOM - ZOOM_OFFSET,
    maxPitch: 0,
    dragRotate: false,
    keyboard: false,
    attributionControl: false,
    fadeDuration: 0,
    // A screen that covers the map sets its size to zero, which must not change the viewport.
    trackResize: false,
    validateStyle: false,
  });
  map.touchZoomRotate.disableRotation();
  map.getCanvas().tabIndex = -1;
  // The screenshot run waits on this attribute.
  map.on('render', () => container.setAttribute('data-is-drawing', 'true'));
  map.on('idle', () => container.setAttribute('data-is-drawing', 'false'));
  return map;
}

export function FakeMapView({
  ref,
  initialCamera,
  padding,
  userCoordinate,
  onMapPress,
  onMoveStart,
  onViewportChange,
  ...markerProps
}: MapViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const pendingCameraRef = useRef(initialCamera);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const [markerViewport, setMarkerViewport] = useState<Viewport | null>(null);
  const colors = useThemeColors();

  const reportViewport = useEffectEvent((movedMap: MapLibreMap) => {
    deviceLog.viewport = readViewport(movedMap, padding);
    setMarkerViewport(readViewport(movedMap, MARKER_PADDING));
    onViewportChange(deviceLog.viewport);
  });
  const reportMoveStart = useEffectEvent(onMoveStart);
  const reportMapPress = useEffectEvent(onMapPress);

  const initializeMap = useEffectEvent((container: HTMLElement) => {
    const newMap = createMap(container);
    moveCamera(newMap, pendingCameraRef.current, padding, false);
    setMap(newMap);
    return newMap;
  });

  useEffect(() => {
    const container = containerRef.current!;
    let currentMap: MapLibreMap | undefined;
    const observer = new ResizeObserver(() => {
      if (container.clientHeight === 0) {
        return;
      }
      if (currentMap) {
        fitMapToContainer(currentMap);
        return;
      }
      const newMap = initializeMap(container);
      newMap.on('movestart', ({originalEvent}) =>
        reportMoveStart({isGesture: originalEvent !== undefined}),
      );
      newMap.on('moveend', () => reportViewport(newMap));
      newMap.on('click', ({originalEvent}) => {
        if (originalEvent.target === newMap.getCanvas()) {
          reportMapPress();
        }
      });
      reportViewport(newMap);
      currentMap = newMap;
    });
    observer.observe(container);
    return () => {
      observer.disconnect();
      currentMap?.remove();
    };
  }, []);

  useEffect(() => {
    if (getSettings().isBaseMapVisible) {
      map?.setStyle(buildMapStyle(colors), {diff: false});
    }
  }, [map, colors]);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera: (camera, {isAnimated}) => {
        pendingCameraRef.current = {...pendingCameraRef.current, ...camera};
        if (map) {
          moveCamera(map, camera, padding, isAnimated);
        }
      },
    }),
    [map, padding],
  );

  return (
    <div className="map-view">
      <div ref={containerRef} className="map-container" />
      {map && userCoordinate && (
        <MapOverlay map={map} coordinate={userCoordinate}>
          <div className="map-user-dot" data-testid="user-dot" />
        </MapOverlay>
      )}
      {map && markerViewport && (
        <MarkerLayer map={map} {...markerViewport} {...markerProps} />
      )}
    </div>
  );
}
