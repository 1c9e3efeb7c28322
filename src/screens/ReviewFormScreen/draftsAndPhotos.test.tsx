import {act, screen, userEvent} from '@testing-library/react-native';

import {expireSessionAtom} from '@/atoms/session';
import {allDraftsAtom} from '@/features/reviewQueue/storage';
import {pressButton} from '@/testing/actions';
import {buildUser} from '@/testing/factories';
import {mockServer, renderScreen} from '@/testing/render';
import {
  TEXT_LABEL,
  renderForm,
  openForm,
  typeText,
  postWithScore,
  expectFormClosed,
} from '@/testing/reviewForm';
import {buildPickedPhoto, signIn} from '@/testing/reviewQueue';

beforeEach(() => {
  jest.useFakeTimers();
});

async function pickEntrancePhoto(adapters, result) {
  adapters.photoPicker.pickPhoto.mockResolvedValue(result);
  await pressButton('Entrance, add a photo');
  await pressButton('Take a photo');
}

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

  it('reopens when the app was ended while the camera was open', async () => {
    const {adapters} = await openForm();
    await typeText('My words');
    adapters.photoPicker.pickPhoto.mockReturnValue(new Promise(() => {}));
    await pressButton('Entrance, add a photo');
    // Unlike `pressButton`, this does not wait for the camera to return.
    await userEvent.press(screen.getByRole('button', {name: 'Take a photo'}));
    await screen.unmount();

    await renderScreen('Map', {adapters});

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

  it('stays when the member answers Keep editing', async () => {
    await openForm();
    await typeText('My words');

    await pressButton('Close');
    await pressButton('Keep editing');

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
