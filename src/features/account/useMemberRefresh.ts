import {useSetAtom} from 'jotai';
import {useEffect} from 'react';

import {useMeQuery} from '@/api/me';
import {updateMemberAtom} from '@/atoms/session';

/** Picks up a changed role or name, and a revoked token, on launch, foreground and reconnection. */
export function useMemberRefresh(): void {
  const {data: user} = useMeQuery();
  const updateMember = useSetAtom(updateMemberAtom);
  useEffect(() => {
    if (user) {
      updateMember(user);
    }
  }, [user, updateMember]);
}
