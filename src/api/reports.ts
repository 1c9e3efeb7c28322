import {
  type InfiniteData,
  type UseMutationResult,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';

import {memberIdAtom} from '@/atoms/session';

import {useApi} from './ApiProvider';
import type {Review, ReviewPage} from './generated/model';
import {buildPlaceReviewsKey} from './placeReviews';
import {useApplyPlaceUpdate} from './places';

/** The mutation's variable is the reason, which may be empty. */
export function useReportReviewMutation(
  review: Pick<Review, 'id' | 'placeId'>,
): UseMutationResult<void, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  const memberId = useAtomValue(memberIdAtom);
  const applyPlaceUpdate = useApplyPlaceUpdate();
  return useMutation({
    mutationFn: async reason => {
      const {place} = (await api.reportReview(review.id, {reason})).data;
      queryClient.setQueryData<InfiniteData<ReviewPage>>(
        buildPlaceReviewsKey(memberId, review.placeId),
        list =>
          list && {
            ...list,
            pages: list.pages.map(page => ({
              ...page,
              reviews: page.reviews.filter(({id}) => id !== review.id),
            })),
          },
      );
      applyPlaceUpdate(place);
    },
  });
}
