import {buildListArea} from './listArea';

const VIEWPORT = {
  center: {lat: 45, lng: 11},
  zoom: 15,
  bounds: {west: 10.9, south: 44.9, east: 11.1, north: 45.1},
};

it('measures from a fix inside the viewport', () => {
  const fix = {lat: 45.05, lng: 11};

  expect(buildListArea(VIEWPORT, fix)).toMatchObject({
    origin: fix,
    isOriginUser: true,
  });
});

it.each([
  ['the fix is outside the viewport', {lat: 46, lng: 11}],
  ['there is no fix', null],
])('measures from the centre when %s', (_, fix) => {
  expect(buildListArea(VIEWPORT, fix)).toMatchObject({
    origin: VIEWPORT.center,
    isOriginUser: false,
  });
});
