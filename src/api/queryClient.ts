import {QueryClient} from '@tanstack/react-query';

const STALE_TIME_MS = 30_000;

/** The first key segment of every query whose response depends on who asks. */
export const SESSION_QUERY_KEY = 'session';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Fail at once when offline; a paused query would show its skeleton forever.
        networkMode: 'always',
        refetchOnReconnect: true,
        // Retries would delay the error state far beyond the request timeout.
        retry: false,
        staleTime: STALE_TIME_MS,
      },
      mutations: {networkMode: 'always'},
    },
  });
}
