import {onlineManager} from '@tanstack/react-query';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {expireSessionAtom} from '@/atoms/session';
import {lastPinsAtom} from '@/features/map/lastPins';
import {enqueueReviewAtom} from '@/features/reviewQueue/queue';
import {getLocalDate} from '@/features/reviewQueue/reviewValues';
import {allDraftsAtom, allEntriesAtom} from '@/features/reviewQueue/storage';
import {pressButton, pressControl} from '@/testing/actions';
import {
  PLACE_ID,
  buildPlace,
  buildReview,
  buildUser,
} from '@/testing/factories';
import {mockServer, renderScreen} from '@/testing/render';
import {buildDraft, buildPickedPhoto, signIn} from '@/testing/reviewQueue';
import {startReviewServer} from '@/testing/reviewServer';

const TEXT_LABEL = 'Anything else? (optional)';

beforeEach(() => {
  jest.useFakeTimers();
});

function renderForm(options = {}) {
  return renderScreen('ReviewForm', {
    params: {placeId: PLACE_ID},
    member: buildUser(),
    ...options,
  });
}

async function openForm(reviews = []) {
  const server = startReviewServer(reviews);
  const context = await renderForm();
  await screen.findByText('How accessible was it?');
  return {server, ...context};
}

function typeText(text) {
  return fireEvent.changeText(screen.getByLabelText(TEXT_LABEL), text);
}

async function postWithScore() {
  await pressControl('radio', /^4 out of 5/);
  await pressButton('Post review');
}

function expectFormClosed() {
  return waitFor(() => expect(screen.queryByLabelText(TEXT_LABEL)).toBeNull());
}

async function pickEntrancePhoto(adapters, result) {
  adapters.photoPicker.pickPhoto.mockResolvedValue(result);
  await pressButton('Entrance, add a photo');
  await pressButton('Take a photo');
}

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

describe('the draft', () => {
  async function expireSessionWhileTyping() {
    const {store} = await openForm();
    await typeText('My words');
    await act(() => store.set(expireSessionAtom, `token-${buildUser().id}`));
    await screen.findByText('Please sign in again');
    return store;
  }

  it('survives a restart', async () => {
    const {adapters} = await openForm();
    await typeText('My words');
    await screen.unmount();

    await renderForm({adapters});

    expect(await screen.findByLabelText(TEXT_LABEL)).toHaveDisplayValue(
      'My words',
    );
  });

  it('survives a 401', async () => {
    const store = await expireSessionWhileTyping();

    await signIn(store, buildUser());

    expect(await screen.findByLabelText(TEXT_LABEL)).toHaveDisplayValue(
      'My words',
    );
  });

  it('is not shown to another member who signs in after a 401', async () => {
    const store = await expireSessionWhileTyping();

    await signIn(store, buildUser({id: 'other-member'}));

    expect(await screen.findByLabelText(TEXT_LABEL)).toHaveDisplayValue('');
  });

  it('stays when the member answers Keep writing', async () => {
    await openForm();
    await typeText('My words');

    await pressButton('Close');
    await pressButton('Keep writing');

    expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('My words');
  });

  it('is removed when the member answers Discard changes', async () => {
    const {store} = await openForm();
    await typeText('My words');

    await pressButton('Close');
    await pressButton('Discard changes');

    await expectFormClosed();
    expect(store.get(allDraftsAtom)).toEqual([]);
  });

  it('raises no question once its change is undone', async () => {
    await openForm();
    await typeText('My words');
    await typeText('');

    await pressButton('Close');

    await expectFormClosed();
  });
});

describe('photos', () => {
  const {file} = buildPickedPhoto('entrance');

  it('shows the progress of an upload', async () => {
    const {server, adapters} = await openForm();
    server.holdNext('upload');
    await pickEntrancePhoto(adapters, {status: 'picked', photo: file});
    await postWithScore();
    const progressBar = await screen.findByRole('progressbar', {
      name: /Entrance/,
    });

    await act(() =>
      mockServer.history.post.at(-1).onUploadProgress({progress: 0.4}),
    );

    expect(progressBar).toHaveAccessibilityValue({now: 40});
  });

  it('refuses a file over 15 MB when it is picked', async () => {
    const {adapters} = await openForm();
    const photo = {...file, byteCount: 15 * 1024 * 1024 + 1};

    await pickEntrancePhoto(adapters, {status: 'picked', photo});

    expect(await screen.findByText(/larger than 15 MB/)).toBeOnTheScreen();
  });

  it('offers Settings when the camera is denied', async () => {
    const {adapters} = await openForm();
    await pickEntrancePhoto(adapters, {status: 'denied'});

    await pressButton('Open Settings');

    expect(adapters.linking.openSettings).toHaveBeenCalled();
  });

  it('deletes the phone’s copy of a removed photo', async () => {
    const {adapters} = await openForm();
    await pickEntrancePhoto(adapters, {status: 'picked', photo: file});

    await pressButton('Entrance, change or remove the photo');
    await pressButton('Remove photo');

    expect(adapters.photoPicker.deletePhoto).toHaveBeenCalledWith(file);
  });
});
