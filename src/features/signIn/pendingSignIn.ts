import {atom} from 'jotai';
import * as v from 'valibot';

import {createPersistedAtom} from '@/atoms/persistedAtom';

const CODE_LIFETIME_MS = 10 * 60_000;

const pendingSignInSchema = v.object({
  email: v.string(),
  requestedAt: v.number(),
  /** The place whose review form opens after the sign-in. */
  reviewPlaceId: v.optional(v.string()),
});

export type PendingSignIn = v.InferOutput<typeof pendingSignInSchema>;

/** Stored, because the system may end the app while the member reads the mail. */
export const pendingSignInAtom = createPersistedAtom<PendingSignIn | null>({
  key: 'pendingSignIn',
  version: 1,
  schema: v.nullable(pendingSignInSchema),
  defaultValue: null,
});

/** Drops a pending sign-in whose code has expired, and returns one whose code has not. */
export const resumeSignInAtom = atom(null, (get, set) => {
  const pending = get(pendingSignInAtom);
  if (pending && Date.now() - pending.requestedAt >= CODE_LIFETIME_MS) {
    set(pendingSignInAtom, null);
  }
  return get(pendingSignInAtom);
});
