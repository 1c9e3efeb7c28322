import {
  type InfiniteData,
  type UseInfiniteQueryResult,
  useInfiniteQuery,
} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';

import {memberIdAtom} from '@/atoms/session';

import {useApi} from './ApiProvider';
import type {Review, ReviewPage} from './generated/model';
import {SESSION_QUERY_KEY} from './queryClient';

export function buildPlaceReviewsKey(memberId: string | null, placeId: string) {
  return [SESSION_QUERY_KEY, memberId, 'placeReviews', placeId] as const;
}

function flattenPages({pages}: InfiniteData<ReviewPage>): Review[] {
  return pages.flatMap(page => page.reviews);
}

export type PlaceReviewsQuery = UseInfiniteQueryResult<Review[]>;

/** Newest first. A refetch takes each cursor from the page before it, so no review repeats. */
export function usePlaceReviewsQuery(placeId: string): PlaceReviewsQuery {
  const api = useApi();
  const memberId = useAtomValue(memberIdAtom);
  return useInfiniteQuery({
    queryKey: buildPlaceReviewsKey(memberId, placeId),
    staleTime: 0,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: ReviewPage) => page.nextCursor,
    queryFn: async ({pageParam, signal}) =>
      (await api.listPlaceReviews(placeId, {cursor: pageParam}, {signal})).data,
    select: flattenPages,
  });
}
