import {atom} from 'jotai';
import * as v from 'valibot';

import {Role, type User} from '@/api/generated/model';

import {adaptersAtom} from './adapters';
import {createPersistedAtom} from './persistedAtom';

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

/** True from a sign-out until the server has revoked the token, which stays in the keychain meanwhile. */
export const isRevocationPendingAtom = createPersistedAtom({
  key: 'isRevocationPending',
  version: 1,
  schema: v.boolean(),
  defaultValue: false,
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
    if (get(storedMemberAtom) !== null) {
      set(sessionTokenAtom, await tokenStorage.getToken());
    } else if (!get(isRevocationPendingAtom)) {
      // The iOS keychain survives a reinstall; the stored member does not.
      await tokenStorage.clearToken();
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
    set(isRevocationPendingAtom, false);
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
export const signOutAtom = atom(null, (_, set) => {
  set(sessionTokenAtom, null);
  set(storedMemberAtom, null);
  set(isRevocationPendingAtom, true);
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
