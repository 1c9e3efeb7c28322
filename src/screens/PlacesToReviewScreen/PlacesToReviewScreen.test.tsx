import {screen} from '@testing-library/react-native';

import {addDestinationAtom} from '@/features/storedPlaces/recentDestinations';
import {toggleSavedPlaceAtom} from '@/features/storedPlaces/savedPlaces';
import {pressButton} from '@/testing/actions';
import {buildPlace, buildReview, buildUser} from '@/testing/factories';
import {mockServer, renderScreen} from '@/testing/render';

const SAVED_PLACE = buildPlace({id: 'saved', name: 'Museo Civico'});
const DESTINATION = buildPlace({id: 'destination', name: 'Bar Sport'});

function buildPage(place, nextCursor) {
  const review = {...buildReview({placeId: place.id}), place};
  return {reviews: [review], nextCursor, totalCount: 2};
}

function renderList() {
  return renderScreen('PlacesToReview', {
    member: buildUser(),
    initializeStore: store => {
      store.set(toggleSavedPlaceAtom, SAVED_PLACE);
      store.set(addDestinationAtom, DESTINATION);
    },
  });
}

function findReviewButton(place) {
  return screen.findByRole('button', {name: `Write review of ${place.name}`});
}

// With real timers, FlashList's first layout can run outside `act`.
beforeEach(() => {
  jest.useFakeTimers();
});

it('leaves out a place whose review is on a later page', async () => {
  mockServer
    .onGet('/me/reviews')
    .reply(({params}) => [
      200,
      params.cursor
        ? buildPage(SAVED_PLACE, null)
        : buildPage(buildPlace(), 'next'),
    ]);

  await renderList();

  expect(await findReviewButton(DESTINATION)).toBeOnTheScreen();
  expect(screen.queryByText(SAVED_PLACE.name)).toBeNull();
});

it('names none of the listed places in a request', async () => {
  mockServer.onGet('/me/reviews').reply(200, buildPage(buildPlace(), null));

  await renderList();
  await findReviewButton(SAVED_PLACE);

  const requests = mockServer.history.map(({url, params, data}) => [
    url,
    params,
    data,
  ]);
  expect(JSON.stringify(requests)).not.toMatch(/saved|destination/);
});

it('lists the places after Retry', async () => {
  mockServer.onGet('/me/reviews').replyOnce(503);
  mockServer.onGet('/me/reviews').reply(200, buildPage(buildPlace(), null));
  await renderList();

  await pressButton('Retry');

  expect(await findReviewButton(SAVED_PLACE)).toBeOnTheScreen();
});
