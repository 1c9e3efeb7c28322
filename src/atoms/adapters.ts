import {atom, createStore, useAtomValue} from 'jotai';

import type {Adapters} from '@/adapters/types';

export type AppStore = ReturnType<typeof createStore>;

const injectedAdaptersAtom = atom<Adapters | null>(null);

export const adaptersAtom = atom(get => {
  const adapters = get(injectedAdaptersAtom);
  if (adapters === null) {
    throw new Error('adaptersAtom requires a store from createAppStore');
  }
  return adapters;
});

export function createAppStore(adapters: Adapters): AppStore {
  const store = createStore();
  store.set(injectedAdaptersAtom, adapters);
  return store;
}

export function useAdapters(): Adapters {
  return useAtomValue(adaptersAtom);
}
