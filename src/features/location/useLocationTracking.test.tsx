import {focusManager} from '@tanstack/react-query';
import {act, renderHook} from '@testing-library/react-native';
import {Provider} from 'jotai';

import {createAppStore} from '@/atoms/adapters';
import {USER_COORDINATE, createTestAdapters} from '@/testing/adapters';

import {MAX_FIX_AGE_MS} from './atoms';
import {useDistanceMeters} from './useDistanceMeters';
import {
  FIX_REFRESH_INTERVAL_MS,
  useLocationTracking,
} from './useLocationTracking';

const DESTINATION = {...USER_COORDINATE, lat: USER_COORDINATE.lat + 0.001};
const EXPECTED_METERS = expect.closeTo(111.2, 1);

async function renderDistance(firstResult) {
  const adapters = createTestAdapters();
  if (firstResult) {
    adapters.location.getCurrentFix.mockResolvedValueOnce(firstResult);
  }
  const store = createAppStore(adapters);
  const {result} = await renderHook(
    () => {
      useLocationTracking();
      return useDistanceMeters(DESTINATION);
    },
    {wrapper: ({children}) => <Provider store={store}>{children}</Provider>},
  );
  return {result, location: adapters.location};
}

async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function setForeground(isForeground) {
  await act(async () => focusManager.setFocused(isForeground));
}

beforeEach(() => {
  jest.useFakeTimers();
  focusManager.setFocused(true);
});

it('returns null when the first fix is older than 5 minutes', async () => {
  const fix = {...USER_COORDINATE, timestamp: Date.now() - MAX_FIX_AGE_MS - 1};

  const {result} = await renderDistance({status: 'available', fix});

  expect(result.current).toBeNull();
});

it('keeps a stationary user’s distance by refreshing the fix', async () => {
  const {result} = await renderDistance();

  await advanceTime(2 * MAX_FIX_AGE_MS);

  expect(result.current).toEqual(EXPECTED_METERS);
});

it.each([
  [MAX_FIX_AGE_MS - 1, EXPECTED_METERS],
  [MAX_FIX_AGE_MS + 1, null],
])(
  'expires the fix at 5 minutes when no other arrives (%i ms)',
  async (durationMs, expected) => {
    const {result, location} = await renderDistance();
    location.getCurrentFix.mockResolvedValue({status: 'unavailable'});

    await advanceTime(durationMs);

    expect(result.current).toEqual(expected);
  },
);

it('follows the user', async () => {
  const {result, location} = await renderDistance();

  await act(() => location.onFix.emit({...DESTINATION, timestamp: Date.now()}));

  expect(result.current).toBe(0);
});

it('drops the fix when permission is withdrawn', async () => {
  const {result, location} = await renderDistance();
  location.getCurrentFix.mockResolvedValue({status: 'denied'});

  await advanceTime(FIX_REFRESH_INTERVAL_MS);

  expect(result.current).toBeNull();
});

it('finds permission granted in Settings on returning to the foreground', async () => {
  const {result} = await renderDistance({status: 'denied'});

  await setForeground(false);
  await setForeground(true);

  expect(result.current).toEqual(EXPECTED_METERS);
});

it('prompts only at launch', async () => {
  const {location} = await renderDistance({status: 'denied'});

  await setForeground(false);
  await setForeground(true);

  expect(location.getCurrentFix.mock.calls).toEqual([
    [{canPrompt: true}],
    [{canPrompt: false}],
  ]);
});

it('asks for no fix in the background', async () => {
  const {location} = await renderDistance();

  await setForeground(false);
  await advanceTime(2 * FIX_REFRESH_INTERVAL_MS);

  expect(location.getCurrentFix).toHaveBeenCalledTimes(1);
});
