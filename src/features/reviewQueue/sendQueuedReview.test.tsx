import {act, screen} from '@testing-library/react-native';

import {endSessionAtom} from '@/atoms/session';
import {buildReview} from '@/testing/factories';
import {
  FIRST_BACKOFF_MS,
  advanceTime,
  buildDraft,
  buildPickedPhoto,
  renderQueue,
  submitReview,
} from '@/testing/reviewQueue';
import {startReviewServer} from '@/testing/reviewServer';

import {queuedReviewsAtom} from './queue';

const DRAFT = buildDraft({
  photos: [buildPickedPhoto('entrance'), buildPickedPhoto('toilet')],
});

beforeEach(() => {
  jest.useFakeTimers();
});

function listPhotoIds(server) {
  return server.reviews[0].photos.map(({id}) => id);
}

it('keeps the entry until its last photo is uploaded', async () => {
  startReviewServer().failNext('upload', [503]);
  const {store} = await renderQueue();
  await submitReview(store, DRAFT);
  expect(screen.getByText(/Its photos will follow/)).toBeOnTheScreen();

  await advanceTime(FIRST_BACKOFF_MS);

  expect(store.get(queuedReviewsAtom)).toEqual([]);
});

it('stores a photo once when its response is lost', async () => {
  const server = startReviewServer();
  server.failNext('upload', 'lostResponse');
  const {store} = await renderQueue();

  await submitReview(store, DRAFT);
  await advanceTime(FIRST_BACKOFF_MS);

  expect(listPhotoIds(server)).toEqual(['entrance-photo', 'toilet-photo']);
});

it.each([
  [413, 'photo_too_large', /Entrance: the photo is larger than 15 MB/],
  [422, 'photo_too_many_pixels', /Entrance: .* 50 megapixels/],
  [422, 'photo_unsupported', /Entrance: that file isn’t a JPEG/],
])(
  'keeps the review and its other photo after %i %s',
  async (status, code, expectedMessage) => {
    const server = startReviewServer();
    server.failNext('upload', [status, {code}]);
    const {store} = await renderQueue();

    await submitReview(store, DRAFT);

    expect(listPhotoIds(server)).toEqual(['toilet-photo']);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  },
);

it('reports a photo whose file is missing', async () => {
  startReviewServer();
  const {store, adapters} = await renderQueue();
  adapters.photoPicker.createUploadPart.mockRejectedValueOnce(new Error());

  await submitReview(store, DRAFT);

  expect(screen.getByText(/no longer on this phone/)).toBeOnTheScreen();
});

it('deletes the photos that an edit removed', async () => {
  const photo = {id: 'old', label: 'entrance', url: '', thumbnailUrl: ''};
  const review = buildReview({id: DRAFT.reviewId, photos: [photo]});
  const server = startReviewServer([review]);
  const {store} = await renderQueue();

  await submitReview(store, {...DRAFT, isPosted: true});

  expect(listPhotoIds(server)).toEqual(['entrance-photo', 'toilet-photo']);
});

it('deletes the phone’s copies only after the upload', async () => {
  const releaseRequest = startReviewServer().holdNext('upload');
  const {store, adapters} = await renderQueue();
  await submitReview(store, DRAFT);
  expect(adapters.photoPicker.deletePhoto).not.toHaveBeenCalled();

  releaseRequest();
  await advanceTime();

  expect(adapters.photoPicker.deletePhoto).toHaveBeenCalledTimes(2);
});

it('starts no further upload after the session ends', async () => {
  const server = startReviewServer();
  const releaseRequest = server.holdNext('upload');
  const {store} = await renderQueue();
  await submitReview(store, DRAFT);

  await act(() => store.set(endSessionAtom));
  releaseRequest();
  await advanceTime();

  expect(listPhotoIds(server)).toEqual(['entrance-photo']);
});
