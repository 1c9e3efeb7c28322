import {render, screen} from '@testing-library/react-native';

import {createAppStore} from '@/atoms/adapters';
import {NO_FILTERS} from '@/features/map/filters';
import {lastPinsAtom} from '@/features/map/lastPins';
import {viewportAtom} from '@/features/map/viewport';
import {enqueueReviewAtom} from '@/features/reviewQueue/queue';
import {allEntriesAtom} from '@/features/reviewQueue/storage';
import {pendingSignInAtom} from '@/features/signIn/pendingSignIn';
import {
  cacheCardAtom,
  cachedCardsAtom,
} from '@/features/storedPlaces/cardCache';
import {savedPlacesAtom} from '@/features/storedPlaces/savedPlaces';
import * as codeStepModule from '@/screens/SignInScreen/sections/CodeStep';
import {pressButton} from '@/testing/actions';
import {createTestAdapters} from '@/testing/adapters';
import {PLACE_ID, buildPlace, buildUser} from '@/testing/factories';
import {buildPins, buildViewport} from '@/testing/map';
import {renderScreen} from '@/testing/render';
import {buildDraft} from '@/testing/reviewQueue';
import {startReviewServer} from '@/testing/reviewServer';

import App from '../App';

// Discards the query cache's timers, which would keep Jest running.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

async function expectWorkingMap() {
  expect(
    await screen.findByRole('button', {name: 'Recenter'}),
  ).toBeOnTheScreen();
}

/** Returns adapters on which an earlier launch has run `writeValues`. */
function createUsedAdapters(writeValues) {
  const adapters = createTestAdapters();
  writeValues(createAppStore(adapters));
  return adapters;
}

describe('corrupt stored data', () => {
  const WRONG_SHAPE = '{"version":1,"value":[{"id":7}]}';

  it.each([
    ['truncated JSON', '{"version":1,"value":['],
    ['the wrong shape', WRONG_SHAPE],
    ['an unknown version', '{"version":99,"value":null}'],
  ])('opens the map when every stored value has %s', async (_, text) => {
    const adapters = createTestAdapters();
    adapters.keyValueStorage.getItem = () => text;

    await render(<App adapters={adapters} />);

    await expectWorkingMap();
  });

  it.each([
    ['HiddenAuthors', 'Hidden authors'],
    ['MyNeeds', 'My needs'],
    ['MyReviews', 'My reviews'],
    ['PlacesToReview', 'Places to review'],
    ['Profile', buildUser().email],
    ['SavedPlaces', 'Saved places'],
    ['ReviewForm', 'How accessible was it?'],
  ])('opens %s for a member', async (name, expectedText) => {
    startReviewServer();
    const adapters = createTestAdapters();
    adapters.keyValueStorage.getItem = () => WRONG_SHAPE;

    await renderScreen(name, {
      adapters,
      params: {placeId: PLACE_ID},
      member: buildUser(),
    });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['latitude', buildViewport({lat: 4500, lng: 11})],
    ['zoom', buildViewport({lat: 45, lng: 11}, 1700)],
  ])(
    'starts at the default area after a %s out of range',
    async (_, viewport) => {
      const adapters = createUsedAdapters(store =>
        store.set(viewportAtom, viewport),
      );

      await render(<App adapters={adapters} />);

      expect((await screen.findByTestId('map')).props.initialCamera).toEqual(
        adapters.config.defaultCamera,
      );
    },
  );
});

describe('after a render error', () => {
  const place = buildPlace();

  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
  });

  /** Launches the app with a map that throws while `shouldThrow(props)` is true. */
  async function renderCrashedApp(adapters, shouldThrow) {
    function MapView(props) {
      if (shouldThrow(props)) {
        throw new Error('Render failed');
      }
      return <adapters.MapView {...props} />;
    }
    await render(<App adapters={{...adapters, MapView}} />);
    await screen.findByText('Something went wrong');
  }

  async function recoverFromTransientError(adapters) {
    const shouldThrow = jest.fn().mockReturnValue(true);
    await renderCrashedApp(adapters, shouldThrow);
    shouldThrow.mockReturnValue(false);
    await pressButton('Back to the map');
  }

  it('leads back to a working map', async () => {
    await recoverFromTransientError(createTestAdapters());

    await expectWorkingMap();
  });

  it('leads back to the map when a stored pin causes the error', async () => {
    const adapters = createUsedAdapters(store =>
      store.set(lastPinsAtom, {...buildPins([place]), filters: NO_FILTERS}),
    );
    await renderCrashedApp(adapters, ({markers}) => markers.length > 0);

    await pressButton('Back to the map');

    await expectWorkingMap();
  });

  it('leads back to the map when the stored viewport causes the error', async () => {
    const viewport = buildViewport();
    const adapters = createUsedAdapters(store =>
      store.set(viewportAtom, viewport),
    );
    await renderCrashedApp(
      adapters,
      ({initialCamera}) => initialCamera.zoom === viewport.zoom,
    );

    await pressButton('Back to the map');

    await expectWorkingMap();
  });

  it('leads back to the map when a resumed sign-in causes the error', async () => {
    jest.spyOn(codeStepModule, 'CodeStep').mockImplementation(() => {
      throw new Error('Render failed');
    });
    const adapters = createUsedAdapters(store =>
      store.set(pendingSignInAtom, {
        email: buildUser().email,
        requestedAt: Date.now(),
      }),
    );
    await render(<App adapters={adapters} />);

    await pressButton('Back to the map');

    await expectWorkingMap();
  });

  it('drops the cached cards', async () => {
    const adapters = createUsedAdapters(store =>
      store.set(cacheCardAtom, place),
    );

    await recoverFromTransientError(adapters);

    expect(createAppStore(adapters).get(cachedCardsAtom)).toEqual([]);
  });

  it('keeps queued reviews and saved places', async () => {
    const adapters = createUsedAdapters(store => {
      store.set(enqueueReviewAtom, buildDraft());
      store.set(savedPlacesAtom, [place]);
    });

    await recoverFromTransientError(adapters);

    const store = createAppStore(adapters);
    expect(store.get(allEntriesAtom)).toHaveLength(1);
    expect(store.get(savedPlacesAtom)).toHaveLength(1);
  });
});
