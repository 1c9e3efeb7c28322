import {focusManager, onlineManager} from '@tanstack/react-query';
import {act, screen} from '@testing-library/react-native';

import {pressButton} from '@/testing/actions';
import {buildPlace, buildReview, buildUser} from '@/testing/factories';
import {mockServer} from '@/testing/render';
import {
  advanceTime,
  buildDraft,
  renderQueue,
  signIn,
  submitReview,
} from '@/testing/reviewQueue';
import {startReviewServer} from '@/testing/reviewServer';

import {clearReviewQueueAtom, queuedReviewsAtom} from './queue';
import {allEntriesAtom} from './storage';

const FIRST_BACKOFF_MS = 2_000;
const HOUR_MS = 3_600_000;
const OTHER_MEMBER = buildUser({id: 'other-member'});

beforeEach(() => {
  jest.useFakeTimers();
});

function setOnline(isOnline) {
  return act(() => onlineManager.setOnline(isOnline));
}

function expectPostedOnce(server, store, content = {}) {
  expect(server.reviews).toMatchObject([
    {id: 'queued-review', userId: buildUser().id, ...content},
  ]);
  expect(store.get(allEntriesAtom)).toEqual([]);
}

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

    await act(() => store.set(clearReviewQueueAtom, OTHER_MEMBER.id));

    expect(store.get(allEntriesAtom)).toHaveLength(1);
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

describe('edits', () => {
  it('sends the latest content as an edit after a lost response', async () => {
    const server = startReviewServer();
    server.failNext('create', 'lostResponse');
    const {store} = await renderQueue();
    await submitReview(store);

    await submitReview(store, buildDraft({score: 2}, {reviewId: 'new-id'}));

    expectPostedOnce(server, store, {score: 2});
  });

  it('keeps an entry that was edited while its request was in flight', async () => {
    const server = startReviewServer();
    const releaseRequest = server.holdNext('create');
    const {store} = await renderQueue();
    await submitReview(store);
    await submitReview(store, buildDraft({score: 2}));

    releaseRequest();
    await advanceTime();

    expectPostedOnce(server, store, {score: 2});
  });

  it('posts as new, on request, the edit of a review that was deleted elsewhere', async () => {
    const server = startReviewServer();
    const {store} = await renderQueue();
    const edit = buildDraft({}, {isPosted: true});
    await submitReview(store, edit);
    expect(server.reviews).toEqual([]);

    await submitReview(store, edit);

    expectPostedOnce(server, store);
  });
});

describe('with a review from another device', () => {
  const existingReview = {id: 'existing', score: 1, text: 'Earlier words'};

  async function openConflict() {
    const server = startReviewServer([buildReview(existingReview)]);
    const {store} = await renderQueue();
    await submitReview(store);
    await advanceTime(HOUR_MS);
    await pressButton('Choose which to keep');
    await screen.findByText(existingReview.text);
    return {server, store};
  }

  it('shows that review and overwrites nothing', async () => {
    const {server} = await openConflict();

    expect(server.reviews).toMatchObject([existingReview]);
  });

  it('overwrites it on Replace', async () => {
    const {server, store} = await openConflict();

    await pressButton('Replace with the new review');
    await advanceTime();

    expectPostedOnce(server, store, {id: 'existing', score: 5});
  });

  it('keeps it on Discard', async () => {
    const {server, store} = await openConflict();

    await pressButton('Discard the new review');

    expectPostedOnce(server, store, existingReview);
  });
});

describe('after another 4xx', () => {
  async function submitRefusedReview() {
    startReviewServer().failNext('create', [409, {code: 'review_removed'}]);
    const {store} = await renderQueue();
    await submitReview(store, buildDraft({text: 'My words'}));
    await advanceTime(HOUR_MS);
    return store;
  }

  it('keeps the content without retrying', async () => {
    const store = await submitRefusedReview();

    expect(store.get(allEntriesAtom)[0].values.text).toBe('My words');
    expect(mockServer.history.post).toHaveLength(1);
  });

  it('gives the reason and offers Edit', async () => {
    await submitRefusedReview();

    expect(screen.getByText(/A moderator removed/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Edit'})).toBeOnTheScreen();
  });

  it('removes the entry after a confirmed Discard', async () => {
    const store = await submitRefusedReview();

    await pressButton('Discard');
    await pressButton('Yes, discard');

    expect(store.get(allEntriesAtom)).toEqual([]);
  });
});
