import type {LatLng, Region} from 'react-native-maps';

import type {Camera, Coordinate} from '@/utils/geometry';

/** Width of the world in dp at zoom 0. */
export const TILE_SIZE = 256;

export function toLatLng({lat, lng}: Coordinate): LatLng {
  return {latitude: lat, longitude: lng};
}

/** Approximates the area that `camera` shows in a view of `size` dp. */
export function estimateRegion(
  {center, zoom}: Camera,
  size: {width: number; height: number},
): Region {
  const degreesPerDp = 360 / (TILE_SIZE * 2 ** zoom);
  const latitudeScale = Math.cos((center.lat * Math.PI) / 180);
  return {
    ...toLatLng(center),
    latitudeDelta: size.height * degreesPerDp * latitudeScale,
    longitudeDelta: size.width * degreesPerDp,
  };
}
