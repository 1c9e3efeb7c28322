import {screen} from '@testing-library/react-native';

import {
  savedPlacesAtom,
  toggleSavedPlaceAtom,
} from '@/features/storedPlaces/savedPlaces';
import {
  INITIAL_NEEDS,
  needsProfileAtom,
} from '@/features/suitability/needsProfile';
import {pressButton} from '@/testing/actions';
import {PLACE_ID, buildPlace, buildUser} from '@/testing/factories';
import {mockServer, renderScreen} from '@/testing/render';

const PLACE_PATH = `/places/${PLACE_ID}`;
const SAVED_PLACE = buildPlace({answers: {stepFree: 'yes'}});

function renderSavedPlaces() {
  return renderScreen('SavedPlaces', {
    member: buildUser(),
    initializeStore: store => {
      store.set(needsProfileAtom, INITIAL_NEEDS);
      store.set(toggleSavedPlaceAtom, SAVED_PLACE);
    },
  });
}

it('stops reading as fitting when newer reviews report steps', async () => {
  mockServer
    .onGet(PLACE_PATH)
    .reply(200, buildPlace({answers: {stepFree: 'no'}}));

  await renderSavedPlaces();

  expect(await screen.findByText(/not step-free/)).toBeOnTheScreen();
  expect(screen.queryByText(/Fits your needs/)).toBeNull();
});

it('refreshes a row without the member’s token', async () => {
  await renderSavedPlaces();

  const request = mockServer.history.get.find(({url}) => url === PLACE_PATH);
  expect(request.headers.Authorization).toBeUndefined();
});

it('says that a row may be outdated when its refresh fails', async () => {
  mockServer.onGet(PLACE_PATH).reply(503);

  await renderSavedPlaces();

  expect(await screen.findByText(/may be outdated/)).toBeOnTheScreen();
});

it('saves a removed place again from its row', async () => {
  mockServer.onGet(PLACE_PATH).reply(200, SAVED_PLACE);
  const {store} = await renderSavedPlaces();

  await pressButton('Remove Caffè del Portico from saved places');
  await pressButton('Save Caffè del Portico');

  expect(store.get(savedPlacesAtom).map(({id}) => id)).toEqual([PLACE_ID]);
});
