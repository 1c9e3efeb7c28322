import * as v from 'valibot';

import {createPersistedAtom} from '@/atoms/persistedAtom';

/** The list option that shows only places that fit the needs profile. */
export const isFitOnlyAtom = createPersistedAtom({
  key: 'isFitOnly',
  version: 1,
  schema: v.boolean(),
  defaultValue: false,
});
