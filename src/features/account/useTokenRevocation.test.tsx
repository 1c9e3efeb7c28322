import {screen} from '@testing-library/react-native';

import {tokenAtom} from '@/atoms/session';
import {Button} from '@/components/Button';
import {useReviewQueueSync} from '@/features/reviewQueue/useReviewQueueSync';
import {pressButton} from '@/testing/actions';
import {createTestAdapters} from '@/testing/adapters';
import {buildReview, buildUser} from '@/testing/factories';
import {mockServer, renderWithProviders} from '@/testing/render';
import {
  HOUR_MS,
  advanceTime,
  buildDraft,
  setOnline,
  signIn,
  submitReview,
} from '@/testing/reviewQueue';
import {startReviewServer} from '@/testing/reviewServer';

import {useSignOut} from './useSignOut';
import {useTokenRevocation} from './useTokenRevocation';

const RETRY_INTERVAL_MS = 60_000;
const FIRST = buildUser({id: 'first'});
const SECOND = buildUser({id: 'second'});

function Session() {
  useTokenRevocation();
  useReviewQueueSync();
  return <Button title="Sign out" onPress={useSignOut()} />;
}

async function renderSession(options) {
  const context = await renderWithProviders(<Session />, options);
  await advanceTime();
  return context;
}

async function reconnect() {
  await setOnline(true);
  await advanceTime();
}

function listDeletionHeaders(url) {
  return mockServer.history.delete
    .filter(request => request.url === url)
    .map(({headers}) => headers.Authorization);
}

function listRevocations() {
  return listDeletionHeaders('/auth/token');
}

beforeEach(() => {
  jest.useFakeTimers();
  mockServer.onDelete('/auth/token').reply(204);
});

describe('after an offline sign-out and another sign-in', () => {
  async function switchAccountOffline() {
    const context = await renderSession({member: FIRST});
    await setOnline(false);
    await pressButton('Sign out');
    await signIn(context.store, SECOND);
    return context;
  }

  it('revokes only the old token', async () => {
    await switchAccountOffline();

    await reconnect();

    expect(listRevocations()).toEqual(['Bearer token-first']);
  });

  it('revokes the old token after a restart', async () => {
    const {adapters} = await switchAccountOffline();
    await screen.unmount();
    await setOnline(true);

    await renderSession({adapters});

    expect(listRevocations()).toEqual(['Bearer token-first']);
  });

  it('revokes both tokens after a second sign-out', async () => {
    await switchAccountOffline();
    await pressButton('Sign out');

    await reconnect();

    expect(listRevocations()).toEqual([
      'Bearer token-first',
      'Bearer token-second',
    ]);
  });

  it('keeps the new session when the old token gets a 401', async () => {
    mockServer.onDelete('/auth/token').reply(401);
    const {adapters} = await switchAccountOffline();
    await reconnect();
    await screen.unmount();

    const {store} = await renderSession({adapters});

    expect(store.get(tokenAtom)).toBe('token-second');
  });
});

it.each([204, 401])('forgets the token after a %i', async status => {
  mockServer.onDelete('/auth/token').reply(status);
  const {adapters} = await renderSession({member: FIRST});
  await pressButton('Sign out');
  await advanceTime();
  await screen.unmount();

  await renderSession({adapters});

  expect(listRevocations()).toHaveLength(1);
});

it('retries after a 5xx while the app stays open', async () => {
  mockServer.onDelete('/auth/token').reply(503);
  await renderSession({member: FIRST});
  await pressButton('Sign out');

  await advanceTime(RETRY_INTERVAL_MS);

  expect(listRevocations()).toHaveLength(2);
});

it('revokes a token that the keychain holds without a stored member', async () => {
  const adapters = createTestAdapters();
  await adapters.tokenStorage.setToken('token-first');

  await renderSession({adapters});

  expect(listRevocations()).toEqual(['Bearer token-first']);
});

describe('with a queued review', () => {
  const draft = buildDraft({}, {memberId: FIRST.id});

  async function signOutAfterLostResponse() {
    const server = startReviewServer();
    server.failNext('create', 'lostResponse');
    const context = await renderSession({member: FIRST});
    await submitReview(context.store, draft);
    await setOnline(false);
    await pressButton('Sign out');
    return {server, ...context};
  }

  it('deletes the server’s copy before it revokes the token', async () => {
    await signOutAfterLostResponse();

    await reconnect();

    expect(mockServer.history.delete.map(({url}) => url)).toEqual([
      '/reviews/queued-review',
      '/auth/token',
    ]);
  });

  it('deletes it with the old token while another member is signed in', async () => {
    const {store} = await signOutAfterLostResponse();
    await signIn(store, SECOND);

    await reconnect();

    expect(listDeletionHeaders('/reviews/queued-review')).toEqual([
      'Bearer token-first',
    ]);
  });

  it('keeps the token while the deletion fails', async () => {
    const {server} = await signOutAfterLostResponse();
    server.failNext('delete', [503]);

    await reconnect();

    expect(listRevocations()).toEqual([]);
  });

  it('deletes it at the next sign-in when the old token has expired', async () => {
    const {server, store} = await signOutAfterLostResponse();
    server.failNext('delete', [401]);
    await reconnect();
    await advanceTime(HOUR_MS);
    expect(server.reviews).toHaveLength(1);

    await signIn(store, FIRST);
    await advanceTime();

    expect(server.reviews).toEqual([]);
  });

  it('deletes a review whose request was in flight', async () => {
    const server = startReviewServer();
    const releaseRequest = server.holdNext('create');
    const {store} = await renderSession({member: FIRST});
    await submitReview(store, draft);
    await pressButton('Sign out');
    await advanceTime();

    releaseRequest();
    await advanceTime();

    expect(mockServer.history.post).toHaveLength(1);
    expect(server.reviews).toEqual([]);
  });

  it('keeps the review of a queued edit', async () => {
    const server = startReviewServer([
      buildReview({id: draft.reviewId, userId: FIRST.id}),
    ]);
    const {store} = await renderSession({member: FIRST});
    await setOnline(false);
    await submitReview(store, {...draft, isPosted: true});
    await pressButton('Sign out');

    await reconnect();

    expect(server.reviews).toHaveLength(1);
  });
});
