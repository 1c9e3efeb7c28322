import {atom} from 'jotai';

import {adaptersAtom} from '@/atoms/adapters';
import {endSessionAtom} from '@/atoms/session';
import {clearDisplayedNotifications} from '@/features/notifications/display';
import {clearReviewQueueAtom} from '@/features/reviewQueue/atoms';
import {clearMemberPlacesAtom} from '@/features/storedPlaces/storedPlaces';

/** Drops the member's data from the phone. What a visitor can also store, such as needs, stays. */
export const forgetMemberAtom = atom(null, async (get, set) => {
  set(clearReviewQueueAtom);
  set(clearMemberPlacesAtom);
  await set(endSessionAtom);
  await clearDisplayedNotifications(get(adaptersAtom));
});
