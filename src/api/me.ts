import {type UseQueryResult, useQuery} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';

import {memberIdAtom} from '@/atoms/session';

import {useApi} from './ApiProvider';
import type {User} from './generated/model';
import {SESSION_QUERY_KEY} from './queryClient';

export function useMeQuery(): UseQueryResult<User> {
  const api = useApi();
  const memberId = useAtomValue(memberIdAtom);
  return useQuery({
    queryKey: [SESSION_QUERY_KEY, memberId, 'me'],
    enabled: memberId !== null,
    staleTime: 0,
    queryFn: async ({signal}) => (await api.getMe({signal})).data,
  });
}
