/** What a failed request means for a queue entry, and which entry is sent next. */
import type {RequestFailure} from '@/api/errors';
import type {ApiErrorCode} from '@/api/generated/model';

import type {ReviewPhoto} from './reviewValues';
import type {
  FailureReason,
  PhotoRefusal,
  QueueState,
  QueuedReview,
} from './schemas';

const INITIAL_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 300_000;

const FAILURE_REASONS: Partial<Record<ApiErrorCode, FailureReason>> = {
  validation_failed: 'invalid',
  not_found: 'notFound',
  review_reported: 'reported',
  review_removed: 'removed',
  account_suspended: 'suspended',
};

const REFUSAL_REASONS: Partial<Record<ApiErrorCode, PhotoRefusal['reason']>> = {
  photo_too_many_pixels: 'tooManyPixels',
  photo_unsupported: 'unsupported',
  photo_limit_reached: 'other',
  photo_id_conflict: 'other',
  validation_failed: 'other',
};

function getBackoffState(previousState: QueueState): QueueState {
  const previousCount =
    previousState.type === 'retrying' ? previousState.attemptCount : 0;
  const delayMs = Math.min(
    INITIAL_BACKOFF_MS * 2 ** previousCount,
    MAX_BACKOFF_MS,
  );
  return {
    type: 'retrying',
    attemptCount: previousCount + 1,
    retryAt: Date.now() + delayMs,
  };
}

export function getStateAfterFailure(
  previousState: QueueState,
  {status, code, errors = {}, reviewId, retryAfterSeconds}: RequestFailure,
): QueueState {
  if (status === 401) {
    // The session has ended, so the entry waits until its member signs in again.
    return {type: 'pending'};
  }
  if (status === 429 && retryAfterSeconds !== undefined) {
    return {
      type: 'rateLimited',
      retryAt: Date.now() + retryAfterSeconds * 1000,
    };
  }
  if (status === undefined || status >= 500 || [408, 429].includes(status)) {
    return getBackoffState(previousState);
  }
  if (code === 'review_exists' && reviewId !== undefined) {
    return {type: 'conflict', existingReviewId: reviewId};
  }
  return {
    type: 'failed',
    reason: (code && FAILURE_REASONS[code]) ?? 'other',
    fieldNames: Object.keys(errors),
  };
}

/** Returns undefined when the failure concerns the whole entry, not this photo. */
export function getRefusalReason({
  status,
  code,
}: RequestFailure): PhotoRefusal['reason'] | undefined {
  // A proxy's 413 carries no code.
  return status === 413 ? 'tooLarge' : code && REFUSAL_REASONS[code];
}

/** Returns epoch milliseconds, or Infinity when the entry waits for the member's decision. */
export function getDueTime({state}: QueuedReview): number {
  if (state.type === 'pending') {
    return 0;
  }
  return 'retryAt' in state ? state.retryAt : Infinity;
}

export function isAwaitingMember(entry: QueuedReview): boolean {
  return getDueTime(entry) === Infinity;
}

/** Returns the oldest entry that is due, or else the one that becomes due first. */
export function findNextEntry(
  entries: QueuedReview[],
): QueuedReview | undefined {
  const now = Date.now();
  const getSendTime = (entry: QueuedReview) => Math.max(getDueTime(entry), now);
  return entries
    .filter(entry => !isAwaitingMember(entry))
    .sort((first, second) => getSendTime(first) - getSendTime(second))[0];
}

export function excludeRefusedPhotos(
  photos: ReviewPhoto[],
  entry: QueuedReview | undefined,
): ReviewPhoto[] {
  const refusals =
    entry?.state.type === 'photosRefused' ? entry.state.refusals : [];
  return photos.filter(({id}) => !refusals.some(({photoId}) => photoId === id));
}
