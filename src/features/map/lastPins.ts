import * as v from 'valibot';

import type {ViewportPlaces} from '@/api/placeLists';
import {placeSummarySchema} from '@/api/storedSchemas';
import {createPersistedAtom} from '@/atoms/persistedAtom';

import {boundsSchema} from './viewport';

/** The last loaded pins. They are drawn at launch, while loading, after a failure and offline. */
export const lastPinsAtom = createPersistedAtom<ViewportPlaces>({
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
  }),
  defaultValue: {places: [], clusters: [], placeCount: 0},
});
