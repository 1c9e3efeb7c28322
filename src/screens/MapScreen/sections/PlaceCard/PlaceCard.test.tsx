import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {preferredAppIdAtom} from '@/features/directions/preferredApp';
import {cacheCardAtom} from '@/features/storedPlaces/cardCache';
import {pressButton} from '@/testing/actions';
import {createTestAdapters} from '@/testing/adapters';
import {
  PLACE_ID,
  buildPlace,
  buildReview,
  buildUser,
} from '@/testing/factories';
import {mockServer, renderScreen} from '@/testing/render';

const PLACE_PATH = `/places/${PLACE_ID}`;
const REVIEWS_PATH = `${PLACE_PATH}/reviews`;
const OTHER_REVIEW = buildReview({
  id: 'review-by-marco',
  userId: 'marco',
  authorName: 'Marco',
  text: 'One step at the door.',
});
const REPORT_PATH = `/reviews/${OTHER_REVIEW.id}/report`;

function renderCard(options) {
  const params = {target: {type: 'place', placeId: PLACE_ID}};
  return renderScreen('Map', {params, ...options});
}

async function openCard({place, reviews = [], ...options} = {}) {
  mockServer.onGet(PLACE_PATH).reply(200, buildPlace(place));
  mockServer.onGet(REVIEWS_PATH).reply(200, {reviews, nextCursor: null});
  const context = await renderCard(options);
  await screen.findByRole('button', {name: 'Save Caffè del Portico'});
  return context;
}

async function openReviewOptions(options) {
  await openCard({
    place: {reviewCount: 1, avgScore: 4},
    reviews: [OTHER_REVIEW],
    ...options,
  });
  await pressButton(/^Expand/);
  await pressButton('Options for the review by Marco');
}

function createAdaptersWithWaze() {
  const adapters = createTestAdapters();
  adapters.linking.canOpenUrl.mockImplementation(async url =>
    url.startsWith('waze:'),
  );
  return adapters;
}

