import {atom} from 'jotai';
import {z} from 'zod/mini';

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

export const MAX_CACHED_CARD_COUNT = 50;

const answerSchema = z.enum(Answer);

const reviewSchema = z.extend(accessDetailsSchema, {
  id: z.string(),
  placeId: z.string(),
  userId: z.string(),
  authorName: z.string(),
  score: z.number(),
  stepFree: answerSchema,
  ramp: answerSchema,
  toilet: answerSchema,
  lift: answerSchema,
  parking: answerSchema,
  wideDoors: answerSchema,
  text: z.string(),
  visitDate: z.string(),
  status: z.enum(ReviewStatus),
  createdAt: z.string(),
  updatedAt: z.string(),
  photos: z.array(
    z.object({
      id: z.string(),
      label: z.enum(PhotoLabel),
      thumbnailUrl: z.string(),
      url: z.string(),
    }),
  ),
}) satisfies z.ZodMiniType<Review>;

/** Most recently opened first. */
export const cachedCardsAtom = createPersistedAtom<Place[]>({
  key: 'cachedCards',
  version: 1,
  schema: z.array(
    z.extend(publicPlaceSchema, {ownReview: z.nullable(reviewSchema)}),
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
