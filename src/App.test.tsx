import {act, screen} from '@testing-library/react-native';

import {
  addDestinationAtom,
  recentDestinationsAtom,
} from '@/features/storedPlaces/recentDestinations';
import {pressButton} from '@/testing/actions';
import {buildPlace, buildUser} from '@/testing/factories';
import {mockServer, renderScreen} from '@/testing/render';

// Discards the query cache's timers, which would keep Jest running.
beforeEach(() => jest.useFakeTimers());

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
