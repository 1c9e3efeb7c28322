import {
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
  skipToken,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import * as v from 'valibot';

import {useIsOnline} from '@/hooks/useIsOnline';
import {
  type Bounds,
  type Coordinate,
  containsCoordinate,
} from '@/utils/geometry';

import {useAnonymousApi} from './ApiProvider';
import type {
  Category,
  Feature,
  NearbyPlaces,
  PlaceSummary,
  PublicPlace,
  Viewport as ViewportPlaces,
} from './generated/model';
import {formatBbox, formatProximity} from './locationParams';
import {placeSummarySchema} from './storedSchemas';

export type {ViewportPlaces};

const PLACE_LISTS_KEY = 'placeLists';
const PROXIMITY_DECIMAL_COUNT = 3;

export interface PlaceFilters {
  /** A place must be in one of these; empty allows all. */
  categories: Category[];
  /** A place's resolved answer must be yes for all of these. */
  features: Feature[];
  hasBadge: boolean;
}

export interface ListScope {
  /** Null lists places around the origin without a box. */
  bounds: Bounds | null;
  filters: PlaceFilters;
}

function buildFilterParams({categories, features, hasBadge}: PlaceFilters) {
  return {
    category: categories,
    feature: features,
    hasBadge: hasBadge || undefined,
  };
}

/** Sends nothing while `bounds` is null or the phone is offline. */
export function useViewportPlacesQuery({
  bounds,
  filters,
}: ListScope): UseQueryResult<ViewportPlaces> {
  const api = useAnonymousApi();
  return useQuery({
    queryKey: [PLACE_LISTS_KEY, 'viewport', {bounds, filters}],
    enabled: useIsOnline(),
    queryFn:
      bounds === null
        ? skipToken
        : async ({signal}) => {
            const params = {
              bbox: formatBbox(bounds),
              ...buildFilterParams(filters),
            };
            return (await api.listPlaces(params, {signal})).data;
          },
  });
}

export type NearbyPlacesQuery = UseInfiniteQueryResult<
  InfiniteData<NearbyPlaces>
>;

export function useNearbyPlacesQuery(
  origin: Coordinate,
  {bounds, filters}: ListScope,
): NearbyPlacesQuery {
  const api = useAnonymousApi();
  const proximity = formatProximity(origin, PROXIMITY_DECIMAL_COUNT);
  return useInfiniteQuery({
    queryKey: [PLACE_LISTS_KEY, 'nearby', {bounds, filters}, proximity],
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: NearbyPlaces) => page.nextCursor,
    queryFn: async ({pageParam, signal}) => {
      const params = {
        proximity,
        bbox: bounds === null ? undefined : formatBbox(bounds),
        cursor: pageParam,
        ...buildFilterParams(filters),
      };
      return (await api.listNearbyPlaces(params, {signal})).data;
    },
  });
}

/** The server's rule, for places that the phone already holds. */
export function matchesFilters(
  place: PlaceSummary,
  {categories, features, hasBadge}: PlaceFilters,
): boolean {
  return (
    (categories.length === 0 || categories.includes(place.category)) &&
    features.every(name => place.features[name].resolvedAnswer === 'yes') &&
    (!hasBadge || place.hasBadge)
  );
}

export function isInScope(
  place: PlaceSummary,
  {bounds, filters}: ListScope,
): boolean {
  return (
    matchesFilters(place, filters) &&
    (bounds === null || containsCoordinate(bounds, place))
  );
}

type CachedList = ViewportPlaces | InfiniteData<NearbyPlaces>;

function replacePlace<List extends {places: PlaceSummary[]}>(
  list: List,
  place: PlaceSummary,
): List {
  const places = list.places.map(item => (item.id === place.id ? place : item));
  return {...list, places};
}

/** Shows a changed place on its pin and rows at once, and reloads each filtered list that it enters or leaves. */
export function updatePlaceInLists(
  queryClient: QueryClient,
  place: PublicPlace,
): void {
  // Parsing drops `ownReview`, which must not be persisted with the pins.
  const summary = v.parse(placeSummarySchema, place);
  const hasPlace = ({places}: {places: PlaceSummary[]}) =>
    places.some(({id}) => id === place.id);

  // Returning undefined leaves a query, and its age, unchanged.
  queryClient.setQueriesData<ViewportPlaces>(
    {queryKey: [PLACE_LISTS_KEY, 'viewport']},
    list => (list && hasPlace(list) ? replacePlace(list, summary) : undefined),
  );
  queryClient.setQueriesData<InfiniteData<NearbyPlaces>>(
    {queryKey: [PLACE_LISTS_KEY, 'nearby']},
    list =>
      list?.pages.some(hasPlace)
        ? {...list, pages: list.pages.map(page => replacePlace(page, summary))}
        : undefined,
  );
  void queryClient.invalidateQueries({
    queryKey: [PLACE_LISTS_KEY],
    predicate: ({queryKey, state}) => {
      const scope = queryKey[2] as ListScope;
      const list = state.data as CachedList | undefined;
      const {hasBadge, features} = scope.filters;
      if (list === undefined || (!hasBadge && features.length === 0)) {
        return false;
      }
      const isListed =
        'pages' in list ? list.pages.some(hasPlace) : hasPlace(list);
      return isListed !== isInScope(place, scope);
    },
  });
}
