import {useSetAtom} from 'jotai';

import {signOutAtom} from '@/atoms/session';

import {clearMemberDataAtom} from './memberData';

/** Returns `signOut`, which needs no connection. */
export function useSignOut(): () => void {
  const clearMemberData = useSetAtom(clearMemberDataAtom);
  const signOut = useSetAtom(signOutAtom);
  return () => {
    clearMemberData();
    signOut();
  };
}
