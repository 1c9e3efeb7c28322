import {useAtomValue, useSetAtom} from 'jotai';
import {useEffect} from 'react';

import {isSignInRequiredAtom} from '@/atoms/session';

import {clearMemberActivityAtom} from './memberData';

/** After a 401, someone else may sign in. Drafts and queued reviews stay, since only their member sees them. */
export function useExpiredSessionCleanup(): void {
  const isSignInRequired = useAtomValue(isSignInRequiredAtom);
  const clearMemberActivity = useSetAtom(clearMemberActivityAtom);
  useEffect(() => {
    if (isSignInRequired) {
      clearMemberActivity();
    }
  }, [isSignInRequired, clearMemberActivity]);
}
