export interface Coordinate {
  lat: number;
  lng: number;
}

/** `west` is greater than `east` when the box crosses the antimeridian. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface Camera {
  center: Coordinate;
  /** Google's scale: the world is 256 dp wide at zoom 0. */
  zoom: number;
}

export interface Viewport extends Camera {
  bounds: Bounds;
}

const EARTH_RADIUS_METERS = 6_371_008.8;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle (haversine) distance. */
export function computeDistanceMeters(
  origin: Coordinate,
  destination: Coordinate,
): number {
  const haversine =
    Math.sin(toRadians(destination.lat - origin.lat) / 2) ** 2 +
    Math.cos(toRadians(origin.lat)) *
      Math.cos(toRadians(destination.lat)) *
      Math.sin(toRadians(destination.lng - origin.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function containsCoordinate(
  {west, south, east, north}: Bounds,
  {lat, lng}: Coordinate,
): boolean {
  const containsLongitude =
    west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
  return containsLongitude && lat >= south && lat <= north;
}
