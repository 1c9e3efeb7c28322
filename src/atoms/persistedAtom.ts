import {type WritableAtom, atom} from 'jotai';
import {atomWithDefault} from 'jotai/utils';

import {adaptersAtom} from './adapters';
import {
  type StoredValue,
  readStoredValue,
  writeStoredValue,
} from './storedValue';

type Update<Value> = Value | ((previousValue: Value) => Value);

/** An atom that is read from the phone's storage on first use and written on every change. */
export function createPersistedAtom<Value>(
  storedValue: StoredValue<Value>,
): WritableAtom<Value, [Update<Value>], void> {
  const valueAtom = atomWithDefault(get =>
    readStoredValue(get(adaptersAtom).keyValueStorage, storedValue),
  );
  return atom(
    get => get(valueAtom),
    (get, set, update: Update<Value>) => {
      const value =
        update instanceof Function ? update(get(valueAtom)) : update;
      writeStoredValue(get(adaptersAtom).keyValueStorage, storedValue, value);
      set(valueAtom, value);
    },
  );
}
