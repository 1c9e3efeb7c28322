/** Reads and writes a place across the card cache, saved places and recent destinations. */
import {atom} from 'jotai';

import type {Place, PublicPlace} from '@/api/generated/model';
import type {AppStore} from '@/atoms/adapters';
import {memberIdAtom} from '@/atoms/session';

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

/** Updates the copies that exist and adds none. */
export const updateStoredPlaceAtom = atom(
  null,
  (_, set, place: Place | PublicPlace) => {
    set(updateCachedCardAtom, place);
    set(updateSavedPlaceAtom, place);
    set(updateDestinationAtom, place);
  },
);

/** For sign-out: drops the member's reviews and destinations, and keeps the public cards. */
export const clearMemberPlacesAtom = atom(null, (_, set) => {
  set(cachedCardsAtom, cards =>
    cards.map(card => ({...card, ownReview: null})),
  );
  set(recentDestinationsAtom, []);
});
