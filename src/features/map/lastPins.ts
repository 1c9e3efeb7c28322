import {hashKey} from '@tanstack/react-query';
import {atom} from 'jotai';
import * as v from 'valibot';

import type {PlaceSummary} from '@/api/generated/model';
import {
  type PlaceFilters,
  type ViewportPlaces,
  matchesFilters,
} from '@/api/placeLists';
import {placeSummarySchema} from '@/api/storedSchemas';
import {createPersistedAtom} from '@/atoms/persistedAtom';

import {NO_FILTERS, countFilters, filtersSchema} from './filters';
import {boundsSchema} from './viewport';

interface LastPins extends ViewportPlaces {
  /** The filters of the request. */
  filters: PlaceFilters;
}

export const NO_PINS: LastPins = {
  places: [],
  clusters: [],
  placeCount: 0,
  filters: NO_FILTERS,
};

/** The last loaded pins. They are drawn at launch, while loading, after a failure and offline. */
export const lastPinsAtom = createPersistedAtom<LastPins>({
  key: 'lastPins',
  version: 1,
  schema: v.object({
    places: v.array(placeSummarySchema),
    clusters: v.array(
      v.object({
        lat: v.number(),
        lng: v.number(),
        placeCount: v.number(),
        bounds: boundsSchema,
      }),
    ),
    placeCount: v.number(),
    filters: filtersSchema,
  }),
  defaultValue: NO_PINS,
});

export const updateLastPinAtom = atom(null, (get, set, place: PlaceSummary) => {
  const pins = get(lastPinsAtom);
  if (pins.places.some(({id}) => id === place.id)) {
    const places = pins.places.map(pin =>
      pin.id === place.id ? v.parse(placeSummarySchema, place) : pin,
    );
    set(lastPinsAtom, {...pins, places});
  }
});

/** A cluster's places are not on the phone, so it cannot be checked against other filters. */
export function filterPins(
  pins: LastPins,
  filters: PlaceFilters,
): ViewportPlaces {
  const areClustersValid =
    countFilters(filters) === 0 ||
    hashKey([filters]) === hashKey([pins.filters]);
  return {
    placeCount: pins.placeCount,
    places: pins.places.filter(place => matchesFilters(place, filters)),
    clusters: areClustersValid ? pins.clusters : [],
  };
}