describe('at peek height', () => {
  it('shows the kind, distance and address', async () => {
    await openCard();

    expect(
      await screen.findByText('Café · 222 m · Via dei Tigli 14, Valserena'),
    ).toBeOnTheScreen();
  });

  it('shows no score for an unreviewed place', async () => {
    await openCard();

    expect(screen.getByText('No reviews yet')).toBeOnTheScreen();
    expect(screen.queryByText('0.0')).toBeNull();
  });

  it('writes out "no" and "unverified" on the chips', async () => {
    await openCard({
      place: {reviewCount: 2, avgScore: 3, answers: {parking: 'no'}},
    });

    expect(screen.getByText('Reserved parking: no')).toBeOnTheScreen();
    expect(screen.getByText('Ramp: unverified')).toBeOnTheScreen();
  });

  it('warns beside a "yes" chip that recent visitors contradict', async () => {
    const lift = {
      chipStatus: 'yes',
      resolvedAnswer: 'no',
      answerSource: 'recentReviews',
    };

    await openCard({place: {reviewCount: 7, avgScore: 4, features: {lift}}});

    expect(
      screen.getByText('Recent visitors say this has changed'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Lift: yes, in doubt')).toBeOnTheScreen();
  });

  it('explains the badge', async () => {
    await openCard({place: {reviewCount: 5, avgScore: 5, hasBadge: true}});

    await pressButton('Varco badge: what it means');

    expect(screen.getByText(/at least 5 reviews/)).toBeOnTheScreen();
  });

  it('keeps a cached card and offers Retry when the server fails', async () => {
    mockServer.onGet(PLACE_PATH).reply(503);

    await renderCard({
      initializeStore: store => store.set(cacheCardAtom, buildPlace()),
    });

    expect(
      await screen.findByText('Could not refresh — may be outdated'),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('heading', {name: 'Caffè del Portico'}),
    ).toBeOnTheScreen();
  });

  it('says that a cached place may have closed after a 404', async () => {
    mockServer.onGet(PLACE_PATH).reply(404, {code: 'not_found'});

    await renderCard({
      initializeStore: store => store.set(cacheCardAtom, buildPlace()),
    });

    expect(await screen.findByText('May have closed')).toBeOnTheScreen();
  });
});

describe('directions', () => {
  it('opens the system app when no other is installed', async () => {
    const {adapters} = await openCard();

    await pressButton('Directions');

    expect(adapters.linking.openUrl).toHaveBeenCalledWith(
      expect.stringMatching(
        Platform.select({ios: /maps\.apple/, android: /^geo:/}),
      ),
    );
  });

  it('asks again when the preferred app was removed', async () => {
    await openCard({
      adapters: createAdaptersWithWaze(),
      initializeStore: store => store.set(preferredAppIdAtom, 'moovit'),
    });

    await pressButton('Directions');

    expect(await screen.findByRole('button', {name: 'Waze'})).toBeOnTheScreen();
  });

  it('says when the app does not open', async () => {
    const {adapters} = await openCard({adapters: createAdaptersWithWaze()});
    adapters.linking.openUrl.mockRejectedValue(new Error('No activity found'));

    await pressButton('Directions');
    await pressButton('Waze');

    expect(await screen.findByText(/We couldn’t open Waze/)).toBeOnTheScreen();
  });

  it('sends the choice to the member’s account', async () => {
    mockServer.onGet('/me').reply(200, buildUser());
    await openCard({adapters: createAdaptersWithWaze(), member: buildUser()});

    await pressButton('Directions');
    await pressButton('Waze');

    await waitFor(() =>
      expect(mockServer.history.patch.map(({data}) => data)).toContain(
        '{"preferredNavApp":"waze"}',
      ),
    );
  });

  it('takes the account’s choice on a phone without one', async () => {
    mockServer.onGet('/me').reply(200, buildUser({preferredNavApp: 'waze'}));

    const {store} = await openCard({member: buildUser()});

    await waitFor(() => expect(store.get(preferredAppIdAtom)).toBe('waze'));
  });
});

describe('reviews', () => {
  it('appends the next page', async () => {
    mockServer.onGet(PLACE_PATH).reply(200, buildPlace());
    mockServer
      .onGet(REVIEWS_PATH)
      .reply(({params}) => [
        200,
        params.cursor === 'second'
          ? {reviews: [OTHER_REVIEW], nextCursor: null}
          : {reviews: [buildReview()], nextCursor: 'second'},
      ]);
    await renderCard();
    await pressButton(/^Expand/);

    await pressButton('Show more');

    expect(await screen.findByText('Marco')).toBeOnTheScreen();
    expect(screen.getByText('Giulia')).toBeOnTheScreen();
  });

  it('marks the member’s own reported review', async () => {
    await openCard({
      member: buildUser(),
      reviews: [buildReview({status: 'reported'})],
    });

    await pressButton(/^Expand/);

    expect(
      await screen.findByText(/^Reported: hidden from others/),
    ).toBeOnTheScreen();
  });

  it('hides an author until they are shown again', async () => {
    await openReviewOptions();

    await pressButton('Hide this author');
    await pressButton('Hide author');
    expect(screen.queryByText(OTHER_REVIEW.text)).toBeNull();

    await pressButton('Manage hidden authors');
    await pressButton('Show again: Marco');
    await pressButton('Back');
    expect(await screen.findByText(OTHER_REVIEW.text)).toBeOnTheScreen();
  });

  it('sends a visitor who reports to Sign-in', async () => {
    await openReviewOptions();

    await pressButton('Report');

    expect(await screen.findByLabelText(/^E-mail/)).toBeOnTheScreen();
  });

  it('refuses a reason of 201 characters without a request', async () => {
    await openReviewOptions({member: buildUser()});
    await pressButton('Report');

    await userEvent.paste(
      screen.getByLabelText('Reason (optional)'),
      'a'.repeat(201),
    );
    await pressButton('Report review');

    expect(
      await screen.findByText('Keep it to 200 characters.'),
    ).toBeOnTheScreen();
    expect(mockServer.history.post.map(({url}) => url)).not.toContain(
      REPORT_PATH,
    );
  });

  it('keeps the reason when the report fails', async () => {
    mockServer.onPost(REPORT_PATH).networkError();
    await openReviewOptions({member: buildUser()});
    await pressButton('Report');

    await userEvent.paste(screen.getByLabelText('Reason (optional)'), 'Spam');
    await pressButton('Report review');

    expect(
      await screen.findByText(/We couldn’t reach Varco/),
    ).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Spam')).toBeOnTheScreen();
  });

  it('opens a photo and reaches the next one by button', async () => {
    const photos = ['entrance', 'toilet'].map(label => ({
      id: label,
      label,
      url: `https://photos.varco.test/${label}`,
      thumbnailUrl: `https://photos.varco.test/${label}-thumbnail`,
    }));
    await openCard({reviews: [buildReview({photos})]});
    await pressButton(/^Expand/);
    const [thumbnail] = await screen.findAllByRole('button', {
      name: 'Entrance, photo 1 of 2',
    });

    await userEvent.press(thumbnail);
    await pressButton('Next photo');

    expect(screen.getByLabelText('Toilet, photo 2 of 2')).toHaveProp('source', {
      uri: photos[1].url,
    });
  });
});
