import {type QueryClient, onlineManager} from '@tanstack/react-query';
import {render} from '@testing-library/react-native';
import axios from 'axios';
import AxiosMockAdapter from 'axios-mock-adapter';
import type {ReactNode} from 'react';

import {AppProviders} from '@/AppProviders';
import {BackgroundTasks} from '@/BackgroundTasks';
import {createQueryClient} from '@/api/queryClient';
import {type AppStore, createAppStore} from '@/atoms/adapters';
import {type Member, startSessionAtom} from '@/atoms/session';
import {Navigation} from '@/navigation/Navigation';
import type {RootStackParams, ScreenName} from '@/navigation/types';

import {type TestAdapters, createTestAdapters} from './adapters';

/** Answers the app's requests. One without a handler gets a 404. */
export const mockServer = new AxiosMockAdapter(axios);

beforeEach(() => {
  mockServer.reset();
  onlineManager.setOnline(true);
});

export interface RenderOptions {
  /** Pass the adapters of an earlier render to restart the app on the same storage. */
  adapters?: TestAdapters;
  /** Signs in with the token `token-<member.id>`. */
  member?: Member;
  /** Sets atoms before the first render. */
  initializeStore?: (store: AppStore) => void;
}

export interface RenderContext {
  adapters: TestAdapters;
  store: AppStore;
  queryClient: QueryClient;
}

export async function renderWithProviders(
  children: ReactNode,
  {
    adapters = createTestAdapters(),
    member,
    initializeStore,
  }: RenderOptions = {},
): Promise<RenderContext> {
  const store = createAppStore(adapters);
  if (member) {
    const token = `token-${member.id}`;
    await store.set(startSessionAtom, {token, user: member});
  }
  initializeStore?.(store);
  const queryClient = createQueryClient();
  // A finite gcTime leaves timers that keep Jest running.
  const {queries, mutations} = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: {...queries, gcTime: Infinity},
    mutations: {...mutations, gcTime: Infinity},
  });
  await render(
    <AppProviders store={store} queryClient={queryClient}>
      {children}
    </AppProviders>,
  );
  return {adapters, store, queryClient};
}

/** Renders the whole app with the screen `name` open above the map. */
export function renderScreen<Name extends ScreenName>(
  name: Name,
  {params, ...options}: RenderOptions & {params?: RootStackParams[Name]} = {},
): Promise<RenderContext> {
  const route = {name, params};
  const routes = name === 'Map' ? [route] : [{name: 'Map'}, route];
  return renderWithProviders(
    <>
      <BackgroundTasks />
      <Navigation initialState={{routes}} />
    </>,
    options,
  );
}
