import {createMMKV} from 'react-native-mmkv';

import type {KeyValueStorage} from './types';

/** The native projects exclude MMKV's default directory from backups. */
export function createNativeKeyValueStorage(): KeyValueStorage {
  const storage = createMMKV();
  return {
    getItem: key => storage.getString(key) ?? null,
    setItem: (key, value) => storage.set(key, value),
    removeItem: key => {
      storage.remove(key);
    },
  };
}
