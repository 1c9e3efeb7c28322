import {act, screen} from '@testing-library/react-native';

import {pressButton} from '@/testing/actions';
import {createTestAdapters} from '@/testing/adapters';
import {buildReview, buildUser} from '@/testing/factories';
import {mockServer} from '@/testing/render';
import {
  FIRST_BACKOFF_MS,
  HOUR_MS,
  advanceTime,
  buildDraft,
  buildPickedPhoto,
  expectPostedOnce,
  renderQueue,
  setOnline,
  signIn,
  submitReview,
} from '@/testing/reviewQueue';
import {startReviewServer} from '@/testing/reviewServer';

import {saveDraftAtom} from './drafts';
import {discardReviewAtom, queuedReviewsAtom} from './queue';
import {allDraftsAtom, allEntriesAtom} from './storage';

beforeEach(() => {
  jest.useFakeTimers();
});

async function discardReview(store) {
  await act(() => store.set(discardReviewAtom, buildDraft()));
  await advanceTime();
}

describe('a new review whose response was lost', () => {
  async function submitWithLostResponse(draft = buildDraft()) {
    const server = startReviewServer();
    server.failNext('create', 'lostResponse');
    const context = await renderQueue();
    await submitReview(context.store, draft);
    expect(server.reviews).toHaveLength(1);
    return {server, ...context};
  }

  async function discardOffline(draft = buildDraft()) {
    const context = await submitWithLostResponse(draft);
    await setOnline(false);
    await discardReview(context.store);
    return context;
  }

  it('is deleted from the server', async () => {
    const {server, store} = await submitWithLostResponse();

    await discardReview(store);

    expect(server.reviews).toEqual([]);
    expect(store.get(allEntriesAtom)).toEqual([]);
  });

  it('is deleted from the notice of a later refusal', async () => {
    const {server} = await submitWithLostResponse();
    server.failNext('update', [409, {code: 'review_reported'}]);
    await advanceTime(FIRST_BACKOFF_MS);

    await pressButton('Discard');
    await pressButton('Yes, discard');
    await advanceTime();

    expect(server.reviews).toEqual([]);
  });

  it('leaves the visible queue before the deletion is sent', async () => {
    const {store} = await discardOffline();

    expect(store.get(queuedReviewsAtom)).toEqual([]);
  });

  it('leaves no text or photo on the phone', async () => {
    const photo = buildPickedPhoto('entrance');

    const {adapters} = await discardOffline(
      buildDraft({text: 'My words', photos: [photo]}),
    );

    expect(adapters.keyValueStorage.getItem('reviewQueue')).not.toContain(
      'My words',
    );
    expect(adapters.photoPicker.deletePhoto).toHaveBeenCalledWith(photo.file);
  });

  it('is deleted after a restart', async () => {
    const {server, adapters} = await discardOffline();
    await screen.unmount();
    await setOnline(true);

    await renderQueue({adapters});
    await advanceTime();

    expect(server.reviews).toEqual([]);
  });

  it('is deleted after the backoff that follows a 5xx', async () => {
    const {server, store} = await submitWithLostResponse();
    server.failNext('delete', [503]);
    await discardReview(store);
    expect(server.reviews).toHaveLength(1);

    await advanceTime(FIRST_BACKOFF_MS);

    expect(server.reviews).toEqual([]);
  });

  it.each([
    [404, 'not_found'],
    [409, 'review_removed'],
  ])('needs no further deletion after %i %s', async (status, code) => {
    const {server, store} = await submitWithLostResponse();
    server.failNext('delete', [status, {code}]);

    await discardReview(store);
    await advanceTime(HOUR_MS);

    expect(mockServer.history.delete).toHaveLength(1);
    expect(store.get(allEntriesAtom)).toEqual([]);
  });

  it('is deleted only under its own account', async () => {
    const {store} = await discardOffline();
    await signIn(store, buildUser({id: 'other-member'}));
    await setOnline(true);
    await advanceTime(HOUR_MS);

    await signIn(store, buildUser());
    await advanceTime();

    expect(
      mockServer.history.delete.map(({headers}) => headers.Authorization),
    ).toEqual([`Bearer token-${buildUser().id}`]);
  });

  it('stays when the member has since edited it on another phone', async () => {
    const {server, store} = await discardOffline();
    await advanceTime(HOUR_MS);
    server.reviews[0].updatedAt = new Date().toISOString();

    await setOnline(true);
    await advanceTime();

    expectPostedOnce(server, store);
  });

  it('is replaced by a review written before the deletion is sent', async () => {
    const {server, store} = await discardOffline();
    await submitReview(store, buildDraft({score: 2}, {reviewId: 'new-id'}));

    await setOnline(true);
    await advanceTime(HOUR_MS);

    expectPostedOnce(server, store, {score: 2});
  });
});

