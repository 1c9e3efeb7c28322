/** Secure storage for the session token, and for signed-out tokens until they are revoked. */
export interface TokenStorage {
  getToken: () => Promise<string | null>;
  setToken: (token: string) => Promise<void>;
  clearToken: () => Promise<void>;
  /** Returns the serialized list, or null when none has been stored. */
  getSignedOutSessions: () => Promise<string | null>;
  setSignedOutSessions: (text: string) => Promise<void>;
}
