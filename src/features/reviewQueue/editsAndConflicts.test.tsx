import {screen} from '@testing-library/react-native';

import {pressButton} from '@/testing/actions';
import {buildReview} from '@/testing/factories';
import {
  HOUR_MS,
  advanceTime,
  buildDraft,
  expectPostedOnce,
  renderQueue,
  submitReview,
} from '@/testing/reviewQueue';
import {startReviewServer} from '@/testing/reviewServer';

beforeEach(() => {
  jest.useFakeTimers();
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