it('deletes a review that was discarded while its request was in flight', async () => {
  const server = startReviewServer();
  const releaseRequest = server.holdNext('create');
  const {store} = await renderQueue();
  await submitReview(store);
  await discardReview(store);

  releaseRequest();
  await advanceTime();

  expect(server.reviews).toEqual([]);
});

describe('a review that existed before the entry', () => {
  const photo = {id: 'old', label: 'entrance', url: '', thumbnailUrl: ''};
  const edit = buildDraft({}, {isPosted: true});

  it('stays when it came from another device', async () => {
    const server = startReviewServer([buildReview({id: 'existing'})]);
    server.failNext('create', 'lostResponse');
    const {store} = await renderQueue();
    await submitReview(store);

    await discardReview(store);

    expectPostedOnce(server, store, {id: 'existing'});
  });

  it('stays when its edit is discarded', async () => {
    const server = startReviewServer([buildReview({id: edit.reviewId})]);
    server.failNext('update', 'lostResponse');
    const {store} = await renderQueue();
    await submitReview(store, edit);

    await discardReview(store);

    expectPostedOnce(server, store);
  });

  it('stays when the edit’s photo deletion got a 404', async () => {
    const server = startReviewServer([
      buildReview({id: edit.reviewId, photos: [photo]}),
    ]);
    server.failNext('deletePhoto', [404, {code: 'not_found'}]);
    const {store} = await renderQueue();
    await submitReview(store, edit);

    await discardReview(store);

    expectPostedOnce(server, store);
  });

  it('stays when the edit was submitted while the review was in flight', async () => {
    const server = startReviewServer();
    const releaseRequest = server.holdNext('create');
    const {store} = await renderQueue();
    await submitReview(store);
    await submitReview(store, buildDraft({score: 2}));
    server.failNext('update', [503]);
    releaseRequest();
    await advanceTime();

    await discardReview(store);

    expectPostedOnce(server, store, {score: 5});
  });

  it('stays when the edit was drafted before the review was posted', async () => {
    const server = startReviewServer();
    const {store} = await renderQueue();
    await setOnline(false);
    await submitReview(store);
    await act(() => store.set(saveDraftAtom, buildDraft({score: 2})));
    await setOnline(true);
    await advanceTime();
    server.failNext('update', [503]);
    await submitReview(store, store.get(allDraftsAtom)[0]);

    await discardReview(store);

    expectPostedOnce(server, store, {score: 5});
  });
});

it('posts an entry that version 1 of the format stored', async () => {
  const server = startReviewServer();
  const adapters = createTestAdapters();
  const entry = {
    ...buildDraft(),
    revisionId: 'revision',
    isContentSaved: false,
    state: {type: 'pending'},
  };
  adapters.keyValueStorage.setItem(
    'reviewQueue',
    JSON.stringify({version: 1, value: [entry]}),
  );

  const {store} = await renderQueue({adapters, member: buildUser()});
  await advanceTime();

  expectPostedOnce(server, store);
});
