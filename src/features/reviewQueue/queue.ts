import {atom, useAtomValue} from 'jotai';
import {v4 as generateUuid} from 'uuid';

import {memberIdAtom} from '@/atoms/session';

import {removeDraftAtom} from './drafts';
import {createEmptyValues} from './reviewValues';
import type {QueuedReview, ReviewDraft} from './schemas';
import {
  type ReviewKey,
  allDraftsAtom,
  allEntriesAtom,
  hasSameKey,
  upsertItem,
} from './storage';

/** The signed-in member's entries, discarded ones included, oldest first. */
export const memberEntriesAtom = atom(get => {
  const memberId = get(memberIdAtom);
  return get(allEntriesAtom).filter(entry => entry.memberId === memberId);
});

/** The entries that the signed-in member sees. */
export const queuedReviewsAtom = atom(get =>
  get(memberEntriesAtom).filter(entry => entry.discardedAt === null),
);

/** Settles when the entry that is being sent has its result. */
export const activeSendAtom = atom<{result: Promise<void>} | null>(null);

/** The upload in flight. `fraction` is between 0 and 1. */
export const uploadProgressAtom = atom<{
  photoId: string;
  fraction: number;
} | null>(null);

export function useQueuedReviews(): QueuedReview[] {
  return useAtomValue(queuedReviewsAtom);
}

export function useQueuedReview(placeId: string): QueuedReview | undefined {
  return useQueuedReviews().find(entry => entry.place.id === placeId);
}

/** Turns a draft into an entry. An earlier entry for the place, even a discarded one, passes on its review's identity. */
export const enqueueReviewAtom = atom(null, (get, set, draft: ReviewDraft) => {
  const {reviewId, isPosted} =
    get(allEntriesAtom).find(entry => hasSameKey(entry, draft)) ?? draft;
  set(allEntriesAtom, entries =>
    upsertItem(entries, {
      ...draft,
      reviewId,
      isPosted,
      revisionId: generateUuid(),
      isContentSaved: false,
      discardedAt: null,
      state: {type: 'pending'},
    }),
  );
  set(removeDraftAtom, draft);
});

/** Does nothing when the entry has been edited or discarded since `revisionId`. */
export const updateRevisionAtom = atom(
  null,
  (_, set, revisionId: string, changes: Partial<QueuedReview>) => {
    set(allEntriesAtom, entries =>
      entries.map(entry =>
        entry.revisionId === revisionId ? {...entry, ...changes} : entry,
      ),
    );
  },
);

/** Turns the entry of the posted review into an edit, even one submitted since the request began. */
export const markEntryPostedAtom = atom(
  null,
  (_, set, posted: QueuedReview) => {
    const isPostedEntry = (entry: QueuedReview) =>
      hasSameKey(entry, posted) &&
      entry.reviewId === posted.reviewId &&
      entry.discardedAt === null;
    set(allEntriesAtom, entries =>
      entries.map(entry =>
        isPostedEntry(entry) ? {...entry, isPosted: true} : entry,
      ),
    );
  },
);

/** Does nothing when the entry has been edited since `revisionId`. */
export const removeRevisionAtom = atom(null, (_, set, revisionId: string) => {
  set(allEntriesAtom, entries =>
    entries.filter(entry => entry.revisionId !== revisionId),
  );
});

/** Resolves a conflict by sending the entry as an edit of the existing review. */
export const replaceExistingReviewAtom = atom(
  null,
  (_, set, {revisionId, state}: QueuedReview) => {
    if (state.type === 'conflict') {
      set(updateRevisionAtom, revisionId, {
        reviewId: state.existingReviewId,
        isPosted: true,
        state: {type: 'pending'},
      });
    }
  },
);

/** Makes every entry that waits for a backoff due now. `Retry-After` still applies. */
export const resetBackoffAtom = atom(null, (get, set) => {
  get(memberEntriesAtom)
    .filter(({state}) => state.type === 'retrying')
    .forEach(({revisionId}) =>
      set(updateRevisionAtom, revisionId, {state: {type: 'pending'}}),
    );
});

/**
 * Removes an edit or a conflict. A new review may have reached the server without a response, so
 * its entry stays, without content, until the review with its `reviewId` is deleted.
 */
export const discardEntryAtom = atom(null, (_, set, entry: QueuedReview) => {
  if (entry.isPosted || entry.state.type === 'conflict') {
    set(removeRevisionAtom, entry.revisionId);
  } else {
    set(updateRevisionAtom, entry.revisionId, {
      revisionId: generateUuid(),
      discardedAt: Date.now(),
      values: createEmptyValues(),
      state: {type: 'pending'},
    });
  }
});

/** Discards the entry and the draft of one place. */
export const discardReviewAtom = atom(null, (get, set, key: ReviewKey) => {
  const entry = get(allEntriesAtom).find(item => hasSameKey(item, key));
  if (entry) {
    set(discardEntryAtom, entry);
  }
  set(removeDraftAtom, key);
});

/** For a review that the server has deleted: removes the entry and the draft of its place. */
export const removeReviewAtom = atom(null, (_, set, key: ReviewKey) => {
  set(allEntriesAtom, entries =>
    entries.filter(entry => !hasSameKey(entry, key)),
  );
  set(removeDraftAtom, key);
});

/** For sign-out: discards the signed-in member's entries and drafts. */
export const discardMemberReviewsAtom = atom(null, (get, set) => {
  const memberId = get(memberIdAtom);
  get(queuedReviewsAtom).forEach(entry => set(discardEntryAtom, entry));
  set(allDraftsAtom, drafts =>
    drafts.filter(draft => draft.memberId !== memberId),
  );
});

/** For account deletion: removes the entries, drafts and photo files of `memberId`. */
export const clearReviewQueueAtom = atom(null, (_, set, memberId: string) => {
  const isOtherMember = (item: ReviewKey) => item.memberId !== memberId;
  set(allEntriesAtom, entries => entries.filter(isOtherMember));
  set(allDraftsAtom, drafts => drafts.filter(isOtherMember));
});
