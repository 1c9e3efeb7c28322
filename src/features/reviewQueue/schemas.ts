import * as v from 'valibot';

import {PhotoLabel} from '@/api/generated/model';
import {namedPlaceSchema} from '@/api/storedSchemas';

import {reviewValuesSchema} from './reviewValues';

export const reviewDraftSchema = v.object({
  memberId: v.string(),
  place: namedPlaceSchema,
  /** Generated on the phone for a new review, so that a retry creates no duplicate. */
  reviewId: v.string(),
  /** True once the server is known to have a review with `reviewId`. */
  isPosted: v.boolean(),
  values: reviewValuesSchema,
});

const photoRefusalSchema = v.object({
  photoId: v.string(),
  label: v.enum(PhotoLabel),
  reason: v.picklist([
    'tooLarge',
    'tooManyPixels',
    'unsupported',
    'missing',
    'other',
  ]),
});

const queueStateSchema = v.variant('type', [
  v.object({type: v.literal('pending')}),
  v.object({
    type: v.literal('retrying'),
    attemptCount: v.number(),
    retryAt: v.number(),
  }),
  v.object({type: v.literal('rateLimited'), retryAt: v.number()}),
  v.object({type: v.literal('conflict'), existingReviewId: v.string()}),
  v.object({
    type: v.literal('failed'),
    reason: v.picklist([
      'invalid',
      'notFound',
      'reported',
      'removed',
      'suspended',
      'other',
    ]),
    fieldNames: v.array(v.string()),
  }),
  v.object({
    type: v.literal('photosRefused'),
    refusals: v.array(photoRefusalSchema),
  }),
]);

export const queuedReviewSchema = v.object({
  ...reviewDraftSchema.entries,
  /** Changes with every submission, so that the result of an older one cannot clear the entry. */
  revisionId: v.string(),
  /** True once the server has this revision's content, and only photos remain. */
  isContentSaved: v.boolean(),
  /** When the member discarded a new review, in epoch ms. Only deleting the server's copy remains. */
  discardedAt: v.nullable(v.number()),
  state: queueStateSchema,
});

export type ReviewDraft = v.InferOutput<typeof reviewDraftSchema>;
export type QueuedReview = v.InferOutput<typeof queuedReviewSchema>;
export type QueueState = QueuedReview['state'];
export type PhotoRefusal = v.InferOutput<typeof photoRefusalSchema>;
export type FailureReason = Extract<QueueState, {type: 'failed'}>['reason'];
