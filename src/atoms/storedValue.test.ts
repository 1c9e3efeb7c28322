import * as v from 'valibot';

import {createMemoryStorage} from '@/testing/adapters';

import {
  createListSchema,
  readStoredValue,
  writeStoredValue,
} from './storedValue';

const storedNames = {
  key: 'names',
  version: 2,
  schema: v.array(v.string()),
  defaultValue: [],
  migrations: {1: name => [name]},
};

describe('writeStoredValue', () => {
  it('stores the version beside the value', () => {
    const storage = createMemoryStorage();

    writeStoredValue(storage, storedNames, ['Giulia']);

    expect(storage.getItem('names')).toBe('{"version":2,"value":["Giulia"]}');
  });
});

describe('readStoredValue', () => {
  it('returns what writeStoredValue wrote', () => {
    const storage = createMemoryStorage();
    writeStoredValue(storage, storedNames, ['Giulia']);

    expect(readStoredValue(storage, storedNames)).toEqual(['Giulia']);
  });

  it('migrates an older version', () => {
    const storage = createMemoryStorage();
    storage.setItem('names', '{"version":1,"value":"Giulia"}');

    expect(readStoredValue(storage, storedNames)).toEqual(['Giulia']);
  });

  it.each([
    ['truncated JSON', '{"version":2,"val'],
    ['no version', '["Giulia"]'],
    ['a value of the wrong shape', '{"version":2,"value":[1]}'],
    ['a newer version', '{"version":3,"value":["Giulia"]}'],
  ])('returns the default for %s', (_, text) => {
    const storage = createMemoryStorage();
    storage.setItem('names', text);

    expect(readStoredValue(storage, storedNames)).toEqual([]);
  });
});

describe('createListSchema', () => {
  it('keeps the valid items around an invalid one', () => {
    const schema = createListSchema(v.string());

    expect(v.parse(schema, ['Giulia', 7, 'Marta'])).toEqual([
      'Giulia',
      'Marta',
    ]);
  });
});
