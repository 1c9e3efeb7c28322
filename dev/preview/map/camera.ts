import type {Map as MapLibreMap} from 'maplibre-gl';

import type {MapViewProps} from '@/adapters/map/types';
import type {Camera, Viewport} from '@/utils/geometry';

type Padding = MapViewProps['padding'];

/** MapLibre's world is 512 pixels wide at zoom 0, and Google's is 256. */
export const ZOOM_OFFSET = 1;

const ANIMATION_DURATION_MS = 350;

function getCentreOffset({top, bottom}: Padding): number {
  return (top - bottom) / 2;
}

/** Returns the size of the canvas, which stays the same while another screen covers the map. */
function getMapSize(map: MapLibreMap) {
  const {style} = map.getCanvas();
  return {width: parseFloat(style.width), height: parseFloat(style.height)};
}

export function fitMapToContainer(map: MapLibreMap): void {
  const {width, height} = getMapSize(map);
  const {clientWidth, clientHeight} = map.getContainer();
  // `resize` interrupts a camera animation, so it runs only when the size differs.
  if (width !== clientWidth || height !== clientHeight) {
    map.resize();
  }
}

/** Returns the camera and the bounds of the area inside `padding`. */
export function readViewport(map: MapLibreMap, padding: Padding): Viewport {
  const {width, height} = getMapSize(map);
  const centre = map.unproject([
    width / 2,
    height / 2 + getCentreOffset(padding),
  ]);
  const northWest = map.unproject([0, padding.top]).wrap();
  const southEast = map.unproject([width, height - padding.bottom]).wrap();
  return {
    center: {lat: centre.lat, lng: centre.wrap().lng},
    zoom: map.getZoom() + ZOOM_OFFSET,
    bounds: {
      west: northWest.lng,
      south: southEast.lat,
      east: southEast.lng,
      north: northWest.lat,
    },
  };
}

/** Uses an offset, since MapLibre's own padding moves the map whenever it changes. */
export function moveCamera(
  map: MapLibreMap,
  camera: Partial<Camera>,
  padding: Padding,
  isAnimated: boolean,
): void {
  const current = readViewport(map, padding);
  map.easeTo({
    center: camera.center ?? current.center,
    zoom: (camera.zoom ?? current.zoom) - ZOOM_OFFSET,
    offset: [0, getCentreOffset(padding)],
    duration: isAnimated ? ANIMATION_DURATION_MS : 0,
  });
}
