import {
  type UseMutationResult,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import {useSetAtom} from 'jotai';

import {useApi} from '@/api/ApiProvider';
import {SESSION_QUERY_KEY} from '@/api/queryClient';
import {endSessionAtom} from '@/atoms/session';

import {clearMemberDataAtom} from './memberData';

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  const clearMemberData = useSetAtom(clearMemberDataAtom);
  const endSession = useSetAtom(endSessionAtom);
  return useMutation({
    mutationFn: async () => {
      await api.deleteMe();
      clearMemberData();
      await endSession();
      // Pins and rows still count the deleted reviews.
      void queryClient.invalidateQueries({
        predicate: query => query.queryKey[0] !== SESSION_QUERY_KEY,
      });
    },
  });
}
