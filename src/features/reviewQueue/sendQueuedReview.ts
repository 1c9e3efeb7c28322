import type {Api} from '@/api/client';
import {parseRequestFailure} from '@/api/errors';
import type {Photo, Place, ReviewResult} from '@/api/generated/model';
import {type AppStore, adaptersAtom} from '@/atoms/adapters';

import {deleteDiscardedReview} from './deleteDiscardedReview';
import {markDraftPostedAtom} from './drafts';
import {
  markEntryPostedAtom,
  memberEntriesAtom,
  removeRevisionAtom,
  updateRevisionAtom,
  uploadProgressAtom,
} from './queue';
import {getRefusalReason, getStateAfterFailure} from './queueRules';
import {type ReviewPhoto, buildReviewContent} from './reviewValues';
import type {PhotoRefusal, QueuedReview} from './schemas';

const UPLOAD_TIMEOUT_MS = 120_000;

/** A 404 means that the photo is already deleted, and says nothing about its review. */
const PHOTO_DELETED_STATUSES = [204, 404];

export interface SendContext {
  /** Must carry the token of the entry's member. */
  api: Api;
  store: AppStore;
  onPlaceChange: (place: Place) => Promise<void>;
}

type PickedPhoto = Extract<ReviewPhoto, {file: unknown}>;

/** Makes one attempt and records its result in the queue. Every step is safe to repeat. */
export async function sendQueuedReview(
  entry: QueuedReview,
  context: SendContext,
): Promise<void> {
  const {store} = context;
  if (!isCurrentRevision(entry, store)) {
    return;
  }
  try {
    await (entry.discardedAt === null ? sendReview : sendDeletion)(
      entry,
      context,
    );
  } catch (error) {
    const failure = parseRequestFailure(error);
    store.set(updateRevisionAtom, entry.revisionId, {
      state: getStateAfterFailure(entry.state, failure),
      // The review was deleted elsewhere; submitting again posts it as new.
      ...(failure.code === 'not_found' && {isPosted: false}),
    });
  }
}

async function sendDeletion(
  entry: QueuedReview,
  {api, store, onPlaceChange}: SendContext,
): Promise<void> {
  const place = await deleteDiscardedReview(entry, api);
  store.set(removeRevisionAtom, entry.revisionId);
  if (place !== null) {
    await onPlaceChange(place);
  }
}

async function sendReview(
  entry: QueuedReview,
  context: SendContext,
): Promise<void> {
  const {api, store, onPlaceChange} = context;
  const {revisionId} = entry;
  const result = await saveContent(entry, api);
  store.set(updateRevisionAtom, revisionId, {isContentSaved: true});
  store.set(markEntryPostedAtom, entry);
  store.set(markDraftPostedAtom, entry.reviewId);
  await onPlaceChange(result.place);
  const refusals = await syncPhotos(entry, result, context);
  if (refusals === null) {
    return;
  }
  if (refusals.length === 0) {
    store.set(removeRevisionAtom, revisionId);
  } else {
    store.set(updateRevisionAtom, revisionId, {
      state: {type: 'photosRefused', refusals},
    });
  }
}

/** False after an edit, a discard or the end of the member's session. */
function isCurrentRevision(entry: QueuedReview, store: AppStore): boolean {
  return store
    .get(memberEntriesAtom)
    .some(({revisionId}) => revisionId === entry.revisionId);
}

async function saveContent(
  {reviewId, isPosted, place, values}: QueuedReview,
  api: Api,
): Promise<ReviewResult> {
  const content = buildReviewContent(values);
  if (!isPosted) {
    try {
      const newReview = {...content, id: reviewId, placeId: place.id};
      return (await api.createReview(newReview)).data;
    } catch (error) {
      const failure = parseRequestFailure(error);
      const wasResponseLost =
        failure.code === 'review_exists' && failure.reviewId === reviewId;
      if (!wasResponseLost) {
        throw error;
      }
    }
  }
  return (await api.updateReview(reviewId, content)).data;
}

/** Makes the review's photos equal the entry's. Returns null when it stopped for a stale revision. */
async function syncPhotos(
  entry: QueuedReview,
  {review, place}: ReviewResult,
  context: SendContext,
): Promise<PhotoRefusal[] | null> {
  const {api, store, onPlaceChange} = context;
  const removedPhotos = excludePhotos(review.photos, entry.values.photos);
  const addedPhotos = excludePhotos(entry.values.photos, review.photos).filter(
    photo => 'file' in photo,
  );
  const refusals: PhotoRefusal[] = [];
  let {photos} = review;

  // Deletions come first, since a review has at most three photos.
  for (const photo of [...removedPhotos, ...addedPhotos]) {
    if (!isCurrentRevision(entry, store)) {
      return null;
    }
    if ('file' in photo) {
      const result = await uploadPhoto(review.id, photo, context);
      if (typeof result === 'string') {
        refusals.push({photoId: photo.id, label: photo.label, reason: result});
        continue;
      }
      photos = [...photos, result];
    } else {
      await api.deletePhoto(photo.id, {
        validateStatus: status => PHOTO_DELETED_STATUSES.includes(status),
      });
      photos = excludePhotos(photos, [photo]);
    }
    await onPlaceChange({...place, ownReview: {...review, photos}});
  }
  return refusals;
}

function excludePhotos<Item extends {id: string}>(
  photos: Item[],
  excludedPhotos: {id: string}[],
): Item[] {
  return photos.filter(
    photo => !excludedPhotos.some(({id}) => id === photo.id),
  );
}

/** Returns the stored photo, or the reason why no retry would store it. */
async function uploadPhoto(
  reviewId: string,
  {id, label, file}: PickedPhoto,
  {api, store}: SendContext,
): Promise<Photo | PhotoRefusal['reason']> {
  const {photoPicker} = store.get(adaptersAtom);
  const filePart = await photoPicker.createUploadPart(file).catch(() => null);
  if (filePart === null) {
    return 'missing';
  }
  const reportProgress = (fraction: number) =>
    store.set(uploadProgressAtom, {photoId: id, fraction});
  reportProgress(0);
  try {
    const response = await api.uploadPhoto(
      reviewId,
      {id, label, file: filePart},
      {
        // Android rejects a FormData body under axios's default content type.
        headers: {'Content-Type': 'multipart/form-data'},
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({progress = 0}) => reportProgress(progress),
      },
    );
    return response.data;
  } catch (error) {
    const reason = getRefusalReason(parseRequestFailure(error));
    if (reason === undefined) {
      throw error;
    }
    return reason;
  } finally {
    store.set(uploadProgressAtom, null);
  }
}
