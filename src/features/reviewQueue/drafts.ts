import {atom} from 'jotai';

import type {ReviewDraft} from './schemas';
import {type ReviewKey, allDraftsAtom, hasSameKey, upsertItem} from './storage';

export const saveDraftAtom = atom(null, (_, set, draft: ReviewDraft) => {
  set(allDraftsAtom, drafts => upsertItem(drafts, draft));
});

export const removeDraftAtom = atom(null, (_, set, key: ReviewKey) => {
  set(allDraftsAtom, drafts => drafts.filter(draft => !hasSameKey(draft, key)));
});
