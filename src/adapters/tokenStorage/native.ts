import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type {TokenStorage} from './types';

const SERVICE = 'app.varco.session';
const USERNAME = 'member';

export const nativeTokenStorage: TokenStorage = {
  getToken: async () => {
    const credentials = await getGenericPassword({service: SERVICE});
    return credentials ? credentials.password : null;
  },
  setToken: async token => {
    await setGenericPassword(USERNAME, token, {
      service: SERVICE,
      // Background fetch reads the token while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  clearToken: async () => {
    await resetGenericPassword({service: SERVICE});
  },
};
