import {
  type UseQueryResult,
  skipToken,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useAtomValue, useStore} from 'jotai';
import {useCallback} from 'react';
import * as v from 'valibot';

import {memberIdAtom} from '@/atoms/session';
import {
  findStoredPlace,
  mergeSummary,
  updateStoredPlaceAtom,
} from '@/features/storedPlaces/storedPlaces';

import {useAnonymousApi, useApi} from './ApiProvider';
import {parseRequestFailure} from './errors';
import type {Place, PlaceSummary, PublicPlace} from './generated/model';
import {updatePlaceInLists} from './placeLists';
import {buildPlaceReviewsKey} from './placeReviews';
import {SESSION_QUERY_KEY} from './queryClient';
import {publicPlaceSchema} from './storedSchemas';

function buildPlaceKey(memberId: string | null, placeId: string | null) {
  return [SESSION_QUERY_KEY, memberId, 'place', placeId] as const;
}

/**
 * Starts from the phone's stored copy, if any, and always asks the server again.
 * `data` stays when that fails. `summary`, from a pin or row, is never older than the stored copy.
 */
export function usePlaceQuery(
  placeId: string | null,
  summary?: PlaceSummary,
): UseQueryResult<Place> {
  const api = useApi();
  const store = useStore();
  const queryClient = useQueryClient();
  const memberId = useAtomValue(memberIdAtom);
  return useQuery({
    queryKey: buildPlaceKey(memberId, placeId),
    staleTime: 0,
    // A query kept from an earlier opening would skip `initialData`.
    gcTime: 0,
    initialData: () => {
      const card = findStoredPlace(store, placeId);
      return card && summary ? mergeSummary(card, summary) : card;
    },
    queryFn:
      placeId === null
        ? skipToken
        : async ({signal}) => {
            const {data: place} = await api.getPlace(placeId, {signal});
            store.set(updateStoredPlaceAtom, place);
            updatePlaceInLists(queryClient, place);
            return place;
          },
  });
}

/** Sends no token, so that the server cannot link the saved places to a member. */
export function useSavedPlaceQuery(
  placeId: string,
): UseQueryResult<PublicPlace> {
  const api = useAnonymousApi();
  const store = useStore();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['savedPlace', placeId],
    gcTime: 0,
    queryFn: async ({signal}) => {
      const {data} = await api.getPlace(placeId, {signal});
      // Parsing drops the null `ownReview`, which would erase the cached card's.
      const place = v.parse(publicPlaceSchema, data);
      store.set(updateStoredPlaceAtom, place);
      updatePlaceInLists(queryClient, place);
      return place;
    },
  });
}

/** An unreviewed place that has left the catalog is a 404; a reviewed one is unlisted. */
export function mayHaveClosed({
  data,
  error,
}: UseQueryResult<PublicPlace>): boolean {
  return (
    data?.isListed === false || parseRequestFailure(error).code === 'not_found'
  );
}

/** Returns `applyPlaceUpdate`, which shows a changed place on its card, pin, rows and stored copies. */
export function useApplyPlaceUpdate(): (place: Place | PublicPlace) => void {
  const store = useStore();
  const queryClient = useQueryClient();
  const memberId = useAtomValue(memberIdAtom);
  return useCallback(
    place => {
      // A response that arrives after its session has ended may hold that member's review.
      if (store.get(memberIdAtom) !== memberId) {
        return;
      }
      const queryKey = buildPlaceKey(memberId, place.id);
      queryClient.setQueryData<Place>(queryKey, card =>
        'ownReview' in place ? place : card && {...card, ...place},
      );
      store.set(updateStoredPlaceAtom, place);
      updatePlaceInLists(queryClient, place);
      // A request that started before the change would bring the old card back.
      void queryClient.invalidateQueries({queryKey, fetchStatus: 'fetching'});
      void queryClient.invalidateQueries({
        queryKey: buildPlaceReviewsKey(memberId, place.id),
      });
    },
    [store, queryClient, memberId],
  );
}
