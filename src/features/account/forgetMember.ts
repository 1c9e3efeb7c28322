import {atom} from 'jotai';

import {adaptersAtom} from '@/atoms/adapters';
import {endSessionAtom, memberIdAtom} from '@/atoms/session';
import {clearDisplayedNotifications} from '@/features/notifications/display';
import {clearReviewQueueAtom} from '@/features/reviewQueue/queue';
import {clearMemberPlacesAtom} from '@/features/storedPlaces/storedPlaces';

/** Drops the member's data from the phone. What a visitor can also store, such as needs, stays. */
export const forgetMemberAtom = atom(null, async (get, set) => {
  const memberId = get(memberIdAtom);
  if (memberId !== null) {
    set(clearReviewQueueAtom, memberId);
  }
  set(clearMemberPlacesAtom);
  await set(endSessionAtom);
  await clearDisplayedNotifications(get(adaptersAtom));
});
