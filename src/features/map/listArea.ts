import type {PlaceSummary} from '@/api/generated/model';
import {
  type Bounds,
  type Coordinate,
  type Viewport,
  computeDistanceMeters,
  containsCoordinate,
} from '@/utils/geometry';

/** What a list covers. It is fixed when the list opens, so that its rows do not move. */
export interface ListArea {
  bounds: Bounds;
  /** "Nearest first" measures from here. */
  origin: Coordinate;
  isOriginUser: boolean;
}

/** Measures from a fresh fix inside the viewport, else from the viewport's centre. */
export function buildListArea(
  {bounds, center}: Viewport,
  freshFix: Coordinate | null,
): ListArea {
  return freshFix !== null && containsCoordinate(bounds, freshFix)
    ? {bounds, origin: freshFix, isOriginUser: true}
    : {bounds, origin: center, isOriginUser: false};
}

/** The server knows `origin` only to about 100 m, so its order is approximate. */
export function sortByDistance(
  places: PlaceSummary[],
  origin: Coordinate,
): PlaceSummary[] {
  return places
    .map(place => ({place, meters: computeDistanceMeters(origin, place)}))
    .sort((first, second) => first.meters - second.meters)
    .map(({place}) => place);
}
