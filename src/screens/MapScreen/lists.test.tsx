import {act, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {updatePlaceInLists} from '@/api/placeLists';
import {NO_FILTERS, filtersAtom} from '@/features/map/filters';
import {isFitOnlyAtom} from '@/features/map/fitOnly';
import {
  INITIAL_NEEDS,
  needsProfileAtom,
} from '@/features/suitability/needsProfile';
import {mockHardwareBack, pressButton, pressControl} from '@/testing/actions';
import {
  advanceTime,
  buildPlaces,
  listRequestParams,
  renderLoadedMap,
  servePlaces,
} from '@/testing/map';
import {mockServer} from '@/testing/render';

const ROW_LABEL = /^Place \d+, .* m, /;
const STEP_FREE = {answers: {stepFree: 'yes'}};
const WITH_TOILET = {answers: {toilet: 'yes'}};
const FIT_ONLY = [
  [needsProfileAtom, INITIAL_NEEDS],
  [isFitOnlyAtom, true],
];

async function findRowNames() {
  const rows = await screen.findAllByRole('button', {name: ROW_LABEL});
  return rows.map(row => row.props.accessibilityLabel.split(',')[0]);
}

function renderMap(places, atomValues = []) {
  servePlaces(places);
  return renderLoadedMap({
    initializeStore: store =>
      atomValues.forEach(([atom, value]) => store.set(atom, value)),
  });
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe('place list', () => {
  it('orders the rows by their exact distance', async () => {
    await renderMap(buildPlaces([{}, {}, {}]).reverse());

    await pressButton('List 3 places');

    expect(await findRowNames()).toEqual(['Place 1', 'Place 2', 'Place 3']);
  });

  it('sends the position with three decimals', async () => {
    await renderMap([]);

    await pressButton('List places');

    expect(listRequestParams('/places/nearby')[0].proximity).toBe(
      '45.000,11.000',
    );
  });

  it('names the distance, score and suitability in a row', async () => {
    const places = buildPlaces([{...STEP_FREE, reviewCount: 3, avgScore: 4.3}]);
    await renderMap(places, [[needsProfileAtom, INITIAL_NEEDS]]);

    await pressButton('List 1 place');

    expect(
      await screen.findByLabelText(
        'Place 1, Café · 4 m, 4.3 out of 5 stars, 3 reviews, Fits your needs',
      ),
    ).toBeOnTheScreen();
  });

  it('loads further pages to find places that fit', async () => {
    const [unknownPlace, fittingPlace] = buildPlaces([{}, STEP_FREE]);
    await renderMap([unknownPlace, fittingPlace], FIT_ONLY);
    mockServer
      .onGet('/places/nearby')
      .reply(({params}) => [
        200,
        params.cursor
          ? {places: [fittingPlace], nextCursor: null}
          : {places: [unknownPlace], nextCursor: 'next'},
      ]);

    await pressButton('List 2 places');

    expect(await findRowNames()).toEqual(['Place 2']);
  });

  it('stops after 10 pages without a fit', async () => {
    await renderMap([], FIT_ONLY);
    mockServer
      .onGet('/places/nearby')
      .reply(200, {places: [], nextCursor: 'next'});

    await pressButton('List places');

    await screen.findByText(
      'No confirmed fit among the nearest places',
      {},
      {timeout: 5000},
    );
    expect(listRequestParams('/places/nearby')).toHaveLength(10);
  });

  it('leads to My needs when there is no profile to fit', async () => {
    await renderMap([]);
    await pressButton('List places');

    await pressButton('Find places that fit me');

    expect(
      await screen.findByText('What do you need to get in?'),
    ).toBeOnTheScreen();
  });

  it('lists the last pins offline', async () => {
    const {adapters} = await renderMap(buildPlaces([{}]));
    mockServer.onGet('/places/nearby').networkError();
    await act(() => adapters.connectivity.onOnlineChange.emit(false));

    await pressButton('List places');

    expect(await findRowNames()).toEqual(['Place 1']);
  });

  it('returns to the list when a row’s card closes', async () => {
    await renderMap(buildPlaces([{}]));
    await pressButton('List 1 place');
    await pressButton(ROW_LABEL);

    await pressButton(/^Close/);

    expect(
      await screen.findByRole('heading', {name: '1 place here'}),
    ).toBeOnTheScreen();
  });
});

describe('Back, only on Android,', () => {
  it('closes the list', async () => {
    const pressBack = mockHardwareBack();
    await renderMap([]);
    await pressButton('List places');

    await pressBack();

    const expectedName = Platform.select({
      android: 'List places',
      ios: 'Close',
    });
    expect(screen.getByRole('button', {name: expectedName})).toBeOnTheScreen();
  });

  it('collapses an expanded card', async () => {
    const pressBack = mockHardwareBack();
    await renderMap(buildPlaces([{}]));
    await pressButton(/^Place 1/);
    await pressButton(/^Expand/);

    await pressBack();

    const expectedName = Platform.select({
      android: /^Expand/,
      ios: /^Collapse/,
    });
    expect(screen.getByRole('button', {name: expectedName})).toBeOnTheScreen();
  });

  it('returns from a row’s card to the list', async () => {
    const pressBack = mockHardwareBack();
    await renderMap(buildPlaces([{}]));
    await pressButton('List 1 place');
    await pressButton(ROW_LABEL);

    await pressBack();

    const expectedName = Platform.select({
      android: '1 place here',
      ios: 'Place 1',
    });
    expect(screen.getByRole('heading', {name: expectedName})).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it.each(['/places', '/places/nearby'])('apply to %s', async path => {
    await renderMap([]);
    await pressControl('checkbox', 'Shops');
    await pressButton('Filters · 1');
    await pressControl('checkbox', 'Lift');
    await pressControl('checkbox', 'Varco badge');
    await pressButton('Close');

    await pressButton('List places');

    expect(listRequestParams(path).at(-1)).toMatchObject({
      category: ['shops'],
      feature: ['lift'],
      hasBadge: true,
    });
  });

  it('can be cleared from an empty result', async () => {
    const {store} = await renderMap(
      [],
      [[filtersAtom, {...NO_FILTERS, hasBadge: true}]],
    );

    await pressButton('Clear filters');

    expect(store.get(filtersAtom)).toEqual(NO_FILTERS);
  });
});

describe('toilet list', () => {
  it('ignores the remembered filters and the viewport’s edges', async () => {
    await renderMap(
      [],
      [[filtersAtom, {...NO_FILTERS, categories: ['shops']}]],
    );

    await pressButton('Toilets');

    expect(listRequestParams('/places/nearby')).toEqual([
      {proximity: '45.000,11.000', category: [], feature: ['toilet']},
    ]);
  });

  it.each([
    ['none', ['Place 2']],
    ['singleLowStep', ['Place 1', 'Place 2']],
  ])(
    'judges a low step by the step tolerance %s',
    async (stepTolerance, expectedNames) => {
      const lowStep = {
        answers: {stepFree: 'no', toilet: 'yes'},
        details: {entranceSteps: 'singleLowStep'},
      };
      await renderMap(buildPlaces([lowStep, WITH_TOILET]), [
        [needsProfileAtom, {...INITIAL_NEEDS, stepTolerance}],
      ]);

      await pressButton('Toilets');

      expect(await findRowNames()).toEqual(expectedNames);
    },
  );

  it('drops a place that loses its toilet, even when the reload fails', async () => {
    const {queryClient} = await renderMap(
      buildPlaces([WITH_TOILET, WITH_TOILET]),
    );
    await pressButton('Toilets');
    await findRowNames();
    mockServer.onGet('/places/nearby').networkError();
    const [changedPlace] = buildPlaces([{answers: {toilet: 'no'}}]);

    await act(() => updatePlaceInLists(queryClient, changedPlace));
    await advanceTime(1);

    expect(await findRowNames()).toEqual(['Place 2']);
  });

  it('states the entrance, the access and the fee', async () => {
    await renderMap(
      buildPlaces([
        {...WITH_TOILET, toiletAccess: 'customers', hasToiletFee: true},
      ]),
    );

    await pressButton('Toilets');

    expect(
      await screen.findByLabelText(
        /Entrance not confirmed, Customers only, Paid$/,
      ),
    ).toBeOnTheScreen();
  });
});
