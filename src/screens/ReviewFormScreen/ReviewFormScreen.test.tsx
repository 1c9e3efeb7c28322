import {onlineManager} from '@tanstack/react-query';
import {fireEvent, screen} from '@testing-library/react-native';

import {lastPinsAtom} from '@/features/map/lastPins';
import {enqueueReviewAtom} from '@/features/reviewQueue/queue';
import {getLocalDate} from '@/features/reviewQueue/reviewValues';
import {allEntriesAtom} from '@/features/reviewQueue/storage';
import {pressButton, pressControl} from '@/testing/actions';
import {buildPlace, buildReview} from '@/testing/factories';
import {mockServer} from '@/testing/render';
import {
  TEXT_LABEL,
  renderForm,
  openForm,
  typeText,
  postWithScore,
  expectFormClosed,
} from '@/testing/reviewForm';
import {buildDraft} from '@/testing/reviewQueue';
import {startReviewServer} from '@/testing/reviewServer';

beforeEach(() => {
  jest.useFakeTimers();
});

describe('posting', () => {
  it('posts a score alone, with unknown answers and today’s date', async () => {
    const {server} = await openForm();

    await postWithScore();

    await expectFormClosed();
    expect(server.reviews).toMatchObject([
      {score: 4, stepFree: 'unknown', visitDate: getLocalDate()},
    ]);
  });

  it('asks for a missing score', async () => {
    const {store} = await openForm();

    await pressButton('Post review');

    expect(await screen.findByText(/^Choose a score/)).toBeOnTheScreen();
    expect(store.get(allEntriesAtom)).toEqual([]);
  });

  it.each([
    [1000, 0],
    [1001, 1],
  ])('for %i emoji shows %i length errors', async (length, expectedCount) => {
    await openForm();

    await typeText(` ${'🙂'.repeat(length)} `);

    expect(screen.queryAllByText(/more than 1,000/)).toHaveLength(
      expectedCount,
    );
  });

  it('shows a follow-up question only for the answer that it refines', async () => {
    await openForm();
    expect(screen.queryByText(/^How many steps/)).toBeNull();

    await pressControl('radio', 'No, Step-free entrance');

    expect(screen.getByText(/^How many steps/)).toBeOnTheScreen();
  });

  it('posts the date from the picker', async () => {
    const {server} = await openForm();
    await pressButton(/change the visit date$/);

    await fireEvent(screen.getByTestId('date-picker'), 'select', '2020-05-01');
    await postWithScore();

    await expectFormClosed();
    expect(server.reviews).toMatchObject([{visitDate: '2020-05-01'}]);
  });

  it('highlights the fields of a 422', async () => {
    const {server} = await openForm();
    const errors = {visitDate: ['Must not be in the future.']};
    server.failNext('create', [422, {code: 'validation_failed', errors}]);

    await postWithScore();

    expect(await screen.findByText(/can’t be in the future/)).toBeOnTheScreen();
  });

  it('queues a review offline for a place known only from its pin', async () => {
    mockServer.onAny().networkError();
    onlineManager.setOnline(false);
    const lastPins = {places: [buildPlace()], clusters: [], placeCount: 1};
    const {store} = await renderForm({
      initializeStore: appStore => appStore.set(lastPinsAtom, lastPins),
    });

    await postWithScore();

    await expectFormClosed();
    expect(store.get(allEntriesAtom)).toMatchObject([{values: {score: 4}}]);
  });

  it('stays open with text that was typed during the request', async () => {
    const {server} = await openForm();
    const releaseRequest = server.holdNext('create');
    await postWithScore();
    await typeText('One more thing');

    releaseRequest();

    await screen.findByText('Review posted. Thank you!');
    expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue(
      'One more thing',
    );
  });
});

describe('an existing review', () => {
  it('is edited in place', async () => {
    const {server} = await openForm([buildReview({text: 'Earlier words'})]);
    await pressControl('radio', /^2 out of 5/);

    await pressButton('Save changes');

    await expectFormClosed();
    expect(server.reviews).toMatchObject([{score: 2, text: 'Earlier words'}]);
  });

  it('is deleted after a confirmation', async () => {
    const {server} = await openForm([buildReview()]);
    await pressButton('Delete review');
    expect(server.reviews).toHaveLength(1);

    await pressButton('Delete');

    await expectFormClosed();
    expect(server.reviews).toEqual([]);
  });

  it('stays deleted when its lost response had left it queued', async () => {
    const server = startReviewServer([
      buildReview({id: buildDraft().reviewId}),
    ]);
    server.failNext('create', [429, {}, {'retry-after': '3600'}]);
    const {store} = await renderForm({
      initializeStore: appStore =>
        appStore.set(enqueueReviewAtom, buildDraft()),
    });
    await pressButton('Delete review');

    await pressButton('Delete');

    await expectFormClosed();
    expect(store.get(allEntriesAtom)).toEqual([]);
  });

  it.each([
    ['reported', 1],
    ['removed', 0],
  ])(
    'that is %s has no form and %i Delete buttons',
    async (status, expectedCount) => {
      startReviewServer([buildReview({status, text: 'Earlier words'})]);

      await renderForm();

      await screen.findByText('Earlier words');
      expect(screen.queryByLabelText(TEXT_LABEL)).toBeNull();
      expect(
        screen.queryAllByRole('button', {name: 'Delete review'}),
      ).toHaveLength(expectedCount);
    },
  );
});

describe('a review from another device', () => {
  async function postIntoConflict() {
    const {server} = await openForm();
    server.reviews.push(buildReview({score: 1, text: 'Earlier words'}));
    await postWithScore();
    await screen.findByText('Earlier words');
    return server;
  }

  it('is overwritten on Replace, which closes the form', async () => {
    const server = await postIntoConflict();

    await pressButton('Replace with the new review');

    await expectFormClosed();
    expect(server.reviews).toMatchObject([{score: 4}]);
  });

  it('does not report a discarded review as posted', async () => {
    await postIntoConflict();

    await pressButton('Discard the new review');

    await expectFormClosed();
    expect(screen.queryByText(/^Review posted/)).toBeNull();
  });
});
