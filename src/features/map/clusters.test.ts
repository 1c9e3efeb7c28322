import {buildPlace} from '@/testing/factories';

import {limitMarkers, mergeOverlappingClusters} from './clusters';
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

describe('limitMarkers', () => {
  function buildPinRow(placeCount) {
    const places = Array.from({length: placeCount}, (_, index) =>
      buildPlace({lat: 45, lng: index}),
    );
    return {places, clusters: []};
  }

  it('merges the pins beyond the limit into their nearest neighbour', () => {
    const pins = buildPinRow(5);

    expect(limitMarkers(pins, 3)).toMatchObject({
      places: pins.places.slice(0, 2),
      clusters: [{placeCount: 3, bounds: {west: 2, east: 4}}],
    });
  });

  it('leaves a map at the limit unchanged', () => {
    const pins = buildPinRow(3);

    expect(limitMarkers(pins, 3)).toBe(pins);
  });
});
