import {atom} from 'jotai';
import * as v from 'valibot';

import type {PublicPlace} from '@/api/generated/model';
import {publicPlaceSchema} from '@/api/storedSchemas';
import {createPersistedAtom} from '@/atoms/persistedAtom';
import {createListSchema} from '@/atoms/storedValue';

/** Most recently saved first. Whole cards, so that they open offline after leaving the cache. */
export const savedPlacesAtom = createPersistedAtom<PublicPlace[]>({
  key: 'savedPlaces',
  version: 1,
  schema: createListSchema(publicPlaceSchema),
  defaultValue: [],
});

/** Parsing drops `ownReview`: saved places belong to the phone, not to a member. */
function parseSavedPlace(place: PublicPlace): PublicPlace {
  return v.parse(publicPlaceSchema, place);
}

export const toggleSavedPlaceAtom = atom(null, (_, set, place: PublicPlace) => {
  set(savedPlacesAtom, places =>
    places.some(({id}) => id === place.id)
      ? places.filter(({id}) => id !== place.id)
      : [parseSavedPlace(place), ...places],
  );
});

export const updateSavedPlaceAtom = atom(
  null,
  (get, set, place: PublicPlace) => {
    if (get(savedPlacesAtom).some(({id}) => id === place.id)) {
      set(savedPlacesAtom, places =>
        places.map(saved =>
          saved.id === place.id ? parseSavedPlace(place) : saved,
        ),
      );
    }
  },
);
