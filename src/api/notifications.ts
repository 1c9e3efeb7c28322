import {
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';

import {memberIdAtom} from '@/atoms/session';

import {useApi} from './ApiProvider';
import type {NotificationPage, NotificationPrefs} from './generated/model';
import {SESSION_QUERY_KEY} from './queryClient';

export function buildNotificationsKey(memberId: string | null) {
  return [SESSION_QUERY_KEY, memberId, 'notifications'] as const;
}

function buildPrefsKey(memberId: string | null) {
  return [SESSION_QUERY_KEY, memberId, 'prefs'] as const;
}

export function useNotificationsQuery(): UseInfiniteQueryResult<
  InfiniteData<NotificationPage>
> {
  const api = useApi();
  const memberId = useAtomValue(memberIdAtom);
  return useInfiniteQuery({
    queryKey: buildNotificationsKey(memberId),
    enabled: memberId !== null,
    staleTime: 0,
    initialPageParam: undefined as string | undefined,
    queryFn: async ({pageParam: cursor, signal}) =>
      (await api.listNotifications({cursor}, {signal})).data,
    getNextPageParam: page => page.nextCursor,
  });
}

export function useMarkNotificationsRead(): UseMutationResult<
  unknown,
  Error,
  string[]
> {
  const api = useApi();
  const queryClient = useQueryClient();
  const memberId = useAtomValue(memberIdAtom);
  return useMutation({
    mutationFn: ids => api.markNotificationsRead({ids}),
    onSuccess: () =>
      queryClient.invalidateQueries({
        queryKey: buildNotificationsKey(memberId),
      }),
  });
}

export function usePrefsQuery(): UseQueryResult<NotificationPrefs> {
  const api = useApi();
  const memberId = useAtomValue(memberIdAtom);
  return useQuery({
    queryKey: buildPrefsKey(memberId),
    enabled: memberId !== null,
    queryFn: async ({signal}) => (await api.getPrefs({signal})).data,
  });
}

export function useUpdatePrefs(): UseMutationResult<
  NotificationPrefs,
  Error,
  NotificationPrefs
> {
  const api = useApi();
  const queryClient = useQueryClient();
  const memberId = useAtomValue(memberIdAtom);
  return useMutation({
    // Mutations of one scope run in order, so the last toggle wins.
    scope: {id: 'prefs'},
    mutationFn: async prefs => (await api.updatePrefs(prefs)).data,
    onSuccess: prefs =>
      queryClient.setQueryData(buildPrefsKey(memberId), prefs),
  });
}
