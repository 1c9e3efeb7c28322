import {createTestAdapters} from '@/testing/adapters';
import {buildUser} from '@/testing/factories';

import {createAppStore} from './adapters';
import {
  expireSessionAtom,
  isSessionRestoredAtom,
  memberIdAtom,
  restoreSessionAtom,
  signOutAtom,
  startSessionAtom,
  tokenAtom,
} from './session';
import {signedOutSessionsAtom} from './signedOutSessions';

const user = buildUser();

async function createSignedInStore(adapters = createTestAdapters()) {
  const store = createAppStore(adapters);
  await store.set(startSessionAtom, {token: 'current-token', user});
  return store;
}

describe('restoreSessionAtom', () => {
  it('restores the member after a restart', async () => {
    const adapters = createTestAdapters();
    await createSignedInStore(adapters);
    const store = createAppStore(adapters);

    await store.set(restoreSessionAtom);

    expect(store.get(memberIdAtom)).toBe(user.id);
  });

  it('clears a token that survived a reinstall', async () => {
    const adapters = createTestAdapters();
    await adapters.tokenStorage.setToken('previous-token');

    await createAppStore(adapters).set(restoreSessionAtom);

    expect(await adapters.tokenStorage.getToken()).toBeNull();
  });

  it('stays signed out while the token awaits revocation', async () => {
    const adapters = createTestAdapters();
    (await createSignedInStore(adapters)).set(signOutAtom);
    const store = createAppStore(adapters);

    await store.set(restoreSessionAtom);

    expect(store.get(tokenAtom)).toBeNull();
  });

  it('queues a token that the isRevocationPending format left behind', async () => {
    const adapters = createTestAdapters();
    const {keyValueStorage, tokenStorage} = adapters;
    keyValueStorage.setItem('member', '{"version":1,"value":null}');
    keyValueStorage.setItem(
      'isRevocationPending',
      '{"version":1,"value":true}',
    );
    await tokenStorage.setToken('previous-token');
    const store = createAppStore(adapters);

    await store.set(restoreSessionAtom);

    expect(store.get(signedOutSessionsAtom)).toEqual([
      {token: 'previous-token', memberId: null},
    ]);
  });

  it.each([
    ['corrupt', async () => '{"version":1,"val'],
    ['unreadable', () => Promise.reject(new Error('locked'))],
  ])(
    'restores the member when the signed-out sessions are %s',
    async (_, getSessions) => {
      const adapters = createTestAdapters();
      await createSignedInStore(adapters);
      adapters.tokenStorage.getSignedOutSessions = getSessions;
      const store = createAppStore(adapters);

      await store.set(restoreSessionAtom);

      expect(store.get(memberIdAtom)).toBe(user.id);
    },
  );

  it('completes when the keychain is unreadable', async () => {
    const adapters = createTestAdapters();
    await createSignedInStore(adapters);
    adapters.tokenStorage.getToken = () => Promise.reject(new Error('locked'));
    const store = createAppStore(adapters);

    await store.set(restoreSessionAtom);

    expect(store.get(isSessionRestoredAtom)).toBe(true);
  });
});

describe('expireSessionAtom', () => {
  it('signs out when the current token is rejected', async () => {
    const store = await createSignedInStore();

    await store.set(expireSessionAtom, 'current-token');

    expect(store.get(memberIdAtom)).toBeNull();
  });

  it('ignores the rejection of a previous token', async () => {
    const store = await createSignedInStore();

    await store.set(expireSessionAtom, 'previous-token');

    expect(store.get(memberIdAtom)).toBe(user.id);
  });
});
