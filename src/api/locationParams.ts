import type {Bounds, Coordinate} from '@/utils/geometry';

/** Five decimals, about one metre. */
const BBOX_SCALE = 100_000;

/** Rounds outward, so that the result contains `bounds`. */
export function formatBbox({west, south, east, north}: Bounds): string {
  return [
    Math.floor(west * BBOX_SCALE),
    Math.floor(south * BBOX_SCALE),
    Math.ceil(east * BBOX_SCALE),
    Math.ceil(north * BBOX_SCALE),
  ]
    .map(scaledDegrees => (scaledDegrees / BBOX_SCALE).toFixed(5))
    .join(',');
}

/** `decimalCount` limits how precisely the server learns a position. */
export function formatProximity(
  {lat, lng}: Coordinate,
  decimalCount: number,
): string {
  return `${lat.toFixed(decimalCount)},${lng.toFixed(decimalCount)}`;
}
