import {screen} from '@testing-library/react-native';

import {NO_FILTERS} from '@/features/map/filters';
import {lastPinsAtom} from '@/features/map/lastPins';
import {buildPointBounds} from '@/features/map/projection';
import {cacheCardAtom} from '@/features/storedPlaces/cardCache';
import {
  INITIAL_NEEDS,
  needsProfileAtom,
} from '@/features/suitability/needsProfile';
import {pressButton} from '@/testing/actions';
import {
  buildPins,
  buildPlaces,
  renderLoadedMap,
  servePlaces,
} from '@/testing/map';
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

describe('mounts at most 100 markers', () => {
  function expectFullMap() {
    expect(screen.getByTestId('map').children).toHaveLength(100);
  }

  /** No two of them overlap at street zoom. */
  function buildClusters(clusterCount) {
    return Array.from({length: clusterCount}, (_, index) => {
      const coordinate = {lat: 44, lng: index / 10};
      return {
        ...coordinate,
        placeCount: 2,
        bounds: buildPointBounds(coordinate),
      };
    });
  }

  function storePins(store, places) {
    store.set(lastPinsAtom, {...buildPins(places), filters: NO_FILTERS});
  }

  it.each([
    [101, 0],
    [0, 150],
    [80, 80],
  ])(
    'for a response of %i places and %i clusters',
    async (placeCount, clusterCount) => {
      servePlaces(
        buildPlaces(Array(placeCount).fill({})),
        buildClusters(clusterCount),
      );

      await renderLoadedMap();

      expectFullMap();
    },
  );

  it.each([100, 150])(
    'when the selected place is not among %i pins',
    async pinCount => {
      const [selectedPlace, ...places] = buildPlaces(
        Array(pinCount + 1).fill({}),
      );
      servePlaces(places);
      mockServer.onGet(`/places/${selectedPlace.id}`).reply(200, selectedPlace);

      await renderLoadedMap({
        params: {target: {type: 'place', placeId: selectedPlace.id}},
      });

      expectFullMap();
    },
  );

  it('for 150 stored pins', async () => {
    const places = buildPlaces(Array(150).fill({}));

    await renderScreen('Map', {
      initializeStore: store => storePins(store, places),
    });

    expectFullMap();
  });

  it('when a full response follows 100 other stored pins', async () => {
    const places = buildPlaces(Array(200).fill({}));
    servePlaces(places.slice(100));

    await renderLoadedMap({
      initializeStore: store => storePins(store, places.slice(0, 100)),
    });

    expectFullMap();
    expect(screen.getByLabelText('Place 200, Café')).toBeOnTheScreen();
  });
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
