import {atom} from 'jotai';
import {z} from 'zod/mini';

import {adaptersAtom} from '@/atoms/adapters';
import {createPersistedAtom} from '@/atoms/persistedAtom';
import type {Camera, Viewport} from '@/utils/geometry';

export const boundsSchema = z.object({
  west: z.number(),
  south: z.number(),
  east: z.number(),
  north: z.number(),
});

/** Where the map last stopped. Null until the first launch has drawn it. */
export const viewportAtom = createPersistedAtom<Viewport | null>({
  key: 'viewport',
  version: 1,
  schema: z.nullable(
    z.object({
      center: z.object({lat: z.number(), lng: z.number()}),
      zoom: z.number(),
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
