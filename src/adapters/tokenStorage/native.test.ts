import {setGenericPassword} from 'react-native-keychain';

import {nativeTokenStorage} from './native';

jest.mock('react-native-keychain', () => {
  const passwords = new Map();
  return {
    ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly'},
    setGenericPassword: jest.fn(async (_, password, {service}) =>
      passwords.set(service, password),
    ),
    getGenericPassword: async ({service}) =>
      passwords.has(service) && {password: passwords.get(service)},
    resetGenericPassword: async ({service}) => passwords.delete(service),
  };
});

it('returns the stored token', async () => {
  await nativeTokenStorage.setToken('token');

  expect(await nativeTokenStorage.getToken()).toBe('token');
});

it('returns null after the token is cleared', async () => {
  await nativeTokenStorage.setToken('token');

  await nativeTokenStorage.clearToken();

  expect(await nativeTokenStorage.getToken()).toBeNull();
});

it('keeps the signed-out sessions when the token is cleared', async () => {
  await nativeTokenStorage.setSignedOutSessions('sessions');

  await nativeTokenStorage.clearToken();

  expect(await nativeTokenStorage.getSignedOutSessions()).toBe('sessions');
});

it('keeps the token out of backups', async () => {
  await nativeTokenStorage.setToken('token');

  expect(setGenericPassword.mock.calls[0][2].accessible).toBe('thisDeviceOnly');
});
