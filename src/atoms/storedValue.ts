import * as v from 'valibot';

import type {KeyValueStorage} from '@/adapters/keyValueStorage/types';

export interface StoredValue<Value> {
  key: string;
  /** Raise it, and add a migration, whenever a released format changes. */
  version: number;
  schema: v.GenericSchema<unknown, Value>;
  defaultValue: Value;
  /** `migrations[n]` converts a value of version `n` to version `n + 1`. */
  migrations?: Record<number, (value: unknown) => unknown>;
}

/** Drops the invalid items of a list, where `v.array` would reject the valid ones with them. */
export function createListSchema<Item>(
  itemSchema: v.GenericSchema<unknown, Item>,
): v.GenericSchema<unknown, Item[]> {
  return v.pipe(
    v.array(v.unknown()),
    v.transform(items =>
      items.flatMap(item => {
        const result = v.safeParse(itemSchema, item);
        return result.success ? [result.output] : [];
      }),
    ),
  );
}

const envelopeSchema = v.object({version: v.number(), value: v.unknown()});

function parseValue<Value>(
  text: string,
  {key, version, schema, migrations = {}}: StoredValue<Value>,
): Value {
  const envelope = v.parse(envelopeSchema, JSON.parse(text));
  let {value} = envelope;
  for (let current = envelope.version; current !== version; current += 1) {
    const migrate = migrations[current];
    if (migrate === undefined) {
      throw new Error(`${key} has no migration from version ${current}`);
    }
    value = migrate(value);
  }
  return v.parse(schema, value);
}

/** Returns `defaultValue` for missing or corrupt data, so that the app always starts. */
export function decodeStoredValue<Value>(
  storedValue: StoredValue<Value>,
  text: string | null,
): Value {
  if (text === null) {
    return storedValue.defaultValue;
  }
  try {
    return parseValue(text, storedValue);
  } catch {
    return storedValue.defaultValue;
  }
}

export function encodeStoredValue<Value>(
  {version}: StoredValue<Value>,
  value: Value,
): string {
  return JSON.stringify({version, value});
}

export function readStoredValue<Value>(
  storage: KeyValueStorage,
  storedValue: StoredValue<Value>,
): Value {
  return decodeStoredValue(storedValue, storage.getItem(storedValue.key));
}

export function writeStoredValue<Value>(
  storage: KeyValueStorage,
  storedValue: StoredValue<Value>,
  value: Value,
): void {
  storage.setItem(storedValue.key, encodeStoredValue(storedValue, value));
}
