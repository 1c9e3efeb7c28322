import {Platform} from 'react-native';
import {Dirs, FileSystem} from 'react-native-file-access';
import {
  type ImagePickerResponse,
  type OptionsCommon,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';

import type {LocalPhoto, PhotoPickResult, PhotoPicker} from './types';

/** Inside the documents directory, which the system never purges. AppDelegate excludes it from backups. */
export const PHOTO_DIRECTORY_NAME = 'photos';

const PHOTO_DIRECTORY = `${Dirs.DocumentDir}/${PHOTO_DIRECTORY_NAME}`;

/** Larger than the server's display size, and small enough to upload on a slow connection. */
const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 2560,
  maxHeight: 2560,
  quality: 0.8,
};

function getFileName(uri: string): string {
  return uri.slice(uri.lastIndexOf('/') + 1);
}

function getStoredPath(uri: string): string {
  return `${PHOTO_DIRECTORY}/${getFileName(uri)}`;
}

/** An iOS app's absolute path changes with each update; `<Image>` expands `~` to the current one. */
function buildStoredUri(temporaryUri: string): string {
  return Platform.OS === 'ios'
    ? `~/Documents/${PHOTO_DIRECTORY_NAME}/${getFileName(temporaryUri)}`
    : `file://${getStoredPath(temporaryUri)}`;
}

/** Moves the picker's uniquely named file out of the cache directory. */
async function storePhoto(temporaryUri: string): Promise<string> {
  if (!(await FileSystem.exists(PHOTO_DIRECTORY))) {
    await FileSystem.mkdir(PHOTO_DIRECTORY);
  }
  await FileSystem.mv(temporaryUri, getStoredPath(temporaryUri));
  return buildStoredUri(temporaryUri);
}

async function toPickResult({
  didCancel,
  errorCode,
  assets,
}: ImagePickerResponse): Promise<PhotoPickResult> {
  if (didCancel) {
    return {status: 'cancelled'};
  }
  const asset = assets?.[0];
  if (asset?.uri === undefined) {
    return {status: errorCode === 'permission' ? 'denied' : 'unavailable'};
  }
  const photo: LocalPhoto = {
    uri: await storePhoto(asset.uri),
    mimeType: asset.type ?? 'image/jpeg',
    byteCount: asset.fileSize ?? 0,
  };
  return {status: 'picked', photo};
}

export const nativePhotoPicker: PhotoPicker = {
  pickPhoto: source =>
    (source === 'camera' ? launchCamera : launchImageLibrary)(PICKER_OPTIONS)
      .then(toPickResult)
      // The move fails when the storage is full.
      .catch(() => ({status: 'unavailable'})),
  createUploadPart: async ({uri, mimeType}) => {
    const path = getStoredPath(uri);
    if (!(await FileSystem.exists(path))) {
      throw new Error(`The photo file ${path} is missing`);
    }
    // React Native's FormData streams a file from this descriptor, and does not accept a Blob.
    const file = {
      uri: `file://${path}`,
      type: mimeType,
      name: getFileName(uri),
    };
    return file as unknown as Blob;
  },
  deletePhoto: async ({uri}) => {
    const path = getStoredPath(uri);
    if (await FileSystem.exists(path)) {
      await FileSystem.unlink(path);
    }
  },
};
