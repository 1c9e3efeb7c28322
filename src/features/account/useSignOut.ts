import {type UseMutationResult, useMutation} from '@tanstack/react-query';
import {useSetAtom} from 'jotai';

import {useApi} from '@/api/ApiProvider';

import {forgetMemberAtom} from './forgetMember';

/** Works offline: the phone holds the only copy of the token, and deletes it first. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const api = useApi();
  const forgetMember = useSetAtom(forgetMemberAtom);
  return useMutation({
    mutationFn: async () => {
      await Promise.allSettled([forgetMember(), api.revokeToken()]);
    },
  });
}
