import type {LatLng, Region} from 'react-native-maps';

import type {Bounds, Camera, Coordinate} from '@/utils/geometry';

import type {MapViewProps} from './types';

/** Width of the world in dp at zoom 0. */
export const TILE_SIZE = 256;

const RADIANS_PER_DEGREE = Math.PI / 180;

export interface ViewSize {
  width: number;
  height: number;
}

export function toLatLng({lat, lng}: Coordinate): LatLng {
  return {latitude: lat, longitude: lng};
}

function getDegreesPerDp(zoom: number): number {
  return 360 / (TILE_SIZE * 2 ** zoom);
}

/** Returns the latitude that is drawn `offset` dp above the camera's centre. */
function offsetLatitude({center, zoom}: Camera, offset: number): number {
  const ordinate =
    Math.asinh(Math.tan(center.lat * RADIANS_PER_DEGREE)) +
    offset * getDegreesPerDp(zoom) * RADIANS_PER_DEGREE;
  return Math.atan(Math.sinh(ordinate)) / RADIANS_PER_DEGREE;
}

function wrapLongitude(lng: number): number {
  return ((lng + 540) % 360) - 180;
}

/**
 * Google's own region leaves out all the padding. These bounds include the top
 * padding, where the map shows between the controls.
 */
export function computeVisibleBounds(
  camera: Camera,
  {width, height}: ViewSize,
  {top, bottom}: MapViewProps['padding'],
): Bounds {
  const halfHeight = Math.max(height - top - bottom, 0) / 2;
  const halfSpan = (width / 2) * getDegreesPerDp(camera.zoom);
  return {
    west: wrapLongitude(camera.center.lng - halfSpan),
    south: offsetLatitude(camera, -halfHeight),
    east: wrapLongitude(camera.center.lng + halfSpan),
    north: offsetLatitude(camera, halfHeight + top),
  };
}

export function computeRegion(camera: Camera, size: ViewSize): Region {
  return {
    ...toLatLng(camera.center),
    latitudeDelta:
      offsetLatitude(camera, size.height / 2) -
      offsetLatitude(camera, -size.height / 2),
    longitudeDelta: size.width * getDegreesPerDp(camera.zoom),
  };
}
