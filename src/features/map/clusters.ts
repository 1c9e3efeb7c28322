import {CLUSTER_RADIUS} from '@/adapters/map/types';
import type {Cluster} from '@/api/generated/model';
import type {ViewportPlaces} from '@/api/placeLists';
import type {Coordinate} from '@/utils/geometry';

import {buildPointBounds, encloseBounds, measureDiagonal} from './projection';

/**
 * Merges into each of the server's clusters the smaller clusters and the pins that it overlaps.
 * The server clusters by grid cell, so markers of neighbouring cells can be arbitrarily close.
 */
export function mergeOverlappingClusters(
  pins: ViewportPlaces,
  zoom: number,
): ViewportPlaces {
  const clusters: Cluster[] = [];

  /** Returns false when `item` overlaps none of `clusters`. */
  function mergeItem(item: Cluster): boolean {
    const cluster = clusters.find(other => isOverlapping(other, item, zoom));
    if (cluster) {
      cluster.placeCount += item.placeCount;
      cluster.bounds = encloseBounds([cluster.bounds, item.bounds]);
    }
    return cluster !== undefined;
  }

  const largestFirst = [...pins.clusters].sort(
    (first, second) => second.placeCount - first.placeCount,
  );
  for (const cluster of largestFirst) {
    if (!mergeItem(cluster)) {
      clusters.push({...cluster});
    }
  }
  const places = pins.places.filter(
    ({lat, lng}) =>
      !mergeItem({
        lat,
        lng,
        placeCount: 1,
        bounds: buildPointBounds({lat, lng}),
      }),
  );
  return {...pins, places, clusters};
}

function isOverlapping(
  first: Coordinate,
  second: Coordinate,
  zoom: number,
): boolean {
  const bounds = encloseBounds([first, second].map(buildPointBounds));
  return measureDiagonal(bounds, zoom) < CLUSTER_RADIUS;
}
