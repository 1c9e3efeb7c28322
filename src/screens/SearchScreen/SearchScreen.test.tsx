import {act, fireEvent, screen} from '@testing-library/react-native';

import {pressButton} from '@/testing/actions';
import {USER_COORDINATE} from '@/testing/adapters';
import {advanceTime, listRequestParams} from '@/testing/map';
import {mockServer, renderScreen} from '@/testing/render';

const DEBOUNCE_MS = 300;

function buildAddress(name) {
  return {
    type: 'address',
    name,
    secondaryText: 'Valserena',
    lat: USER_COORDINATE.lat + 0.004,
    lng: USER_COORDINATE.lng,
    placeId: null,
    category: null,
    subcategory: null,
  };
}

function serveSuggestions(suggestions) {
  mockServer.onGet('/search').reply(200, {suggestions});
}

async function typeText(text, pauseMs = DEBOUNCE_MS) {
  await fireEvent.changeText(screen.getByRole('searchbox'), text);
  await advanceTime(pauseMs);
}

async function chooseAddress() {
  serveSuggestions([buildAddress('Via Roma 10')]);
  const context = await renderScreen('Search');
  await typeText('via roma 10');
  await pressButton(/^Via Roma 10/);
  return context;
}

beforeEach(() => {
  jest.useFakeTimers();
});

it.each([
  ['vi', DEBOUNCE_MS, 0],
  [' vi ', DEBOUNCE_MS, 0],
  ['via', DEBOUNCE_MS - 1, 0],
  ['via', DEBOUNCE_MS, 1],
])(
  'has sent, for "%s" after %i ms, %i requests',
  async (text, pauseMs, expectedCount) => {
    await renderScreen('Search');

    await typeText(text, pauseMs);

    expect(listRequestParams('/search')).toHaveLength(expectedCount);
  },
);

it('sends the map’s centre with two decimals, not the user’s position', async () => {
  await renderScreen('Search');

  await typeText('via');

  expect(listRequestParams('/search')).toEqual([
    {q: 'via', proximity: '42.50,12.50'},
  ]);
});

it.each([
  [buildAddress('Via Roma 10'), 'Via Roma 10, Valserena, Address, 445 m'],
  [
    {
      ...buildAddress(null),
      type: 'place',
      placeId: 'id',
      category: 'publicOffices',
      subcategory: 'publicToilet',
    },
    'Public toilet, Valserena, Place, 445 m',
  ],
])(
  'names the town, type and distance of suggestion %#',
  async (suggestion, expectedLabel) => {
    serveSuggestions([suggestion]);
    await renderScreen('Search');

    await typeText('via');

    expect(
      await screen.findByRole('button', {name: expectedLabel}),
    ).toBeOnTheScreen();
  },
);

it('discards a response that arrives after a newer one', async () => {
  let resolveSlowResponse;
  const slowResponse = new Promise(resolve => {
    resolveSlowResponse = resolve;
  });
  mockServer
    .onGet('/search')
    .reply(({params}) =>
      params.q === 'via'
        ? slowResponse
        : [200, {suggestions: [buildAddress('Via Roma')]}],
    );
  await renderScreen('Search');
  await typeText('via');
  await typeText('via roma');

  resolveSlowResponse([200, {suggestions: [buildAddress('Via Verdi')]}]);
  await advanceTime(DEBOUNCE_MS);

  expect(screen.getByLabelText(/^Via Roma/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Via Verdi/)).toBeNull();
});

it('says when nothing matches', async () => {
  serveSuggestions([]);
  await renderScreen('Search');

  await typeText('zzz');

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});

it('says that search needs a connection, and sends nothing', async () => {
  const {adapters} = await renderScreen('Search');
  await act(() => adapters.connectivity.onOnlineChange.emit(false));

  await typeText('via');

  expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();
  expect(listRequestParams('/search')).toEqual([]);
});

it('searches again on Retry', async () => {
  mockServer.onGet('/search').reply(503);
  await renderScreen('Search');
  await typeText('via');
  await screen.findByText('Could not search');
  serveSuggestions([buildAddress('Via Roma')]);

  await pressButton('Retry');

  expect(await screen.findByLabelText(/^Via Roma/)).toBeOnTheScreen();
});

it('moves the camera to a chosen address at zoom 17', async () => {
  const {adapters} = await chooseAddress();

  expect(adapters.MapView.moveCamera).toHaveBeenLastCalledWith(
    {center: {lat: 45.004, lng: 11}, zoom: 17},
    expect.anything(),
  );
});

it('remembers a chosen suggestion after a restart', async () => {
  const {adapters} = await chooseAddress();
  await screen.unmount();

  await renderScreen('Search', {adapters});

  expect(screen.getByLabelText(/^Via Roma 10/)).toBeOnTheScreen();
});

it('clears the recent searches', async () => {
  await chooseAddress();
  await pressButton('Search places or addresses');

  await pressButton('Clear recent searches');

  expect(screen.queryByLabelText(/^Via Roma 10/)).toBeNull();
});
