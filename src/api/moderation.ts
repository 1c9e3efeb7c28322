import {
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';

import {memberIdAtom} from '@/atoms/session';

import {useApi} from './ApiProvider';
import type {Place, ReportPage} from './generated/model';
import {useApplyPlaceUpdate} from './places';
import {SESSION_QUERY_KEY} from './queryClient';

export interface Ruling {
  reportId: string;
  action: 'restore' | 'remove';
}

function buildReportsKey(memberId: string | null) {
  return [SESSION_QUERY_KEY, memberId, 'reports'] as const;
}

export function useReportsQuery(): UseInfiniteQueryResult<
  InfiniteData<ReportPage>
> {
  const api = useApi();
  const memberId = useAtomValue(memberIdAtom);
  return useInfiniteQuery({
    queryKey: buildReportsKey(memberId),
    staleTime: 0,
    initialPageParam: undefined as string | undefined,
    queryFn: async ({pageParam: cursor, signal}) =>
      (await api.listReports({cursor}, {signal})).data,
    getNextPageParam: page => page.nextCursor,
  });
}

export function useRulingMutation(): UseMutationResult<Place, Error, Ruling> {
  const api = useApi();
  const queryClient = useQueryClient();
  const memberId = useAtomValue(memberIdAtom);
  const applyPlaceUpdate = useApplyPlaceUpdate();
  return useMutation({
    mutationFn: async ({reportId, action}) => {
      const sendRuling =
        action === 'restore' ? api.restoreReview : api.removeReview;
      return (await sendRuling(reportId)).data.place;
    },
    onSuccess: place => applyPlaceUpdate(place),
    // After a failure too: another moderator may have ruled first.
    onSettled: () =>
      queryClient.invalidateQueries({queryKey: buildReportsKey(memberId)}),
  });
}
