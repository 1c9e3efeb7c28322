import {MAX_ZOOM} from '@/adapters/map/types';

import {computeClusterCamera, extendViewportSouth} from './projection';

const MAP_SIZE = {width: 384, height: 640};

function buildBounds(widthDegrees) {
  return {west: 11, south: 45, east: 11 + widthDegrees, north: 45};
}

describe('computeClusterCamera', () => {
  it('fits a wide cluster inside the margins', () => {
    const camera = computeClusterCamera(
      buildBounds(360 / 2 ** 10),
      5,
      MAP_SIZE,
    );

    expect(camera).toEqual({
      center: {lat: 45, lng: 11 + 180 / 2 ** 10},
      zoom: 10,
    });
  });

  it('zooms in by at least one level', () => {
    expect(computeClusterCamera(buildBounds(1), 12, MAP_SIZE).zoom).toBe(13);
  });

  it('stops at street zoom for two neighbours seen from afar', () => {
    expect(computeClusterCamera(buildBounds(0.0002), 12, MAP_SIZE).zoom).toBe(
      17,
    );
  });

  it('never exceeds the maximum zoom', () => {
    expect(computeClusterCamera(buildBounds(0.0002), 19.5, MAP_SIZE).zoom).toBe(
      MAX_ZOOM,
    );
  });

  it.each([
    ['the places coincide', 0, 10],
    ['the places are 2 m apart', 0.000025, 17],
    ['the map is at the maximum zoom', 0.001, MAX_ZOOM],
  ])('returns null when %s', (_, widthDegrees, zoom) => {
    expect(
      computeClusterCamera(buildBounds(widthDegrees), zoom, MAP_SIZE),
    ).toBeNull();
  });
});

describe('extendViewportSouth', () => {
  it('reaches the Mercator limit half a world below the equator', () => {
    const bounds = {west: 0, south: 0, east: 10, north: 10};

    const viewport = extendViewportSouth(
      {center: {lat: 5, lng: 5}, zoom: 1, bounds},
      256,
    );

    expect(viewport.bounds).toEqual({
      ...bounds,
      south: expect.closeTo(-85.0511, 3),
    });
  });
});
