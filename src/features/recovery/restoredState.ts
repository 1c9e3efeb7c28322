import {atom} from 'jotai';

import {NO_PINS, lastPinsAtom} from '@/features/map/lastPins';
import {viewportAtom} from '@/features/map/viewport';
import {pendingSignInAtom} from '@/features/signIn/pendingSignIn';
import {cachedCardsAtom} from '@/features/storedPlaces/cardCache';

/**
 * After a render error: drops the stored values that a screen restores unasked, and that would
 * raise the same error on every launch. Reviews, saved places and settings stay.
 */
export const clearRestoredStateAtom = atom(null, (_, set) => {
  set(lastPinsAtom, NO_PINS);
  set(viewportAtom, null);
  set(cachedCardsAtom, []);
  set(pendingSignInAtom, null);
});
