import {act, render, screen} from '@testing-library/react-native';

import {
  addDestinationAtom,
  recentDestinationsAtom,
} from '@/features/storedPlaces/recentDestinations';
import {pressButton} from '@/testing/actions';
import {createTestAdapters} from '@/testing/adapters';
import {buildPlace, buildUser} from '@/testing/factories';
import {mockServer, renderScreen} from '@/testing/render';

import App from '../App';

// Discards the query cache's timers, which would keep Jest running.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe('stored data', () => {
  it.each([
    ['truncated JSON', '{"version":1,"value":['],
    ['the wrong shape', '{"version":1,"value":[{"id":7}]}'],
    ['an unknown version', '{"version":99,"value":null}'],
  ])('opens the map when every stored value has %s', async (_, text) => {
    const adapters = createTestAdapters();
    adapters.keyValueStorage.getItem = () => text;

    await render(<App adapters={adapters} />);

    expect(
      await screen.findByRole('button', {name: 'Recenter'}),
    ).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  it('leads back to a working map', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const adapters = createTestAdapters();
    const MapView = jest.fn(() => {
      throw new Error('Render failed');
    });
    await render(<App adapters={{...adapters, MapView}} />);
    await screen.findByText('Something went wrong');
    MapView.mockImplementation(adapters.MapView);

    await pressButton('Back to the map');

    expect(
      await screen.findByRole('button', {name: 'Recenter'}),
    ).toBeOnTheScreen();
  });
});

describe('external navigation', () => {
  it('opens the place of a tapped notification from another screen', async () => {
    const place = buildPlace();
    mockServer.onGet(`/places/${place.id}`).reply(200, place);
    const {adapters} = await renderScreen('About');

    await act(() =>
      adapters.pushGateway.onPress.emit(`varco://places/${place.id}`),
    );

    expect(
      await screen.findByRole('heading', {name: place.name}),
    ).toBeOnTheScreen();
  });

  it('hides an open sheet while another screen is on top', async () => {
    const {adapters} = await renderScreen('Map');
    await pressButton('Filters');
    await screen.findByRole('heading', {name: 'Filters'});

    await act(() =>
      adapters.pushGateway.onPress.emit('varco://places-to-review'),
    );

    expect(screen.container.queryAll(({type}) => type === 'Modal')).toEqual([]);
  });

  it('opens Sign-in on a 401', async () => {
    mockServer.onGet('/me').reply(401, {code: 'unauthorized'});

    await renderScreen('Map', {member: buildUser()});

    expect(await screen.findByLabelText(/^E-mail/)).toBeOnTheScreen();
  });
});

describe('an expired session', () => {
  it('drops the member’s recent destinations', async () => {
    mockServer.onGet('/me').reply(401, {code: 'unauthorized'});

    const {store} = await renderScreen('Map', {
      member: buildUser(),
      initializeStore: appStore =>
        appStore.set(addDestinationAtom, buildPlace()),
    });

    await screen.findByLabelText(/^E-mail/);
    expect(store.get(recentDestinationsAtom)).toEqual([]);
  });
});
