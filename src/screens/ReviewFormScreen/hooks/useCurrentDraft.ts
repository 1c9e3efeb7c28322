import {useMemo} from 'react';

import type {Place} from '@/api/generated/model';
import type {QueuedReview, ReviewDraft} from '@/features/reviewQueue/schemas';

/**
 * Returns `draft` as an edit once the queue has posted its review under the open form.
 * Discarding a later submission as a new review would delete the posted one.
 */
export function useCurrentDraft(
  draft: ReviewDraft,
  entry: QueuedReview | undefined,
  place: Place | undefined,
): ReviewDraft {
  const isPosted =
    place?.ownReview?.id === draft.reviewId &&
    (entry === undefined || entry.isPosted);
  return useMemo(
    () => (isPosted ? {...draft, isPosted} : draft),
    [draft, isPosted],
  );
}
