import {computeDistanceMeters, containsCoordinate} from './geometry';

describe('computeDistanceMeters', () => {
  it('measures one degree of latitude as 111,195 m', () => {
    const meters = computeDistanceMeters({lat: 45, lng: 9}, {lat: 46, lng: 9});

    expect(Math.round(meters)).toBe(111_195);
  });

  it('halves a degree of longitude at 60 degrees north', () => {
    const meters = computeDistanceMeters({lat: 60, lng: 9}, {lat: 60, lng: 10});

    expect(Math.round(meters)).toBe(55_597);
  });
});

describe('containsCoordinate', () => {
  const antimeridianBounds = {west: 170, south: -20, east: -170, north: -10};

  it.each([
    [175, true],
    [-175, true],
    [0, false],
  ])(
    'across the antimeridian, at lng %i, returns %s',
    (lng, expectedResult) => {
      expect(containsCoordinate(antimeridianBounds, {lat: -15, lng})).toBe(
        expectedResult,
      );
    },
  );
});
