import {atom} from 'jotai';
import * as v from 'valibot';

import {adaptersAtom} from '@/atoms/adapters';
import {createPersistedAtom} from '@/atoms/persistedAtom';
import type {Camera, Viewport} from '@/utils/geometry';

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
      center: v.object({lat: v.number(), lng: v.number()}),
      zoom: v.number(),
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
