import {
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import {useAtomValue, useSetAtom} from 'jotai';

import {memberIdAtom} from '@/atoms/session';
import {removeReviewAtom} from '@/features/reviewQueue/queue';

import {useApi} from './ApiProvider';
import type {Api} from './client';
import {parseRequestFailure} from './errors';
import type {MyReview, MyReviewPage, Place, Review} from './generated/model';
import {useApplyPlaceUpdate} from './places';
import {SESSION_QUERY_KEY} from './queryClient';

export interface MyReviews {
  /** Of the pages loaded so far, newest first. */
  reviews: MyReview[];
  totalCount: number;
}

function buildMyReviewsKey(memberId: string | null) {
  return [SESSION_QUERY_KEY, memberId, 'myReviews'] as const;
}

function mergePages({pages}: InfiniteData<MyReviewPage>): MyReviews {
  return {
    reviews: pages.flatMap(page => page.reviews),
    totalCount: pages[0]?.totalCount ?? 0,
  };
}

/** Searches the pages of My reviews that have loaded, without a request. */
export function findLoadedReview(
  queryClient: QueryClient,
  memberId: string,
  placeId: string,
): MyReview | undefined {
  return queryClient
    .getQueryData<InfiniteData<MyReviewPage>>(buildMyReviewsKey(memberId))
    ?.pages.flatMap(page => page.reviews)
    .find(review => review.placeId === placeId);
}

/** Disabled for a visitor. */
export function useMyReviewsQuery(): UseInfiniteQueryResult<MyReviews> {
  const api = useApi();
  const memberId = useAtomValue(memberIdAtom);
  return useInfiniteQuery({
    queryKey: buildMyReviewsKey(memberId),
    enabled: memberId !== null,
    staleTime: 0,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: MyReviewPage) => page.nextCursor,
    queryFn: async ({pageParam, signal}) =>
      (await api.listMyReviews({cursor: pageParam}, {signal})).data,
    select: mergePages,
  });
}

/** Returns `applyReviewChange`, which resolves once My reviews, if on screen, has reloaded. */
export function useApplyReviewChange(): (place: Place) => Promise<void> {
  const queryClient = useQueryClient();
  const memberId = useAtomValue(memberIdAtom);
  const applyPlaceUpdate = useApplyPlaceUpdate();
  return place => {
    applyPlaceUpdate(place);
    return queryClient.invalidateQueries({
      queryKey: buildMyReviewsKey(memberId),
    });
  };
}

/** Returns the card without the review. Safe to repeat. */
export async function deleteOwnReview(
  api: Api,
  {id, placeId}: Pick<Review, 'id' | 'placeId'>,
): Promise<Place> {
  try {
    return (await api.deleteReview(id)).data.place;
  } catch (error) {
    if (parseRequestFailure(error).code !== 'not_found') {
      throw error;
    }
    // The review never arrived, or an earlier attempt or another device has deleted it.
    return (await api.getPlace(placeId)).data;
  }
}

/** Also drops the place's draft and queue entry, which would bring the review back. */
export function useDeleteReviewMutation(
  review: Pick<Review, 'id' | 'placeId'>,
): UseMutationResult<Place, Error, void> {
  const api = useApi();
  const memberId = useAtomValue(memberIdAtom);
  const removeReview = useSetAtom(removeReviewAtom);
  const applyReviewChange = useApplyReviewChange();
  return useMutation({
    mutationFn: () => deleteOwnReview(api, review),
    onSuccess: place => {
      if (memberId !== null) {
        removeReview({memberId, place});
      }
      return applyReviewChange(place);
    },
  });
}
