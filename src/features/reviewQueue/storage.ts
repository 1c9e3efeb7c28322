/** The stored drafts and queue entries of every member of this phone. */
import {type Getter, atom} from 'jotai';
import * as v from 'valibot';

import type {LocalPhoto} from '@/adapters/photoPicker/types';
import {adaptersAtom} from '@/atoms/adapters';
import {createPersistedAtom} from '@/atoms/persistedAtom';
import {createListSchema} from '@/atoms/storedValue';

import {
  type QueuedReview,
  type ReviewDraft,
  queuedReviewSchema,
  reviewDraftSchema,
} from './schemas';

const storedDraftsAtom = createPersistedAtom<ReviewDraft[]>({
  key: 'reviewDrafts',
  version: 1,
  schema: createListSchema(reviewDraftSchema),
  defaultValue: [],
});

const storedEntriesAtom = createPersistedAtom<QueuedReview[]>({
  key: 'reviewQueue',
  version: 2,
  schema: createListSchema(queuedReviewSchema),
  defaultValue: [],
  migrations: {
    1: entries =>
      v
        .parse(createListSchema(v.looseObject({})), entries)
        .map(entry => ({...entry, discardedAt: null})),
  },
});

function listPhotoFiles(get: Getter): LocalPhoto[] {
  return [...get(storedDraftsAtom), ...get(storedEntriesAtom)]
    .flatMap(({values}) => values.photos)
    .flatMap(photo => ('file' in photo ? [photo.file] : []));
}

/** Wraps `listAtom` so that a write deletes the files that no draft or entry refers to any more. */
function addFileCleanup<Item>(
  listAtom: ReturnType<typeof createPersistedAtom<Item[]>>,
) {
  return atom(
    get => get(listAtom),
    (get, set, update: (items: Item[]) => Item[]) => {
      const previousFiles = listPhotoFiles(get);
      set(listAtom, update);
      const usedUris = new Set(listPhotoFiles(get).map(({uri}) => uri));
      const {photoPicker} = get(adaptersAtom);
      void Promise.allSettled(
        previousFiles
          .filter(({uri}) => !usedUris.has(uri))
          .map(file => photoPicker.deletePhoto(file)),
      );
    },
  );
}

export const allDraftsAtom = addFileCleanup(storedDraftsAtom);

/** In the order of submission, discarded entries included. */
export const allEntriesAtom = addFileCleanup(storedEntriesAtom);

/** A member has at most one draft and one entry per place. */
export interface ReviewKey {
  memberId: string;
  place: {id: string};
}

export function hasSameKey(first: ReviewKey, second: ReviewKey): boolean {
  return (
    first.memberId === second.memberId && first.place.id === second.place.id
  );
}

/** Replaces the item with the same key at its index, or appends `item`. */
export function upsertItem<Item extends ReviewKey>(
  items: Item[],
  item: Item,
): Item[] {
  return items.some(other => hasSameKey(other, item))
    ? items.map(other => (hasSameKey(other, item) ? item : other))
    : [...items, item];
}
