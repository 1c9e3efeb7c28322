import {QueryClient, useQuery} from '@tanstack/react-query';

import {type Mail, requestDevApi} from '../devApi';

const POLL_INTERVAL_MS = 1000;

const queryClient = new QueryClient();

/** Returns the latest mail first, or undefined until it has loaded. */
export function useMailbox(): Mail[] | undefined {
  return useQuery(
    {
      queryKey: ['mailbox'],
      queryFn: () => requestDevApi<Mail[]>('/mailbox'),
      refetchInterval: POLL_INTERVAL_MS,
      networkMode: 'always',
    },
    queryClient,
  ).data;
}
