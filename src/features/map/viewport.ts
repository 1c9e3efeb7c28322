import {atom} from 'jotai';
import * as v from 'valibot';

import {adaptersAtom} from '@/atoms/adapters';
import {createPersistedAtom} from '@/atoms/persistedAtom';
import type {Camera, Viewport} from '@/utils/geometry';

/** Above `MAX_ZOOM`, which a pinch can overshoot. */
const MAX_STORED_ZOOM = 22;

export const boundsSchema = v.object({
  west: v.number(),
  south: v.number(),
  east: v.number(),
  north: v.number(),
});

/** Where the map last stopped. Null until the first launch has drawn it. */
export const viewportAtom = createPersistedAtom<Viewport | null>({
  key: 'viewport',
  version: 1,
  schema: v.nullable(
    v.object({
      // The native map starts from these, where no error boundary catches a failure.
      center: v.object({
        lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
        lng: v.pipe(v.number(), v.finite()),
      }),
      zoom: v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_STORED_ZOOM)),
      bounds: boundsSchema,
    }),
  ),
  defaultValue: null,
});

/** The last viewport's camera, or the configured default area. */
export const cameraAtom = atom((get): Camera => {
  const {center, zoom} =
    get(viewportAtom) ?? get(adaptersAtom).config.defaultCamera;
  return {center, zoom};
});
