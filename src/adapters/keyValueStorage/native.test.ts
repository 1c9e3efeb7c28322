import {createNativeKeyValueStorage} from './native';

// Under Jest, MMKV uses its own in-memory implementation and never calls Nitro.
jest.mock('react-native-nitro-modules', () => ({}));

it('returns a stored value', () => {
  const storage = createNativeKeyValueStorage();

  storage.setItem('key', 'value');

  expect(storage.getItem('key')).toBe('value');
});

it('returns null for a removed value', () => {
  const storage = createNativeKeyValueStorage();
  storage.setItem('key', 'value');

  storage.removeItem('key');

  expect(storage.getItem('key')).toBeNull();
});
