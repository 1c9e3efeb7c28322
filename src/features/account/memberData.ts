import {atom} from 'jotai';

import {adaptersAtom} from '@/atoms/adapters';
import {memberIdAtom} from '@/atoms/session';
import {clearDisplayedNotifications} from '@/features/notifications/display';
import {clearReviewQueueAtom} from '@/features/reviewQueue/queue';
import {clearMemberPlacesAtom} from '@/features/storedPlaces/storedPlaces';

/** Drops what the next user of the phone could see: destinations, cached reviews and notifications. */
export const clearMemberActivityAtom = atom(null, (get, set) => {
  set(clearMemberPlacesAtom);
  void clearDisplayedNotifications(get(adaptersAtom));
});

/** Drops the signed-in member's data. What a visitor can also store, such as needs, stays. */
export const clearMemberDataAtom = atom(null, (get, set) => {
  const memberId = get(memberIdAtom);
  if (memberId !== null) {
    set(clearReviewQueueAtom, memberId);
  }
  set(clearMemberActivityAtom);
});
