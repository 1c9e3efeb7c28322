import {type UseQueryResult, useQueryClient} from '@tanstack/react-query';
import {useAtomValue, useStore} from 'jotai';
import {useState} from 'react';
import {v4 as generateUuid} from 'uuid';
import * as v from 'valibot';

import type {MyReview, Place, Review} from '@/api/generated/model';
import {findLoadedReview} from '@/api/reviews';
import {namedPlaceSchema} from '@/api/storedSchemas';
import type {AppStore} from '@/atoms/adapters';
import {memberIdAtom} from '@/atoms/session';
import {lastPinsAtom} from '@/features/map/lastPins';
import {queuedReviewsAtom} from '@/features/reviewQueue/queue';
import {
  type ReviewValues,
  createEmptyValues,
  extractValues,
} from '@/features/reviewQueue/reviewValues';
import type {ReviewDraft} from '@/features/reviewQueue/schemas';
import {allDraftsAtom, hasSameKey} from '@/features/reviewQueue/storage';
import {useIsOnline} from '@/hooks/useIsOnline';

export interface FormSource {
  /** What the form starts with. */
  draft: ReviewDraft;
  /** The values that are posted or queued; the form is changed when it differs from them. */
  savedValues: ReviewValues;
  isDraftRestored: boolean;
  /** A reported or removed review, which cannot be edited. */
  lockedReview: Review | null;
}

interface SourceRequest {
  memberId: string;
  placeId: string;
  card: Place | undefined;
  /** From My reviews. It stands in for a card that cannot load. */
  listedReview: MyReview | undefined;
  /** False while a request may still show that the member has a review. */
  isCardSettled: boolean;
}

/** A draft takes precedence over a queue entry, and an entry over the posted review. */
function findSource(
  store: AppStore,
  {memberId, placeId, card, listedReview, isCardSettled}: SourceRequest,
): FormSource | null {
  const key = {memberId, place: {id: placeId}};
  const draft = store.get(allDraftsAtom).find(item => hasSameKey(item, key));
  const entry = store
    .get(queuedReviewsAtom)
    .find(item => hasSameKey(item, key));
  const review = card ? card.ownReview : (listedReview ?? null);
  const savedValues =
    entry?.values ?? (review ? extractValues(review) : createEmptyValues());

  const storedDraft = draft ?? entry;
  if (storedDraft) {
    return {
      draft: storedDraft,
      savedValues,
      isDraftRestored: draft !== undefined,
      lockedReview: null,
    };
  }

  // Offline, a card can open from its pin alone.
  const place =
    card ??
    listedReview?.place ??
    store.get(lastPinsAtom).places.find(({id}) => id === placeId);
  if (!isCardSettled || place === undefined) {
    return null;
  }
  return {
    draft: {
      memberId,
      place: v.parse(namedPlaceSchema, place),
      reviewId: review?.id ?? generateUuid(),
      isPosted: review !== null,
      values: savedValues,
    },
    savedValues,
    isDraftRestored: false,
    lockedReview: review?.status === 'visible' ? null : review,
  };
}

/** Null until the form can start. It then stays the same until another member signs in. */
export function useFormSource(
  placeId: string,
  placeQuery: UseQueryResult<Place>,
): FormSource | null {
  const store = useStore();
  const queryClient = useQueryClient();
  const memberId = useAtomValue(memberIdAtom);
  const isOnline = useIsOnline();
  const [source, setSource] = useState<FormSource | null>(null);
  const {data: card, isFetchedAfterMount} = placeQuery;

  if (
    memberId === null ||
    (source && hasSameKey(source.draft, {memberId, place: {id: placeId}}))
  ) {
    return source;
  }
  const newSource = findSource(store, {
    memberId,
    placeId,
    card,
    listedReview: findLoadedReview(queryClient, memberId, placeId),
    isCardSettled: isFetchedAfterMount || !isOnline,
  });
  if (newSource !== source) {
    setSource(newSource);
  }
  return newSource;
}
