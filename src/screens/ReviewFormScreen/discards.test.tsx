import {screen} from '@testing-library/react-native';

import {enqueueReviewAtom} from '@/features/reviewQueue/queue';
import {pressButton} from '@/testing/actions';
import {buildReview} from '@/testing/factories';
import {
  expectFormClosed,
  openForm,
  postWithScore,
  renderForm,
  typeText,
} from '@/testing/reviewForm';
import {advanceTime, buildDraft} from '@/testing/reviewQueue';
import {startReviewServer} from '@/testing/reviewServer';

const RATE_LIMITED = [429, {}, {'retry-after': '3600'}];

beforeEach(() => {
  jest.useFakeTimers();
});

/** The server has the review, and refuses the entry's next attempt. */
async function openQueuedForm(draft) {
  const server = startReviewServer([buildReview({id: draft.reviewId})]);
  server.failNext(draft.isPosted ? 'update' : 'create', RATE_LIMITED);
  await renderForm({
    initializeStore: store => store.set(enqueueReviewAtom, draft),
  });
  await advanceTime();
  return server;
}

async function confirmDiscard() {
  await pressButton('Yes, discard');
  await expectFormClosed();
  await advanceTime();
}

it('deletes a discarded new review that had reached the server', async () => {
  const server = await openQueuedForm(buildDraft());
  await pressButton('Discard review');

  await confirmDiscard();

  expect(server.reviews).toEqual([]);
});

it.each([
  ['Discard review', false, /it will be deleted there too/],
  ['Discard unsent changes', true, /Your posted review stays online/],
])('states the consequence of %s', async (name, isPosted, expectedMessage) => {
  await openQueuedForm(buildDraft({}, {isPosted}));

  await pressButton(name);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('keeps a review when a second submission from the same form is discarded', async () => {
  const {server} = await openForm();
  const releaseRequest = server.holdNext('create');
  await postWithScore();
  await typeText('One more thing');
  releaseRequest();
  await screen.findByText('Review posted. Thank you!');
  server.failNext('update', [400]);
  await pressButton(/^(Post review|Save changes)$/);
  await pressButton('Discard unsent changes');

  await confirmDiscard();

  expect(server.reviews).toMatchObject([{score: 4}]);
});
