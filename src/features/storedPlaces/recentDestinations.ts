import {atom} from 'jotai';
import * as v from 'valibot';

import type {PlaceSummary} from '@/api/generated/model';
import {placeSummarySchema} from '@/api/storedSchemas';
import {createPersistedAtom} from '@/atoms/persistedAtom';
import {createListSchema} from '@/atoms/storedValue';

const MAX_DESTINATION_COUNT = 30;

/** Two monthly reminders. */
const DESTINATION_MAX_AGE_MS = 62 * 24 * 60 * 60 * 1000;

export interface RecentDestination {
  place: PlaceSummary;
  /** Epoch milliseconds. */
  navigatedAt: number;
}

/** The places that the user asked directions to, latest first. */
export const recentDestinationsAtom = createPersistedAtom<RecentDestination[]>({
  key: 'recentDestinations',
  version: 1,
  schema: createListSchema(
    v.object({place: placeSummarySchema, navigatedAt: v.number()}),
  ),
  defaultValue: [],
});

export function isRecent({navigatedAt}: RecentDestination): boolean {
  return Date.now() - navigatedAt <= DESTINATION_MAX_AGE_MS;
}

export const addDestinationAtom = atom(null, (_, set, place: PlaceSummary) => {
  set(recentDestinationsAtom, destinations =>
    [
      {place: v.parse(placeSummarySchema, place), navigatedAt: Date.now()},
      ...destinations.filter(entry => entry.place.id !== place.id),
    ]
      .filter(isRecent)
      .slice(0, MAX_DESTINATION_COUNT),
  );
});

export const updateDestinationAtom = atom(
  null,
  (get, set, place: PlaceSummary) => {
    if (
      get(recentDestinationsAtom).some(entry => entry.place.id === place.id)
    ) {
      set(recentDestinationsAtom, destinations =>
        destinations.map(entry =>
          entry.place.id === place.id
            ? {...entry, place: v.parse(placeSummarySchema, place)}
            : entry,
        ),
      );
    }
  },
);
