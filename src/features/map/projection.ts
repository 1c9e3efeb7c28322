import {CLUSTER_RADIUS, MAX_ZOOM} from '@/adapters/map/types';
import type {Bounds, Camera, Coordinate, Viewport} from '@/utils/geometry';

export const STREET_ZOOM = 17;
export const DENSE_AREA_ZOOM = 18;

/** Width of the world in dp at zoom 0. */
export const WORLD_SIZE = 256;
/** Keeps a cluster's outermost pins clear of the edges and the map's buttons. */
const FIT_MARGIN = 128;
const MIN_CLUSTER_ZOOM_STEP = 1;
const STREET_CLUSTER_ZOOM_STEP = 2;

export interface Size {
  width: number;
  height: number;
}

/** Returns the Mercator ordinate in dp at zoom 0, increasing northward. */
export function projectLatitude(lat: number): number {
  const ordinate = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return (ordinate * WORLD_SIZE) / (2 * Math.PI);
}

export function unprojectLatitude(ordinate: number): number {
  const radians = Math.atan(Math.sinh((ordinate * 2 * Math.PI) / WORLD_SIZE));
  return (radians * 180) / Math.PI;
}

/** Returns the size of `bounds` in dp at zoom 0. */
function measureBounds({west, south, east, north}: Bounds): Size {
  return {
    width: ((east - west) / 360) * WORLD_SIZE,
    height: projectLatitude(north) - projectLatitude(south),
  };
}

export function buildPointBounds({lat, lng}: Coordinate): Bounds {
  return {west: lng, south: lat, east: lng, north: lat};
}

/** Returns the length of the diagonal of `bounds` in dp. */
export function measureDiagonal(bounds: Bounds, zoom: number): number {
  const {width, height} = measureBounds(bounds);
  return Math.hypot(width, height) * 2 ** zoom;
}

export function encloseBounds(boxes: Bounds[]): Bounds {
  return {
    west: Math.min(...boxes.map(box => box.west)),
    south: Math.min(...boxes.map(box => box.south)),
    east: Math.max(...boxes.map(box => box.east)),
    north: Math.max(...boxes.map(box => box.north)),
  };
}

/** Moves the southern edge down by `height` dp. */
export function extendViewportSouth(
  viewport: Viewport,
  height: number,
): Viewport {
  const {bounds, zoom} = viewport;
  const south = unprojectLatitude(
    projectLatitude(bounds.south) - height / 2 ** zoom,
  );
  return {...viewport, bounds: {...bounds, south}};
}

/** Returns the camera that zooms in on a cluster, or null when no zoom level splits it. */
export function computeClusterCamera(
  bounds: Bounds,
  currentZoom: number,
  mapSize: Size,
): Camera | null {
  if (
    measureDiagonal(bounds, MAX_ZOOM) <= CLUSTER_RADIUS ||
    currentZoom >= MAX_ZOOM
  ) {
    return null;
  }
  const {width, height} = measureBounds(bounds);
  const fitZoom = Math.log2(
    Math.min(
      Math.max(mapSize.width - FIT_MARGIN, FIT_MARGIN) / width,
      Math.max(mapSize.height - FIT_MARGIN, FIT_MARGIN) / height,
    ),
  );
  // Fitting two neighbours to the screen would zoom past every surrounding street.
  const zoomLimit = Math.max(
    STREET_ZOOM,
    currentZoom + STREET_CLUSTER_ZOOM_STEP,
  );
  const zoom = Math.max(
    Math.min(fitZoom, zoomLimit),
    currentZoom + MIN_CLUSTER_ZOOM_STEP,
  );
  return {
    center: {
      lat: (bounds.south + bounds.north) / 2,
      lng: (bounds.west + bounds.east) / 2,
    },
    zoom: Math.min(zoom, MAX_ZOOM),
  };
}
