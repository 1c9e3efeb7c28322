import {useSetAtom} from 'jotai';

import {signOutAtom} from '@/atoms/session';
import {discardMemberReviewsAtom} from '@/features/reviewQueue/queue';

import {clearMemberActivityAtom} from './memberData';

/** Returns `signOut`, which needs no connection. */
export function useSignOut(): () => void {
  const discardMemberReviews = useSetAtom(discardMemberReviewsAtom);
  const clearMemberActivity = useSetAtom(clearMemberActivityAtom);
  const signOut = useSetAtom(signOutAtom);
  return () => {
    discardMemberReviews();
    clearMemberActivity();
    void signOut();
  };
}
