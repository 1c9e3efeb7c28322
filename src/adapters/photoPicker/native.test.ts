import {Platform} from 'react-native';
import {FileSystem} from 'react-native-file-access';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

import {nativePhotoPicker} from './native';

const mockPaths = new Set();

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-file-access', () => ({
  Dirs: {DocumentDir: '/documents'},
  FileSystem: {
    exists: async path => mockPaths.has(path),
    mkdir: jest.fn(async path => mockPaths.add(path)),
    mv: jest.fn(async (_, targetPath) => mockPaths.add(targetPath)),
    unlink: async path => mockPaths.delete(path),
  },
}));

const response = {
  assets: [{uri: 'file:///cache/a.jpg', type: 'image/jpeg', fileSize: 900}],
};

async function pickLibraryPhoto() {
  return (await nativePhotoPicker.pickPhoto('library')).photo;
}

beforeEach(() => {
  mockPaths.clear();
  launchCamera.mockResolvedValue(response);
  launchImageLibrary.mockResolvedValue(response);
});

it('opens the camera for the camera source', async () => {
  await nativePhotoPicker.pickPhoto('camera');

  expect(launchCamera).toHaveBeenCalledTimes(1);
});

it('moves the picked file out of the cache directory', async () => {
  await pickLibraryPhoto();

  expect(FileSystem.mv).toHaveBeenCalledWith(
    'file:///cache/a.jpg',
    '/documents/photos/a.jpg',
  );
});

it('creates the directory once, since Android rejects an existing one', async () => {
  await pickLibraryPhoto();
  await pickLibraryPhoto();

  expect(FileSystem.mkdir).toHaveBeenCalledTimes(1);
});

it('returns a URI that survives an app update', async () => {
  expect(await pickLibraryPhoto()).toEqual({
    uri: Platform.select({
      ios: '~/Documents/photos/a.jpg',
      android: 'file:///documents/photos/a.jpg',
    }),
    mimeType: 'image/jpeg',
    byteCount: 900,
  });
});

it.each([
  [{didCancel: true}, 'cancelled'],
  [{errorCode: 'permission'}, 'denied'],
  [{errorCode: 'camera_unavailable'}, 'unavailable'],
])('reports the response %j as %s', async (failure, expectedStatus) => {
  launchCamera.mockResolvedValue(failure);

  expect(await nativePhotoPicker.pickPhoto('camera')).toEqual({
    status: expectedStatus,
  });
});

it('reports a failed move as unavailable', async () => {
  FileSystem.mv.mockRejectedValueOnce(new Error('No space left'));

  expect(await nativePhotoPicker.pickPhoto('library')).toEqual({
    status: 'unavailable',
  });
});

it('describes the stored file for FormData', async () => {
  const photo = await pickLibraryPhoto();

  expect(await nativePhotoPicker.createUploadPart(photo)).toEqual({
    uri: 'file:///documents/photos/a.jpg',
    type: 'image/jpeg',
    name: 'a.jpg',
  });
});

it('rejects the upload of a deleted photo', async () => {
  const photo = await pickLibraryPhoto();

  await nativePhotoPicker.deletePhoto(photo);

  await expect(nativePhotoPicker.createUploadPart(photo)).rejects.toThrow(
    'is missing',
  );
});
