import {screen} from '@testing-library/react-native';

import {pressButton} from '@/testing/actions';
import {mockServer} from '@/testing/render';
import {
  HOUR_MS,
  advanceTime,
  buildDraft,
  renderQueue,
  submitReview,
} from '@/testing/reviewQueue';
import {startReviewServer} from '@/testing/reviewServer';

import {allEntriesAtom} from './storage';

beforeEach(() => {
  jest.useFakeTimers();
});

describe('after another 4xx', () => {
  async function submitRefusedReview() {
    startReviewServer().failNext('create', [409, {code: 'review_removed'}]);
    const {store} = await renderQueue();
    await submitReview(store, buildDraft({text: 'My words'}));
    await advanceTime(HOUR_MS);
    return store;
  }

  it('keeps the content without retrying', async () => {
    const store = await submitRefusedReview();

    expect(store.get(allEntriesAtom)[0].values.text).toBe('My words');
    expect(mockServer.history.post).toHaveLength(1);
  });

  it('gives the reason and offers Edit', async () => {
    await submitRefusedReview();

    expect(screen.getByText(/A moderator removed/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Edit'})).toBeOnTheScreen();
  });

  it('removes the entry after a confirmed Discard', async () => {
    const store = await submitRefusedReview();

    await pressButton('Discard');
    await pressButton('Yes, discard');
    await advanceTime();

    expect(store.get(allEntriesAtom)).toEqual([]);
  });
});
