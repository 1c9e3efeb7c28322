import {atom} from 'jotai';
import {z} from 'zod/mini';

import {createPersistedAtom} from '@/atoms/persistedAtom';

export interface HiddenAuthor {
  userId: string;
  authorName: string;
}

export const hiddenAuthorsAtom = createPersistedAtom<HiddenAuthor[]>({
  key: 'hiddenAuthors',
  version: 1,
  schema: z.array(z.object({userId: z.string(), authorName: z.string()})),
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
