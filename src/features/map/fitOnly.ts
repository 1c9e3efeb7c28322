import {z} from 'zod/mini';

import {createPersistedAtom} from '@/atoms/persistedAtom';

/** The list option that shows only places that fit the needs profile. */
export const isFitOnlyAtom = createPersistedAtom({
  key: 'isFitOnly',
  version: 1,
  schema: z.boolean(),
  defaultValue: false,
});
