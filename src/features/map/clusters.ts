import {CLUSTER_RADIUS} from '@/adapters/map/types';
import type {Cluster, PlaceSummary} from '@/api/generated/model';
import type {ViewportPlaces} from '@/api/placeLists';
import {type Coordinate, computeDistanceMeters} from '@/utils/geometry';

import {buildPointBounds, encloseBounds, measureDiagonal} from './projection';

/** Also the most that one response holds. */
export const MAX_MARKER_COUNT = 100;

type Marker = PlaceSummary | Cluster;

function convertToCluster(marker: Marker): Cluster {
  const {lat, lng} = marker;
  return 'bounds' in marker
    ? marker
    : {lat, lng, placeCount: 1, bounds: buildPointBounds(marker)};
}

/** The result keeps the position of `target`. */
function mergeMarkers(target: Marker, source: Marker): Cluster {
  const first = convertToCluster(target);
  const second = convertToCluster(source);
  return {
    ...first,
    placeCount: first.placeCount + second.placeCount,
    bounds: encloseBounds([first.bounds, second.bounds]),
  };
}

function isOverlapping(
  first: Coordinate,
  second: Coordinate,
  zoom: number,
): boolean {
  const bounds = encloseBounds([first, second].map(buildPointBounds));
  return measureDiagonal(bounds, zoom) < CLUSTER_RADIUS;
}

/**
 * Merges into each of the server's clusters the smaller clusters and the pins that it overlaps.
 * The server clusters by grid cell, so markers of neighbouring cells can be arbitrarily close.
 */
export function mergeOverlappingClusters(
  pins: ViewportPlaces,
  zoom: number,
): ViewportPlaces {
  const clusters: Cluster[] = [];
  const places: PlaceSummary[] = [];
  const largestFirst = [...pins.clusters].sort(
    (first, second) => second.placeCount - first.placeCount,
  );
  for (const marker of [...largestFirst, ...pins.places]) {
    const target = clusters.find(other => isOverlapping(other, marker, zoom));
    if (target) {
      clusters[clusters.indexOf(target)] = mergeMarkers(target, marker);
    } else if ('bounds' in marker) {
      clusters.push(marker);
    } else {
      places.push(marker);
    }
  }
  return {...pins, places, clusters};
}

/** Frees one marker when `pins` is at the limit, by merging its last into the nearest other. */
export function reserveMarker(pins: ViewportPlaces): ViewportPlaces {
  const markers: Marker[] = [...pins.clusters, ...pins.places];
  const source = markers[MAX_MARKER_COUNT - 1];
  if (source === undefined) {
    return pins;
  }
  const target = markers
    .filter(marker => marker !== source)
    .reduce((nearest, marker) =>
      computeDistanceMeters(source, marker) <
      computeDistanceMeters(source, nearest)
        ? marker
        : nearest,
    );
  const isKept = (marker: Marker) => marker !== source && marker !== target;
  return {
    ...pins,
    places: pins.places.filter(isKept),
    clusters: [...pins.clusters.filter(isKept), mergeMarkers(target, source)],
  };
}
