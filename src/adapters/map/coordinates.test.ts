import {computeVisibleBounds} from './coordinates';

// At zoom 2 the world is 1,024 dp wide and high.
const camera = {center: {lat: 0, lng: 0}, zoom: 2};
const NO_PADDING = {top: 0, bottom: 0};

it('spans the width of the view', () => {
  const size = {width: 256, height: 512};

  expect(computeVisibleBounds(camera, size, NO_PADDING)).toMatchObject({
    west: -45,
    east: 45,
  });
});

it('includes the top padding', () => {
  const size = {width: 256, height: 768};

  const {north} = computeVisibleBounds(camera, size, {top: 256, bottom: 0});

  expect(north).toBeCloseTo(85.0511);
});

it('ends at the bottom padding', () => {
  const size = {width: 256, height: 768};

  const {south} = computeVisibleBounds(camera, size, {top: 0, bottom: 256});

  expect(south).toBeCloseTo(-66.5133);
});

it('wraps across the antimeridian', () => {
  const fijiCamera = {center: {lat: 0, lng: 170}, zoom: 2};
  const size = {width: 256, height: 512};

  expect(computeVisibleBounds(fijiCamera, size, NO_PADDING)).toMatchObject({
    west: 125,
    east: -145,
  });
});
