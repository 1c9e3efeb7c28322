import type {Api} from '@/api/client';
import {parseRequestFailure} from '@/api/errors';
import type {Place} from '@/api/generated/model';
import {deleteOwnReview} from '@/api/reviews';

import {getStateAfterFailure} from './queueRules';
import type {QueuedReview} from './schemas';

/**
 * Deletes the server's copy of a discarded entry, and returns the card. Returns null after a final
 * refusal, such as `review_removed`, and rejects only when a retry can succeed.
 */
export async function deleteDiscardedReview(
  {reviewId, place, state}: QueuedReview,
  api: Api,
): Promise<Place | null> {
  try {
    return await deleteOwnReview(api, {id: reviewId, placeId: place.id});
  } catch (error) {
    const {type} = getStateAfterFailure(state, parseRequestFailure(error));
    if (type !== 'failed') {
      throw error;
    }
    return null;
  }
}
