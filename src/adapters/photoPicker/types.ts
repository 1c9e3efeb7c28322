/** Plain data, so that it can be stored with a draft or a queued review. */
export interface LocalPhoto {
  /** Readable by `<Image>` and by `createUploadPart`, also after a restart. */
  uri: string;
  mimeType: string;
  byteCount: number;
}

export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  | {status: 'picked'; photo: LocalPhoto}
  | {status: 'cancelled' | 'denied' | 'unavailable'};

export interface PhotoPicker {
  pickPhoto: (source: PhotoSource) => Promise<PhotoPickResult>;
  /** Returns the value that this platform's `FormData` uploads as a file. Rejects when the file is missing. */
  createUploadPart: (photo: LocalPhoto) => Promise<Blob>;
  /** Deletes the app's own copy; the original in the library stays. */
  deletePhoto: (photo: LocalPhoto) => Promise<void>;
}
