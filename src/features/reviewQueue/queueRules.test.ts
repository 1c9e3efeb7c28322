import {findNextEntry, getStateAfterFailure} from './queueRules';

const NOW = 1_000_000;
const PENDING = {type: 'pending'};

beforeEach(() => {
  jest.useFakeTimers({now: NOW});
});

describe('getStateAfterFailure', () => {
  const firstRetry = {type: 'retrying', attemptCount: 1, retryAt: NOW + 2_000};

  it.each([
    ['a network error or timeout', {}, firstRetry],
    ['a 500', {status: 500}, firstRetry],
    ['a proxy’s 408', {status: 408}, firstRetry],
    ['a 429 without Retry-After', {status: 429}, firstRetry],
    [
      'a 429',
      {status: 429, retryAfterSeconds: 60},
      {type: 'rateLimited', retryAt: NOW + 60_000},
    ],
    ['a 401', {status: 401}, PENDING],
    [
      'review_exists',
      {status: 409, code: 'review_exists', reviewId: 'other'},
      {type: 'conflict', existingReviewId: 'other'},
    ],
    [
      'a 422',
      {status: 422, code: 'validation_failed', errors: {text: ['Too long']}},
      {type: 'failed', reason: 'invalid', fieldNames: ['text']},
    ],
    [
      'a 400 without a code',
      {status: 400},
      {type: 'failed', reason: 'other', fieldNames: []},
    ],
  ])('handles %s', (_, failure, expectedState) => {
    expect(getStateAfterFailure(PENDING, failure)).toEqual(expectedState);
  });

  it.each([
    [1, 4_000],
    [4, 32_000],
    [8, 300_000],
    [5_000, 300_000],
  ])('after %i attempts waits %i ms', (attemptCount, expectedDelayMs) => {
    const state = getStateAfterFailure({...firstRetry, attemptCount}, {});

    expect(state.retryAt).toBe(NOW + expectedDelayMs);
  });
});

describe('findNextEntry', () => {
  const pending = {state: PENDING};

  it('returns the oldest of the due entries', () => {
    const overdue = {state: {type: 'rateLimited', retryAt: NOW - 1}};

    expect(findNextEntry([overdue, pending])).toBe(overdue);
  });

  it('skips an entry that is not due', () => {
    const waiting = {state: {type: 'rateLimited', retryAt: NOW + 1}};

    expect(findNextEntry([waiting, pending])).toBe(pending);
  });

  it.each(['failed', 'conflict', 'photosRefused'])(
    'never returns a %s entry',
    type => {
      expect(findNextEntry([{state: {type}}])).toBeUndefined();
    },
  );
});
