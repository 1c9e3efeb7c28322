import {screen} from '@testing-library/react-native';

import {enqueueReviewAtom} from '@/features/reviewQueue/queue';
import {pressButton} from '@/testing/actions';
import {buildPlace, buildReview, buildUser} from '@/testing/factories';
import {mockServer, renderScreen} from '@/testing/render';
import {buildDraft} from '@/testing/reviewQueue';
import {startReviewServer} from '@/testing/reviewServer';

const ROW_NAME = /^Caffè del Portico/;

beforeEach(() => {
  jest.useFakeTimers();
});

function serveMyReview(overrides) {
  const review = {...buildReview(), place: buildPlace(), ...overrides};
  mockServer
    .onGet('/me/reviews')
    .reply(200, {reviews: [review], nextCursor: null, totalCount: 1});
}

function renderMyReviews(queuedDraft) {
  return renderScreen('MyReviews', {
    member: buildUser(),
    initializeStore: store =>
      queuedDraft && store.set(enqueueReviewAtom, queuedDraft),
  });
}

it.each([
  ['Reported', {status: 'reported'}],
  ['Removed', {status: 'removed'}],
  ['May have closed', {place: buildPlace({isListed: false})}],
])('marks a review as %s', async (expectedStatus, overrides) => {
  serveMyReview(overrides);

  await renderMyReviews();

  expect(
    await screen.findByRole('button', {name: ROW_NAME}),
  ).toHaveAccessibleName(expectedStatus, {exact: false});
});

it.each([
  ['Queued', 503],
  ['Not posted', 403],
])(
  'shows an edit as %s after a %i, instead of the posted review',
  async (expectedStatus, status) => {
    serveMyReview();
    mockServer.onPut().reply(status);

    await renderMyReviews(buildDraft({}, {isPosted: true}));

    await screen.findByText(expectedStatus);
    expect(screen.getAllByRole('button', {name: ROW_NAME})).toHaveLength(1);
  },
);

it('lists a queued review when the posted ones cannot load', async () => {
  mockServer.onAny().networkError();

  await renderMyReviews(buildDraft());

  await screen.findByText('Could not load your reviews');
  expect(screen.getByRole('button', {name: ROW_NAME})).toBeOnTheScreen();
});

it('opens Edit from a row', async () => {
  serveMyReview();
  startReviewServer([buildReview()]);
  await renderMyReviews();

  await pressButton(ROW_NAME);

  expect(await screen.findByText('Edit your review')).toBeOnTheScreen();
});

it('opens Edit from a row whose card cannot load', async () => {
  serveMyReview({text: 'My words'});
  mockServer.onGet(/^\/places\//).networkError();
  await renderMyReviews();

  await pressButton(ROW_NAME);

  expect(await screen.findByDisplayValue('My words')).toBeOnTheScreen();
});
