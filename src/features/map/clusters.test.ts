import {buildPlace} from '@/testing/factories';

import {
  MAX_MARKER_COUNT,
  mergeOverlappingClusters,
  reserveMarker,
} from './clusters';
import {buildPointBounds} from './projection';

/** 0.0004 degrees of longitude are 37 dp at zoom 17 and 75 dp at zoom 18. */
const WEST = {lat: 45, lng: 11};
const EAST = {lat: 45, lng: 11.0004};

function buildCluster(coordinate, placeCount) {
  return {...coordinate, placeCount, bounds: buildPointBounds(coordinate)};
}

const TWO_CLUSTERS = {
  places: [],
  clusters: [buildCluster(WEST, 2), buildCluster(EAST, 5)],
};

it('merges an overlapping cluster into the larger one', () => {
  expect(mergeOverlappingClusters(TWO_CLUSTERS, 17).clusters).toEqual([
    {
      ...EAST,
      placeCount: 7,
      bounds: {west: 11, south: 45, east: 11.0004, north: 45},
    },
  ]);
});

it('keeps the same clusters apart at a closer zoom', () => {
  expect(mergeOverlappingClusters(TWO_CLUSTERS, 18).clusters).toHaveLength(2);
});

it('counts an overlapping pin in the cluster', () => {
  const pins = {places: [buildPlace(EAST)], clusters: [buildCluster(WEST, 2)]};

  expect(mergeOverlappingClusters(pins, 17)).toMatchObject({
    places: [],
    clusters: [{placeCount: 3}],
  });
});

it('leaves the cached response unchanged', () => {
  mergeOverlappingClusters(TWO_CLUSTERS, 17);

  expect(TWO_CLUSTERS.clusters).toEqual([
    buildCluster(WEST, 2),
    buildCluster(EAST, 5),
  ]);
});

describe('reserveMarker', () => {
  function buildPinRow(placeCount) {
    const places = Array.from({length: placeCount}, (_, index) =>
      buildPlace({lat: 45, lng: index}),
    );
    return {places, clusters: []};
  }

  it('merges the last pin of a full map with its nearest neighbour', () => {
    const pins = buildPinRow(MAX_MARKER_COUNT);

    expect(reserveMarker(pins)).toMatchObject({
      places: pins.places.slice(0, -2),
      clusters: [{placeCount: 2, bounds: {west: 98, east: 99}}],
    });
  });

  it('leaves a map below the limit unchanged', () => {
    const pins = buildPinRow(MAX_MARKER_COUNT - 1);

    expect(reserveMarker(pins)).toBe(pins);
  });
});
