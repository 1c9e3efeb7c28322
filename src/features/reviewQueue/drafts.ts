import {atom} from 'jotai';

import type {ReviewDraft} from './schemas';
import {type ReviewKey, allDraftsAtom, hasSameKey, upsertItem} from './storage';

export const saveDraftAtom = atom(null, (_, set, draft: ReviewDraft) => {
  set(allDraftsAtom, drafts => upsertItem(drafts, draft));
});

export const removeDraftAtom = atom(null, (_, set, key: ReviewKey) => {
  set(allDraftsAtom, drafts => drafts.filter(draft => !hasSameKey(draft, key)));
});

/** Turns a draft of the review `reviewId` into an edit, so that discarding it deletes nothing. */
export const markDraftPostedAtom = atom(null, (_, set, reviewId: string) => {
  set(allDraftsAtom, drafts =>
    drafts.map(draft =>
      draft.reviewId === reviewId ? {...draft, isPosted: true} : draft,
    ),
  );
});
