import {act, fireEvent, screen} from '@testing-library/react-native';

import {pressButton, pressControl} from '@/testing/actions';
import {USER_COORDINATE, createTestAdapters} from '@/testing/adapters';
import {buildUser} from '@/testing/factories';
import {
  advanceTime,
  buildPlaces,
  buildViewport,
  listRequestParams,
  panMap,
  renderLoadedMap,
  servePlaces,
} from '@/testing/map';
import {mockServer, renderScreen} from '@/testing/render';

import {VIEWPORT_DEBOUNCE_MS} from './hooks/usePins';

const OTHER_VIEWPORT = buildViewport({lat: 46, lng: 12}, 14);
const CLUSTER = {
  ...USER_COORDINATE,
  placeCount: 1200,
  bounds: {west: 11, south: 45, east: 11.0004, north: 45.0004},
};

function getMapProps() {
  return screen.getByTestId('map').props;
}

function getLastCamera({MapView}) {
  return MapView.moveCamera.mock.lastCall[0];
}

function createAdaptersWithoutFix(status) {
  const adapters = createTestAdapters();
  adapters.location.getCurrentFix.mockResolvedValue({status});
  return adapters;
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe('camera', () => {
  it('centres on the first fix', async () => {
    const {adapters} = await renderScreen('Map');

    expect(getLastCamera(adapters)).toEqual({
      center: USER_COORDINATE,
      zoom: 17,
    });
  });

  it('ignores a first fix that arrives after the user has moved the map', async () => {
    const adapters = createAdaptersWithoutFix('unavailable');
    await renderLoadedMap({adapters});

    await act(() =>
      adapters.location.onFix.emit({...USER_COORDINATE, timestamp: Date.now()}),
    );

    expect(adapters.MapView.moveCamera).not.toHaveBeenCalled();
  });

  it('starts on the default area on a fresh install', async () => {
    const {adapters} = await renderScreen('Map', {
      adapters: createAdaptersWithoutFix('denied'),
    });

    expect(getMapProps().initialCamera).toEqual(adapters.config.defaultCamera);
  });

  it('starts on the last viewport after a restart', async () => {
    const adapters = createAdaptersWithoutFix('denied');
    await renderScreen('Map', {adapters});
    await panMap(OTHER_VIEWPORT);
    await screen.unmount();

    await renderScreen('Map', {adapters});

    expect(getMapProps().initialCamera).toEqual({
      center: OTHER_VIEWPORT.center,
      zoom: 14,
    });
  });

  it('returns to the user on Recenter', async () => {
    const {adapters} = await renderScreen('Map');
    await panMap(OTHER_VIEWPORT);
    adapters.MapView.moveCamera.mockClear();

    await pressButton('Recenter');

    expect(getLastCamera(adapters).center).toEqual(USER_COORDINATE);
  });

  it('adds up taps on Zoom out before the camera stops', async () => {
    const {adapters} = await renderLoadedMap();

    await pressButton('Zoom out');
    await pressButton('Zoom out');

    expect(getLastCamera(adapters)).toEqual({zoom: 15});
  });

  it('opens Settings from the location banner while permission stays denied', async () => {
    const {adapters} = await renderScreen('Map', {
      adapters: createAdaptersWithoutFix('denied'),
    });

    await pressButton('Turn on');

    expect(adapters.linking.openSettings).toHaveBeenCalled();
  });

  it.each([
    ['a step closer when the user’s area comes clustered', [CLUSTER], 18],
    ['at street zoom when it comes as pins', [], 17],
  ])('ends %s', async (_, clusters, expectedZoom) => {
    servePlaces(buildPlaces([{}]), clusters);
    const {adapters} = await renderScreen('Map');

    await fireEvent(
      screen.getByTestId('map'),
      'viewportChange',
      buildViewport(),
    );
    await advanceTime(VIEWPORT_DEBOUNCE_MS);
    await advanceTime(1);

    expect(getLastCamera(adapters)).toEqual({
      center: USER_COORDINATE,
      zoom: expectedZoom,
    });
  });

  it('zooms in on a cluster from the server', async () => {
    servePlaces([], [CLUSTER]);
    const {adapters} = await renderLoadedMap();

    await pressButton(/^1,200 places/);

    expect(getLastCamera(adapters).zoom).toBeGreaterThanOrEqual(18);
  });
});

describe('loading', () => {
  it.each([
    [VIEWPORT_DEBOUNCE_MS - 1, 0],
    [VIEWPORT_DEBOUNCE_MS, 1],
  ])(
    'has sent, after %i ms of stillness, %i requests',
    async (durationMs, expectedCount) => {
      await renderScreen('Map');
      await panMap();

      await advanceTime(durationMs);

      expect(listRequestParams('/places')).toHaveLength(expectedCount);
    },
  );

  it('sends no request while the next drag is under way', async () => {
    await renderScreen('Map');
    await panMap();

    await fireEvent(screen.getByTestId('map'), 'moveStart', {isGesture: true});
    await advanceTime(10 * VIEWPORT_DEBOUNCE_MS);

    expect(listRequestParams('/places')).toEqual([]);
  });

  it('sends a member’s viewport without the token', async () => {
    await renderLoadedMap({member: buildUser()});

    const request = mockServer.history.get.find(({url}) => url === '/places');
    expect(request.headers.Authorization).toBeUndefined();
  });

  it('keeps the pins and offers Retry after a failure', async () => {
    servePlaces(buildPlaces([{}]));
    await renderLoadedMap();
    mockServer.onGet('/places').reply(503);

    await panMap(OTHER_VIEWPORT);

    expect(
      await screen.findByText('Could not load places — Retry'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Place 1/)).toBeOnTheScreen();
  });

  it('draws the last pins after a restart, before any response', async () => {
    servePlaces(buildPlaces([{}]));
    const {adapters} = await renderLoadedMap();
    await screen.unmount();
    mockServer.onGet('/places').reply(() => new Promise(() => {}));

    await renderScreen('Map', {adapters});

    expect(screen.getByLabelText(/^Place 1/)).toBeOnTheScreen();
  });

  it('loads no new area offline, and says why', async () => {
    const {adapters} = await renderScreen('Map');
    await act(() => adapters.connectivity.onOnlineChange.emit(false));

    await panMap();
    await advanceTime(VIEWPORT_DEBOUNCE_MS);

    expect(listRequestParams('/places')).toEqual([]);
    expect(screen.getByText(/new areas can’t load/)).toBeOnTheScreen();
  });

  it('hides unfiltered clusters when a filtered request fails', async () => {
    servePlaces([], [CLUSTER]);
    await renderLoadedMap();
    mockServer.onGet('/places').reply(503);

    await pressControl('checkbox', 'Step-free');

    expect(screen.getByTestId('map')).toBeEmptyElement();
  });

  it('says so where the catalog has nothing', async () => {
    servePlaces([]);

    await renderLoadedMap();

    expect(screen.getByText('No places in this area')).toBeOnTheScreen();
  });
});
