/** Sessions that have ended on the phone, and whose tokens the server still accepts. */
import {atom} from 'jotai';
import * as v from 'valibot';

import {adaptersAtom} from './adapters';
import {
  type StoredValue,
  createListSchema,
  decodeStoredValue,
  encodeStoredValue,
} from './storedValue';

export interface SignedOutSession {
  token: string;
  /** Null for a token that was found without its stored member. */
  memberId: string | null;
}

const storedSessions: StoredValue<SignedOutSession[]> = {
  key: 'signedOutSessions',
  version: 1,
  schema: createListSchema(
    v.object({token: v.string(), memberId: v.nullable(v.string())}),
  ),
  defaultValue: [],
};

const loadedSessionsAtom = atom<SignedOutSession[]>([]);

/** Oldest first. A write goes to the keychain, since the list holds tokens. */
export const signedOutSessionsAtom = atom(
  get => get(loadedSessionsAtom),
  async (get, set, sessions: SignedOutSession[]) => {
    set(loadedSessionsAtom, sessions);
    await get(adaptersAtom).tokenStorage.setSignedOutSessions(
      encodeStoredValue(storedSessions, sessions),
    );
  },
);

/** An unreadable list counts as empty, so that it cannot end the current session. */
export const loadSignedOutSessionsAtom = atom(null, async (get, set) => {
  const {tokenStorage} = get(adaptersAtom);
  const text = await tokenStorage.getSignedOutSessions().catch(() => null);
  set(loadedSessionsAtom, decodeStoredValue(storedSessions, text));
});

/** Moves the session's token out of the keychain item that the next sign-in overwrites. */
export const addSignedOutSessionAtom = atom(
  null,
  async (get, set, session: SignedOutSession) => {
    await set(signedOutSessionsAtom, [...get(signedOutSessionsAtom), session]);
    await get(adaptersAtom).tokenStorage.clearToken();
  },
);

export const removeSignedOutSessionAtom = atom(
  null,
  (get, set, {token}: SignedOutSession) =>
    set(
      signedOutSessionsAtom,
      get(signedOutSessionsAtom).filter(session => session.token !== token),
    ),
);
