import {useAtomValue, useSetAtom} from 'jotai';
import {type PropsWithChildren, createContext, use, useMemo} from 'react';

import {useAdapters} from '@/atoms/adapters';
import {expireSessionAtom, tokenAtom} from '@/atoms/session';

import {
  type Api,
  type LocationApi,
  createApi,
  createLocationApi,
} from './client';

interface ApiClients {
  api: Api;
  locationApi: LocationApi;
}

const ApiContext = createContext<ApiClients | null>(null);

export function ApiProvider({children}: PropsWithChildren) {
  const {apiUrl} = useAdapters().config;
  const token = useAtomValue(tokenAtom);
  const expireSession = useSetAtom(expireSessionAtom);
  const clients = useMemo(
    () => ({
      api: createApi(apiUrl, token, expireSession),
      locationApi: createLocationApi(apiUrl),
    }),
    [apiUrl, token, expireSession],
  );
  return <ApiContext value={clients}>{children}</ApiContext>;
}

function useApiClients(): ApiClients {
  const clients = use(ApiContext);
  if (clients === null) {
    throw new Error('useApi and useLocationApi require an ApiProvider');
  }
  return clients;
}

export function useApi(): Api {
  return useApiClients().api;
}

export function useLocationApi(): LocationApi {
  return useApiClients().locationApi;
}
