import {createAppStore} from '@/atoms/adapters';
import {startSessionAtom} from '@/atoms/session';
import {createTestAdapters} from '@/testing/adapters';
import {
  PLACE_ID,
  buildPlace,
  buildReview,
  buildUser,
} from '@/testing/factories';

import {cacheCardAtom, cachedCardsAtom} from './cardCache';
import {listPlacesToReview} from './placesToReview';
import {addDestinationAtom, recentDestinationsAtom} from './recentDestinations';
import {savedPlacesAtom, toggleSavedPlaceAtom} from './savedPlaces';
import {
  clearMemberPlacesAtom,
  findStoredPlace,
  updateStoredPlaceAtom,
} from './storedPlaces';

const DAY_MS = 24 * 60 * 60 * 1000;

let adapters;
let store;

beforeEach(() => {
  adapters = createTestAdapters();
  store = createAppStore(adapters);
});

function cacheOtherCards(cardCount) {
  for (let index = 0; index < cardCount; index += 1) {
    store.set(cacheCardAtom, buildPlace({id: `other-${index}`}));
  }
}

describe('card cache', () => {
  it('survives a restart', () => {
    store.set(cacheCardAtom, buildPlace());

    const restartedStore = createAppStore(adapters);

    expect(findStoredPlace(restartedStore, PLACE_ID)).toEqual(buildPlace());
  });

  it.each([
    [49, true],
    [50, false],
  ])('after %i newer cards, has the card: %s', (cardCount, isExpected) => {
    store.set(cacheCardAtom, buildPlace());

    cacheOtherCards(cardCount);

    expect(findStoredPlace(store, PLACE_ID) !== undefined).toBe(isExpected);
  });

  it('moves a reopened card to the front', () => {
    store.set(cacheCardAtom, buildPlace());
    cacheOtherCards(2);

    store.set(cacheCardAtom, buildPlace());

    expect(store.get(cachedCardsAtom).map(({id}) => id)).toEqual([
      PLACE_ID,
      'other-1',
      'other-0',
    ]);
  });

  it.each([
    ['its author', buildUser(), buildReview()],
    ['another member', buildUser({id: 'other'}), null],
  ])(
    'gives a cached review to no one but its author: %s',
    async (_, user, expectedReview) => {
      store.set(cacheCardAtom, buildPlace({ownReview: buildReview()}));

      await store.set(startSessionAtom, {token: 'token', user});

      expect(findStoredPlace(store, PLACE_ID).ownReview).toEqual(
        expectedReview,
      );
    },
  );
});

describe('saved places', () => {
  it('keeps a place that has left the card cache', () => {
    store.set(cacheCardAtom, buildPlace());
    store.set(toggleSavedPlaceAtom, buildPlace());

    cacheOtherCards(50);

    expect(findStoredPlace(createAppStore(adapters), PLACE_ID)).toEqual(
      buildPlace(),
    );
  });

  it('stores no review', () => {
    store.set(toggleSavedPlaceAtom, buildPlace({ownReview: buildReview()}));

    expect(store.get(savedPlacesAtom)[0]).not.toHaveProperty('ownReview');
  });
});

describe('updateStoredPlaceAtom', () => {
  it('updates every copy', () => {
    store.set(cacheCardAtom, buildPlace());
    store.set(toggleSavedPlaceAtom, buildPlace());
    store.set(addDestinationAtom, buildPlace());

    store.set(updateStoredPlaceAtom, buildPlace({reviewCount: 3}));

    expect([
      store.get(cachedCardsAtom)[0].reviewCount,
      store.get(savedPlacesAtom)[0].reviewCount,
      store.get(recentDestinationsAtom)[0].place.reviewCount,
    ]).toEqual([3, 3, 3]);
  });

  it('does not store a place that was never opened', () => {
    store.set(updateStoredPlaceAtom, buildPlace());

    expect(findStoredPlace(store, PLACE_ID)).toBeUndefined();
  });
});

describe('clearMemberPlacesAtom', () => {
  it('keeps a cached card without its review', () => {
    store.set(cacheCardAtom, buildPlace({ownReview: buildReview()}));

    store.set(clearMemberPlacesAtom);

    expect(createAppStore(adapters).get(cachedCardsAtom)).toEqual([
      buildPlace(),
    ]);
  });

  it('drops recent destinations', () => {
    store.set(addDestinationAtom, buildPlace());

    store.set(clearMemberPlacesAtom);

    expect(store.get(recentDestinationsAtom)).toEqual([]);
  });
});

describe('listPlacesToReview', () => {
  const museum = buildPlace({id: 'museum'});
  const cafe = buildPlace({id: 'cafe'});

  function buildDestination(place, ageDayCount = 0) {
    return {place, navigatedAt: Date.now() - ageDayCount * DAY_MS};
  }

  it('lists destinations before saved places, each once', () => {
    const places = listPlacesToReview(
      [buildDestination(cafe)],
      [museum, cafe],
      [],
    );

    expect(places).toEqual([cafe, museum]);
  });

  it('leaves out reviewed places', () => {
    expect(listPlacesToReview([], [museum, cafe], ['museum'])).toEqual([cafe]);
  });

  it('leaves out destinations older than 62 days', () => {
    const destinations = [
      buildDestination(cafe, 61),
      buildDestination(museum, 63),
    ];

    expect(listPlacesToReview(destinations, [], [])).toEqual([cafe]);
  });
});
