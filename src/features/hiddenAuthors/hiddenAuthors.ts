import {atom} from 'jotai';
import * as v from 'valibot';

import {createPersistedAtom} from '@/atoms/persistedAtom';
import {createListSchema} from '@/atoms/storedValue';

export interface HiddenAuthor {
  userId: string;
  authorName: string;
}

export const hiddenAuthorsAtom = createPersistedAtom<HiddenAuthor[]>({
  key: 'hiddenAuthors',
  version: 1,
  schema: createListSchema(
    v.object({userId: v.string(), authorName: v.string()}),
  ),
  defaultValue: [],
});

export const unhideAuthorAtom = atom(null, (_, set, userId: string) => {
  set(hiddenAuthorsAtom, authors =>
    authors.filter(author => author.userId !== userId),
  );
});

export const hideAuthorAtom = atom(
  null,
  (_, set, {userId, authorName}: HiddenAuthor) => {
    set(hiddenAuthorsAtom, authors => [
      {userId, authorName},
      ...authors.filter(author => author.userId !== userId),
    ]);
  },
);
