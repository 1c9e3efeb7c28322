import type {PhotoPicker} from '@/adapters/photoPicker/types';

import {requestDevApi} from '../devApi';
import {getSettings} from '../device/state';

function chooseFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*,.heic';
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Opens the file chooser. The dev server keeps the app's copy, so that it survives a reload. */
export const fakePhotoPicker: PhotoPicker = {
  pickPhoto: async source => {
    if (source === 'camera' && !getSettings().isCameraAllowed) {
      return {status: 'denied'};
    }
    const file = await chooseFile();
    if (!file) {
      return {status: 'cancelled'};
    }
    const {uri} = await requestDevApi<{uri: string}>('/device-files', {
      method: 'POST',
      body: file,
    });
    return {
      status: 'picked',
      photo: {uri, mimeType: file.type, byteCount: file.size},
    };
  },
  createUploadPart: async ({uri, mimeType}) => {
    const response = await fetch(uri);
    if (!response.ok) {
      throw new Error(`The file ${uri} is missing`);
    }
    return new File([await response.blob()], 'photo', {type: mimeType});
  },
  deletePhoto: async ({uri}) => {
    await fetch(uri, {method: 'DELETE'});
  },
};
