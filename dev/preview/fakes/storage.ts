import type {KeyValueStorage} from '@/adapters/keyValueStorage/types';
import type {TokenStorage} from '@/adapters/tokenStorage/types';

import {showBanner} from '../device/state';
import {STORAGE_KEYS} from '../device/storageKeys';

export const fakeKeyValueStorage: KeyValueStorage = {
  getItem: key => localStorage.getItem(STORAGE_KEYS.appPrefix + key),
  setItem: (key, value) =>
    localStorage.setItem(STORAGE_KEYS.appPrefix + key, value),
  removeItem: key => localStorage.removeItem(STORAGE_KEYS.appPrefix + key),
};

export const fakeTokenStorage: TokenStorage = {
  getToken: async () => localStorage.getItem(STORAGE_KEYS.token),
  setToken: async token => {
    localStorage.setItem(STORAGE_KEYS.token, token);
    // The banner with the sign-in code is no longer needed.
    showBanner(null);
  },
  clearToken: async () => localStorage.removeItem(STORAGE_KEYS.token),
  getSignedOutSessions: async () =>
    localStorage.getItem(STORAGE_KEYS.signedOutSessions),
  setSignedOutSessions: async text =>
    localStorage.setItem(STORAGE_KEYS.signedOutSessions, text),
};
