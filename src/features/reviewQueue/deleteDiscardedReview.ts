import type {Api} from '@/api/client';
import {parseRequestFailure} from '@/api/errors';
import type {Place, Review} from '@/api/generated/model';
import {deleteOwnReview} from '@/api/reviews';

import {getStateAfterFailure} from './queueRules';
import type {QueuedReview} from './schemas';

/** Covers a request in flight at the discard, and a phone clock that is a little slow. */
const EDIT_TIME_MARGIN_MS = 10 * 60_000;

/**
 * Deletes the server's copy of a discarded entry, unless the member has edited it since on another
 * phone, and returns the card. Returns null after a final refusal, such as `review_removed`, and
 * rejects only when a retry can succeed.
 */
export async function deleteDiscardedReview(
  {reviewId, place, state, discardedAt}: QueuedReview,
  api: Api,
): Promise<Place | null> {
  try {
    const card = (await api.getPlace(place.id)).data;
    if (isEditedAfter(card.ownReview, discardedAt ?? 0)) {
      return card;
    }
    return await deleteOwnReview(api, {id: reviewId, placeId: place.id});
  } catch (error) {
    const {type} = getStateAfterFailure(state, parseRequestFailure(error));
    if (type !== 'failed') {
      throw error;
    }
    return null;
  }
}

function isEditedAfter(review: Review | null, time: number): boolean {
  return (
    review !== null &&
    review.updatedAt !== review.createdAt &&
    Date.parse(review.updatedAt) > time + EDIT_TIME_MARGIN_MS
  );
}
