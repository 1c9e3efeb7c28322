import {useAtomValue, useSetAtom} from 'jotai';
import {type PropsWithChildren, createContext, use, useMemo} from 'react';

import {useAdapters} from '@/atoms/adapters';
import {expireSessionAtom, tokenAtom} from '@/atoms/session';

import {
  type AnonymousApi,
  type Api,
  createAnonymousApi,
  createApi,
} from './client';

interface ApiClients {
  api: Api;
  anonymousApi: AnonymousApi;
}

const ApiContext = createContext<ApiClients | null>(null);

export function ApiProvider({children}: PropsWithChildren) {
  const {apiUrl} = useAdapters().config;
  const token = useAtomValue(tokenAtom);
  const expireSession = useSetAtom(expireSessionAtom);
  const clients = useMemo(
    () => ({
      api: createApi(apiUrl, token, expireSession),
      anonymousApi: createAnonymousApi(apiUrl),
    }),
    [apiUrl, token, expireSession],
  );
  return <ApiContext value={clients}>{children}</ApiContext>;
}

function useApiClients(): ApiClients {
  const clients = use(ApiContext);
  if (clients === null) {
    throw new Error('useApi and useAnonymousApi require an ApiProvider');
  }
  return clients;
}

export function useApi(): Api {
  return useApiClients().api;
}

export function useAnonymousApi(): AnonymousApi {
  return useApiClients().anonymousApi;
}
