import {screen} from '@testing-library/react-native';

import {MAX_MARKER_COUNT} from '@/features/map/clusters';
import {cacheCardAtom} from '@/features/storedPlaces/cardCache';
import {
  INITIAL_NEEDS,
  needsProfileAtom,
} from '@/features/suitability/needsProfile';
import {pressButton} from '@/testing/actions';
import {buildPlaces, renderLoadedMap, servePlaces} from '@/testing/map';
import {
  PIN_SCENARIOS,
  UNCHANGED_PIN_COUNT,
  loadFullMap,
  spyOnUnchangedPins,
} from '@/testing/pinScenarios';
import {mockServer, renderScreen} from '@/testing/render';

beforeEach(() => {
  jest.useFakeTimers();
});

it.each([
  ['the badge', {hasBadge: true}, null, 'Place 1, Café, Varco badge'],
  [
    'a barrier without a profile',
    {answers: {stepFree: 'no'}},
    null,
    'Place 1, Café, Not step-free',
  ],
  [
    'no fit without a profile',
    {answers: {stepFree: 'yes'}},
    null,
    'Place 1, Café',
  ],
  [
    'a fit',
    {answers: {stepFree: 'yes'}},
    INITIAL_NEEDS,
    'Place 1, Café, Fits your needs',
  ],
  ['no fit on missing evidence', {}, INITIAL_NEEDS, 'Place 1, Café'],
])('marks %s', async (_, options, needs, expectedLabel) => {
  servePlaces(buildPlaces([options]));

  await renderLoadedMap({
    initializeStore: store => store.set(needsProfileAtom, needs),
  });

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('opens the card of a pressed pin', async () => {
  servePlaces(buildPlaces([{}]));
  await renderLoadedMap();

  await pressButton(/^Place 1/);

  expect(
    await screen.findByRole('heading', {name: 'Place 1'}),
  ).toBeOnTheScreen();
});

it('prefers a pin’s answers to an older stored card that cannot be refreshed', async () => {
  const [place] = buildPlaces([{answers: {stepFree: 'no'}}]);
  const [oldCard] = buildPlaces([{answers: {stepFree: 'yes'}}]);
  servePlaces([place]);
  mockServer.onGet(`/places/${place.id}`).networkError();
  await renderLoadedMap({
    initializeStore: store => {
      store.set(needsProfileAtom, INITIAL_NEEDS);
      store.set(cacheCardAtom, oldCard);
    },
  });

  await pressButton(/^Place 1/);
  await screen.findByText(/may be outdated/);

  expect(screen.getByText('Doesn’t fit your needs')).toBeOnTheScreen();
});

it('mounts at most 100 markers when the selected place is not among the pins', async () => {
  const [selectedPlace, ...places] = buildPlaces(
    Array(MAX_MARKER_COUNT + 1).fill({}),
  );
  servePlaces(places);
  mockServer.onGet(`/places/${selectedPlace.id}`).reply(200, selectedPlace);

  await renderLoadedMap({
    params: {target: {type: 'place', placeId: selectedPlace.id}},
  });

  expect(screen.getByTestId('map').children).toHaveLength(MAX_MARKER_COUNT);
});

it.each(Object.entries(PIN_SCENARIOS))(
  'renders each unchanged pin only once across %s',
  async (_, runScenario) => {
    const getRenderCount = spyOnUnchangedPins();
    await renderScreen('Map');
    await loadFullMap();

    await runScenario();

    expect(getRenderCount()).toBe(UNCHANGED_PIN_COUNT);
  },
);
