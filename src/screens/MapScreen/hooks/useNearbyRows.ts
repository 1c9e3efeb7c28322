import {useAtomValue} from 'jotai';
import {useEffect} from 'react';

import type {PlaceSummary} from '@/api/generated/model';
import {
  type ListScope,
  type NearbyPlacesQuery,
  isInScope,
  matchesFilters,
  useNearbyPlacesQuery,
} from '@/api/placeLists';
import {lastPinsAtom} from '@/features/map/lastPins';
import {sortByDistance} from '@/features/map/listArea';
import type {Coordinate} from '@/utils/geometry';

/** Pages load without a tap until this many rows pass `isIncluded`, up to the page limit. */
const MIN_ROW_COUNT = 8;
const MAX_AUTOMATIC_PAGE_COUNT = 10;

export interface NearbyRows {
  query: NearbyPlacesQuery;
  places: PlaceSummary[];
  /** True while there is no row yet and a page is on its way. */
  isLoading: boolean;
}

/**
 * Lists the places of `scope`, nearest first. When the first page fails, the last pins stand in.
 * `isIncluded` runs on the phone, because the needs profile never reaches the server.
 */
export function useNearbyRows(
  origin: Coordinate,
  scope: ListScope,
  isIncluded: (place: PlaceSummary) => boolean,
): NearbyRows {
  const query = useNearbyPlacesQuery(origin, scope);
  const lastPins = useAtomValue(lastPinsAtom);
  const {data, hasNextPage, isError, isFetching, fetchNextPage} = query;
  const pages = data?.pages ?? [];

  const candidates = query.isLoadingError
    ? lastPins.places.filter(place => isInScope(place, scope))
    : pages.flatMap(page => page.places);
  // A place that changed after the response may no longer match.
  const places = sortByDistance(
    candidates.filter(
      place => matchesFilters(place, scope.filters) && isIncluded(place),
    ),
    origin,
  );

  const pageCount = pages.length;
  const needsNextPage =
    hasNextPage &&
    !isError &&
    places.length < MIN_ROW_COUNT &&
    pageCount < MAX_AUTOMATIC_PAGE_COUNT;
  useEffect(() => {
    if (needsNextPage && !isFetching) {
      void fetchNextPage();
    }
  }, [needsNextPage, isFetching, pageCount, fetchNextPage]);

  return {
    query,
    places,
    isLoading: places.length === 0 && (query.isPending || needsNextPage),
  };
}
