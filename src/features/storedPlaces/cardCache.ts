import {atom} from 'jotai';
import * as v from 'valibot';

import {
  Answer,
  PhotoLabel,
  type Place,
  type PublicPlace,
  type Review,
  ReviewStatus,
} from '@/api/generated/model';
import {accessDetailsSchema, publicPlaceSchema} from '@/api/storedSchemas';
import {createPersistedAtom} from '@/atoms/persistedAtom';
import {createListSchema} from '@/atoms/storedValue';

export const MAX_CACHED_CARD_COUNT = 50;

const answerSchema = v.enum(Answer);

const reviewSchema = v.object({
  ...accessDetailsSchema.entries,
  id: v.string(),
  placeId: v.string(),
  userId: v.string(),
  authorName: v.string(),
  score: v.number(),
  stepFree: answerSchema,
  ramp: answerSchema,
  toilet: answerSchema,
  lift: answerSchema,
  parking: answerSchema,
  wideDoors: answerSchema,
  text: v.string(),
  visitDate: v.string(),
  status: v.enum(ReviewStatus),
  createdAt: v.string(),
  updatedAt: v.string(),
  photos: v.array(
    v.object({
      id: v.string(),
      label: v.enum(PhotoLabel),
      thumbnailUrl: v.string(),
      url: v.string(),
    }),
  ),
}) satisfies v.GenericSchema<unknown, Review>;

/** Most recently opened first. */
export const cachedCardsAtom = createPersistedAtom<Place[]>({
  key: 'cachedCards',
  version: 1,
  schema: createListSchema(
    v.object({
      ...publicPlaceSchema.entries,
      ownReview: v.nullable(reviewSchema),
    }),
  ),
  defaultValue: [],
});

export const cacheCardAtom = atom(null, (_, set, place: Place) => {
  set(cachedCardsAtom, cards =>
    [place, ...cards.filter(card => card.id !== place.id)].slice(
      0,
      MAX_CACHED_CARD_COUNT,
    ),
  );
});

/** Keeps the card's position. A `PublicPlace` keeps its `ownReview`. */
export const updateCachedCardAtom = atom(
  null,
  (get, set, place: Place | PublicPlace) => {
    if (get(cachedCardsAtom).some(card => card.id === place.id)) {
      set(cachedCardsAtom, cards =>
        cards.map(card => (card.id === place.id ? {...card, ...place} : card)),
      );
    }
  },
);
