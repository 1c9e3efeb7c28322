import {atom} from 'jotai';
import * as v from 'valibot';

import {Role, type User} from '@/api/generated/model';

import {adaptersAtom} from './adapters';
import {createPersistedAtom} from './persistedAtom';
import {
  addSignedOutSessionAtom,
  loadSignedOutSessionsAtom,
} from './signedOutSessions';

export type Member = Pick<User, 'id' | 'email' | 'displayName' | 'role'>;

/** Stored beside the token, so that an offline launch stays signed in. */
const storedMemberAtom = createPersistedAtom<Member | null>({
  key: 'member',
  version: 1,
  schema: v.nullable(
    v.object({
      id: v.string(),
      email: v.string(),
      displayName: v.nullable(v.string()),
      role: v.enum(Role),
    }),
  ),
  defaultValue: null,
});

const sessionTokenAtom = atom<string | null>(null);

export const tokenAtom = atom(get => get(sessionTokenAtom));

/** Null for a visitor. */
export const memberAtom = atom(get =>
  get(tokenAtom) === null ? null : get(storedMemberAtom),
);

export const memberIdAtom = atom(get => get(memberAtom)?.id ?? null);

export const isSessionRestoredAtom = atom(false);

/** True from a 401 until the app has opened Sign-in. */
export const isSignInRequiredAtom = atom(false);

export const restoreSessionAtom = atom(null, async (get, set) => {
  const {tokenStorage} = get(adaptersAtom);
  try {
    const [token] = await Promise.all([
      tokenStorage.getToken(),
      set(loadSignedOutSessionsAtom),
    ]);
    if (get(storedMemberAtom) !== null) {
      set(sessionTokenAtom, token);
    } else if (token !== null) {
      // A sign-out was interrupted, or the iOS keychain survived a reinstall.
      await set(addSignedOutSessionAtom, {token, memberId: null});
    }
  } catch {
    // An unreadable keychain starts the app signed out.
    set(sessionTokenAtom, null);
  }
  set(isSessionRestoredAtom, true);
});

export const startSessionAtom = atom(
  null,
  async (get, set, {token, user}: {token: string; user: Member}) => {
    await get(adaptersAtom).tokenStorage.setToken(token);
    set(storedMemberAtom, user);
    set(sessionTokenAtom, token);
  },
);

/** Ignores a late response that belongs to a previous session. */
export const updateMemberAtom = atom(null, (get, set, user: Member) => {
  if (get(memberIdAtom) === user.id) {
    set(storedMemberAtom, user);
  }
});

/** Ends a session whose token the server still accepts. `useTokenRevocation` revokes it. */
export const signOutAtom = atom(null, async (get, set) => {
  const token = get(tokenAtom);
  const memberId = get(memberIdAtom);
  set(sessionTokenAtom, null);
  set(storedMemberAtom, null);
  if (token !== null) {
    await set(addSignedOutSessionAtom, {token, memberId});
  }
});

/** Ends a session whose token the server no longer accepts. */
export const endSessionAtom = atom(null, async (get, set) => {
  set(sessionTokenAtom, null);
  set(storedMemberAtom, null);
  await get(adaptersAtom).tokenStorage.clearToken();
});

/** Ends the session that `rejectedToken` belongs to. Drafts and queued reviews stay. */
export const expireSessionAtom = atom(
  null,
  async (get, set, rejectedToken: string) => {
    if (get(tokenAtom) === rejectedToken) {
      set(isSignInRequiredAtom, true);
      await set(endSessionAtom);
    }
  },
);
