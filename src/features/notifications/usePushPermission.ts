import {useMutation, useQuery} from '@tanstack/react-query';

import type {PushPermission} from '@/adapters/pushGateway/types';
import {useAdapters} from '@/atoms/adapters';

interface PushPermissionState {
  /** Undefined until the system has answered. Read again on each foreground. */
  permission: PushPermission | undefined;
  requestPermission: () => void;
}

export function usePushPermission(): PushPermissionState {
  const {pushGateway} = useAdapters();
  const query = useQuery({
    queryKey: ['pushPermission'],
    staleTime: 0,
    queryFn: () => pushGateway.getPermission(),
  });
  const request = useMutation({
    mutationFn: () => pushGateway.register(),
    onSettled: () => query.refetch(),
  });
  const isRefused = request.isError && query.data !== 'granted';
  return {
    permission: isRefused ? 'denied' : query.data,
    requestPermission: () => request.mutate(),
  };
}
