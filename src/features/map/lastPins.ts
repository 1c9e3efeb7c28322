import {z} from 'zod/mini';

import type {ViewportPlaces} from '@/api/placeLists';
import {placeSummarySchema} from '@/api/storedSchemas';
import {createPersistedAtom} from '@/atoms/persistedAtom';

import {boundsSchema} from './viewport';

/** The last loaded pins. They are drawn at launch, while loading, after a failure and offline. */
export const lastPinsAtom = createPersistedAtom<ViewportPlaces>({
  key: 'lastPins',
  version: 1,
  schema: z.object({
    places: z.array(placeSummarySchema),
    clusters: z.array(
      z.object({
        lat: z.number(),
        lng: z.number(),
        placeCount: z.int(),
        bounds: boundsSchema,
      }),
    ),
    placeCount: z.int(),
  }),
  defaultValue: {places: [], clusters: [], placeCount: 0},
});
