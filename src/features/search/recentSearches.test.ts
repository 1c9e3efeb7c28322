import {MAX_RECENT_SEARCH_COUNT, addRecentSearch} from './recentSearches';

function buildAddress(houseNumber) {
  return {placeId: null, name: `Via Roma ${houseNumber}`, lat: 45, lng: 11};
}

it('moves a repeated search to the front', () => {
  const searches = addRecentSearch(
    [buildAddress(1), buildAddress(2)],
    buildAddress(2),
  );

  expect(searches).toEqual([buildAddress(2), buildAddress(1)]);
});

it('drops the oldest search beyond the limit', () => {
  const searches = Array.from({length: MAX_RECENT_SEARCH_COUNT}, (_, index) =>
    buildAddress(index),
  );

  expect(addRecentSearch(searches, buildAddress(99))).toEqual([
    buildAddress(99),
    ...searches.slice(0, -1),
  ]);
});
