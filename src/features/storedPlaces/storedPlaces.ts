/** Reads and writes a place across the card cache, saved places, recent destinations and last pins. */
import {atom} from 'jotai';

import {
  Feature,
  type Place,
  type PlaceSummary,
  type PublicPlace,
} from '@/api/generated/model';
import type {AppStore} from '@/atoms/adapters';
import {memberIdAtom} from '@/atoms/session';
import {updateLastPinAtom} from '@/features/map/lastPins';

import {cachedCardsAtom, updateCachedCardAtom} from './cardCache';
import {
  recentDestinationsAtom,
  updateDestinationAtom,
} from './recentDestinations';
import {savedPlacesAtom, updateSavedPlaceAtom} from './savedPlaces';

/** A review that was cached under another account is left out. */
export function findStoredPlace(
  store: AppStore,
  placeId: string | null,
): Place | undefined {
  const card = store.get(cachedCardsAtom).find(({id}) => id === placeId);
  if (card?.ownReview?.userId === store.get(memberIdAtom)) {
    return card;
  }
  const place =
    card ?? store.get(savedPlacesAtom).find(({id}) => id === placeId);
  return place && {...place, ownReview: null};
}

/** Overwrites the score and resolved answers of `card` with those of a newer pin or row. */
export function mergeSummary(card: Place, summary: PlaceSummary): Place {
  const features = {...card.features};
  for (const feature of Object.values(Feature)) {
    features[feature] = {...features[feature], ...summary.features[feature]};
  }
  return {...card, ...summary, features};
}

/** Updates the copies that exist and adds none. */
export const updateStoredPlaceAtom = atom(
  null,
  (_, set, place: Place | PublicPlace) => {
    set(updateCachedCardAtom, place);
    set(updateSavedPlaceAtom, place);
    set(updateDestinationAtom, place);
    set(updateLastPinAtom, place);
  },
);

/** For sign-out: drops the member's reviews and destinations, and keeps the public cards. */
export const clearMemberPlacesAtom = atom(null, (_, set) => {
  set(cachedCardsAtom, cards =>
    cards.map(card => ({...card, ownReview: null})),
  );
  set(recentDestinationsAtom, []);
});
