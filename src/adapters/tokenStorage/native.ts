import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type {TokenStorage} from './types';

const TOKEN_SERVICE = 'app.varco.session';
const SIGNED_OUT_SERVICE = 'app.varco.signedOutSessions';
const USERNAME = 'member';

async function readSecret(service: string): Promise<string | null> {
  const credentials = await getGenericPassword({service});
  return credentials ? credentials.password : null;
}

async function writeSecret(service: string, secret: string): Promise<void> {
  await setGenericPassword(USERNAME, secret, {
    service,
    // Background fetch reads the token while the phone is locked.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}

export const nativeTokenStorage: TokenStorage = {
  getToken: () => readSecret(TOKEN_SERVICE),
  setToken: token => writeSecret(TOKEN_SERVICE, token),
  clearToken: async () => {
    await resetGenericPassword({service: TOKEN_SERVICE});
  },
  getSignedOutSessions: () => readSecret(SIGNED_OUT_SERVICE),
  setSignedOutSessions: text => writeSecret(SIGNED_OUT_SERVICE, text),
};
