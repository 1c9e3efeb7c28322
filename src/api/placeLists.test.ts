import {QueryClient} from '@tanstack/react-query';

import {NO_FILTERS} from '@/features/map/filters';
import {buildPlace, buildReview} from '@/testing/factories';

import {formatBbox} from './locationParams';
import {matchesFilters, updatePlaceInLists} from './placeLists';

const BOUNDS = {west: 10, south: 44, east: 12, north: 46};
const STEP_FREE_FILTERS = {...NO_FILTERS, features: ['stepFree']};

function cacheList(kind, filters, list) {
  const queryClient = new QueryClient({
    defaultOptions: {queries: {gcTime: Infinity}},
  });
  const queryKey = ['placeLists', kind, {bounds: BOUNDS, filters}];
  queryClient.setQueryData(queryKey, list);
  return {queryClient, getState: () => queryClient.getQueryState(queryKey)};
}

describe('matchesFilters', () => {
  it.each([
    ['a yes', {answers: {stepFree: 'yes'}}, STEP_FREE_FILTERS, true],
    ['a no', {answers: {stepFree: 'no'}}, STEP_FREE_FILTERS, false],
    ['an unknown answer', {}, STEP_FREE_FILTERS, false],
    [
      'one of the categories',
      {},
      {categories: ['shops', 'foodAndDrink']},
      true,
    ],
    ['another category', {}, {categories: ['shops']}, false],
    ['a missing badge', {}, {hasBadge: true}, false],
  ])('judges %s', (_, options, filters, expected) => {
    expect(
      matchesFilters(buildPlace(options), {...NO_FILTERS, ...filters}),
    ).toBe(expected);
  });
});

describe('updatePlaceInLists', () => {
  it('updates the pin', () => {
    const {queryClient, getState} = cacheList('viewport', NO_FILTERS, {
      places: [buildPlace()],
    });

    updatePlaceInLists(queryClient, buildPlace({hasBadge: true}));

    expect(getState().data.places[0].hasBadge).toBe(true);
  });

  it('updates a row on a later page', () => {
    const {queryClient, getState} = cacheList('nearby', NO_FILTERS, {
      pages: [{places: []}, {places: [buildPlace()]}],
    });

    updatePlaceInLists(queryClient, buildPlace({reviewCount: 1}));

    expect(getState().data.pages[1].places[0].reviewCount).toBe(1);
  });

  it('keeps the member’s own review out of the pins', () => {
    const {queryClient, getState} = cacheList('viewport', NO_FILTERS, {
      places: [buildPlace()],
    });

    updatePlaceInLists(queryClient, buildPlace({ownReview: buildReview()}));

    expect(getState().data.places[0]).not.toHaveProperty('ownReview');
  });

  it.each([
    ['enters it', [], {answers: {stepFree: 'yes'}}, true],
    ['leaves it', [buildPlace()], {answers: {stepFree: 'no'}}, true],
    ['stays in it', [buildPlace()], {answers: {stepFree: 'yes'}}, false],
    ['is elsewhere', [], {lat: 50, answers: {stepFree: 'yes'}}, false],
  ])(
    'decides whether to reload a filtered list when the place %s',
    (_, places, options, expected) => {
      const {queryClient, getState} = cacheList('viewport', STEP_FREE_FILTERS, {
        places,
      });

      updatePlaceInLists(queryClient, buildPlace(options));

      expect(getState().isInvalidated).toBe(expected);
    },
  );
});

describe('formatBbox', () => {
  it('rounds outward', () => {
    const bounds = {
      west: 11.000019,
      south: -0.000011,
      east: 11.000021,
      north: 0.000011,
    };

    expect(formatBbox(bounds)).toBe('11.00001,-0.00002,11.00003,0.00002');
  });
});
