import type {LatLng, Region} from 'react-native-maps';

import {
  type Size,
  WORLD_SIZE,
  projectLatitude,
  unprojectLatitude,
} from '@/features/map/projection';
import type {Bounds, Camera, Coordinate} from '@/utils/geometry';

import type {MapViewProps} from './types';

export function toLatLng({lat, lng}: Coordinate): LatLng {
  return {latitude: lat, longitude: lng};
}

function getDegreesPerDp(zoom: number): number {
  return 360 / (WORLD_SIZE * 2 ** zoom);
}

/** Returns the latitude that is drawn `offset` dp above the camera's centre. */
function offsetLatitude({center, zoom}: Camera, offset: number): number {
  return unprojectLatitude(projectLatitude(center.lat) + offset / 2 ** zoom);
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
  {width, height}: Size,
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

export function computeRegion(camera: Camera, size: Size): Region {
  return {
    ...toLatLng(camera.center),
    latitudeDelta:
      offsetLatitude(camera, size.height / 2) -
      offsetLatitude(camera, -size.height / 2),
    longitudeDelta: size.width * getDegreesPerDp(camera.zoom),
  };
}
