import {CLUSTER_RADIUS} from '@/adapters/map/types';
import type {Cluster, PlaceSummary} from '@/api/generated/model';
import type {ViewportPlaces} from '@/api/placeLists';
import {type Coordinate, computeDistanceMeters} from '@/utils/geometry';

import {buildPointBounds, encloseBounds, measureDiagonal} from './projection';

/** The most markers that the map mounts, the selected place's included. */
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

function findNearestMarker(markers: Marker[], origin: Coordinate): Marker {
  return markers.reduce((nearest, marker) =>
    computeDistanceMeters(origin, marker) <
    computeDistanceMeters(origin, nearest)
      ? marker
      : nearest,
  );
}

/** Keeps the first `maxCount` markers, and merges each further one into the nearest of those. */
export function limitMarkers(
  pins: ViewportPlaces,
  maxCount: number,
): ViewportPlaces {
  const allMarkers: Marker[] = [...pins.clusters, ...pins.places];
  if (allMarkers.length <= maxCount) {
    return pins;
  }
  const markers = allMarkers.slice(0, maxCount);
  for (const source of allMarkers.slice(maxCount)) {
    const target = findNearestMarker(markers, source);
    markers[markers.indexOf(target)] = mergeMarkers(target, source);
  }
  return {
    ...pins,
    places: pins.places.filter(place => markers.includes(place)),
    clusters: markers.filter(marker => 'bounds' in marker),
  };
}
