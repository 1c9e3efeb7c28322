import {focusManager} from '@tanstack/react-query';
import {act, screen} from '@testing-library/react-native';

import {buildPlace, buildUser} from '@/testing/factories';
import {mockServer} from '@/testing/render';
import {
  FIRST_BACKOFF_MS,
  HOUR_MS,
  advanceTime,
  buildDraft,
  expectPostedOnce,
  renderQueue,
  setOnline,
  signIn,
  submitReview,
} from '@/testing/reviewQueue';
import {startReviewServer} from '@/testing/reviewServer';

import {
  clearReviewQueueAtom,
  discardMemberReviewsAtom,
  queuedReviewsAtom,
} from './queue';
import {allEntriesAtom} from './storage';

const OTHER_MEMBER = buildUser({id: 'other-member'});

beforeEach(() => {
  jest.useFakeTimers();
});

describe('posts a review exactly once', () => {
  it('after a restart', async () => {
    const server = startReviewServer();
    const {store, adapters} = await renderQueue();
    await setOnline(false);
    await submitReview(store);
    await screen.unmount();
    await setOnline(true);

    const restarted = await renderQueue({adapters});
    await advanceTime(HOUR_MS);

    expectPostedOnce(server, restarted.store);
    expect(mockServer.history.post).toHaveLength(1);
  });

  it('after a restart with a corrupt entry beside it', async () => {
    const server = startReviewServer();
    const {store, adapters} = await renderQueue();
    await setOnline(false);
    await submitReview(store);
    await screen.unmount();
    const value = [{memberId: 7}, ...store.get(allEntriesAtom)];
    adapters.keyValueStorage.setItem(
      'reviewQueue',
      JSON.stringify({version: 1, value}),
    );
    await setOnline(true);

    const restarted = await renderQueue({adapters});
    await advanceTime();

    expectPostedOnce(server, restarted.store);
  });

  it('after a lost response', async () => {
    const server = startReviewServer();
    server.failNext('create', 'lostResponse');
    const {store} = await renderQueue();

    await submitReview(store);
    await advanceTime(FIRST_BACKOFF_MS);

    expectPostedOnce(server, store);
  });

  it('after a lost response and a restart', async () => {
    const server = startReviewServer();
    server.failNext('create', 'lostResponse');
    const {store, adapters} = await renderQueue();
    await submitReview(store);
    await screen.unmount();

    const restarted = await renderQueue({adapters});
    await advanceTime();

    expectPostedOnce(server, restarted.store);
  });

  it('after a 5xx', async () => {
    const server = startReviewServer();
    server.failNext('create', [503]);
    const {store} = await renderQueue();

    await submitReview(store);
    await advanceTime(FIRST_BACKOFF_MS);

    expectPostedOnce(server, store);
  });

  it('after an expired token, when the same member signs in', async () => {
    const server = startReviewServer();
    server.failNext('create', [401]);
    const {store} = await renderQueue();
    await submitReview(store);
    await advanceTime(HOUR_MS);
    expect(server.reviews).toEqual([]);

    await signIn(store, buildUser());
    await advanceTime();

    expectPostedOnce(server, store);
  });
});

describe('scheduling', () => {
  it('sends entries in order on reconnect', async () => {
    startReviewServer();
    const {store} = await renderQueue();
    await setOnline(false);
    await submitReview(store, buildDraft({}, {place: buildPlace({id: 'b'})}));
    await submitReview(store, buildDraft({}, {place: buildPlace({id: 'a'})}));

    await setOnline(true);
    await advanceTime();

    expect(
      mockServer.history.post.map(({data}) => JSON.parse(data).placeId),
    ).toEqual(['b', 'a']);
  });

  it('waits for the backoff before a retry', async () => {
    startReviewServer().failNext('create', [500]);
    const {store} = await renderQueue();

    await submitReview(store);
    await advanceTime(FIRST_BACKOFF_MS - 1);

    expect(mockServer.history.post).toHaveLength(1);
  });

  it('ends the backoff when the app returns to the foreground', async () => {
    const server = startReviewServer();
    server.failNext('create', [500]);
    const {store} = await renderQueue();
    await submitReview(store);

    await act(() => focusManager.setFocused(false));
    await act(() => focusManager.setFocused(true));
    await advanceTime();

    expectPostedOnce(server, store);
  });

  it('waits for Retry-After, also across a reconnect', async () => {
    const server = startReviewServer();
    server.failNext('create', [429, {}, {'retry-after': '3600'}]);
    const {store} = await renderQueue();
    await submitReview(store);

    await setOnline(false);
    await setOnline(true);
    await advanceTime(HOUR_MS - 1);
    expect(server.reviews).toEqual([]);
    await advanceTime(1);

    expectPostedOnce(server, store);
  });
});

describe('accounts', () => {
  async function switchAccountAfterExpiry() {
    startReviewServer().failNext('create', [401]);
    const {store} = await renderQueue();
    await submitReview(store);
    await signIn(store, OTHER_MEMBER);
    return store;
  }

  it('never sends an entry under another account', async () => {
    await switchAccountAfterExpiry();

    await advanceTime(HOUR_MS);

    expect(
      mockServer.history.post.map(({headers}) => headers.Authorization),
    ).toEqual([`Bearer token-${buildUser().id}`]);
  });

  it('hides an entry from another account', async () => {
    const store = await switchAccountAfterExpiry();

    expect(store.get(queuedReviewsAtom)).toEqual([]);
  });

  it('keeps an entry when another account signs out', async () => {
    const store = await switchAccountAfterExpiry();

    await act(() => store.set(discardMemberReviewsAtom));

    expect(store.get(allEntriesAtom)).toMatchObject([{discardedAt: null}]);
  });

  it('keeps an entry when another account is deleted', async () => {
    const store = await switchAccountAfterExpiry();

    await act(() => store.set(clearReviewQueueAtom, OTHER_MEMBER.id));

    expect(store.get(allEntriesAtom)).toHaveLength(1);
  });
});
