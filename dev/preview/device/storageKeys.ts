/** The preview's entries in `localStorage`. */
export const STORAGE_KEYS = {
  settings: 'device:settings',
  token: 'device:token',
  signedOutSessions: 'device:signedOutSessions',
  pushToken: 'device:pushToken',
  appPrefix: 'app:',
};

export interface Session {
  id: string;
  email: string;
  displayName: string;
  role: string;
  token: string;
}

/** Returns the entry in which the app finds `value` under `key`, as a first-version format. */
export function buildAppEntry(
  key: string,
  value: unknown,
): Record<string, string> {
  return {[STORAGE_KEYS.appPrefix + key]: JSON.stringify({version: 1, value})};
}

/** Returns the entries that a sign-in leaves behind, so that the next launch is signed in. */
export function buildSessionEntries({
  token,
  ...member
}: Session): Record<string, string> {
  return {[STORAGE_KEYS.token]: token, ...buildAppEntry('member', member)};
}
