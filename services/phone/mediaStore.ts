import { FirebaseError } from 'firebase/app';
import {
  deleteObject,
  type FirebaseStorage,
  getDownloadURL,
  ref,
  uploadBytesResumable,
} from 'firebase/storage';

import type { LocalFile, MediaStore, UploadOptions } from '../types';
import { openBlob } from './openBlob';

// With no signal the SDK would keep trying for 2 and 10 minutes before a screen could offer a retry.
const LOOKUP_PATIENCE_MS = 15_000;
const UPLOAD_PATIENCE_MS = 120_000;

// A path is never used for a second file.
const CACHE_FOR_GOOD = 'private, max-age=31536000, immutable';

function isAlreadyGone(error: unknown): boolean {
  return error instanceof FirebaseError && error.code === 'storage/object-not-found';
}

export function createMediaStore(storage: FirebaseStorage): MediaStore {
  storage.maxOperationRetryTime = LOOKUP_PATIENCE_MS;
  storage.maxUploadRetryTime = UPLOAD_PATIENCE_MS;

  return {
    getUrl: (path) => getDownloadURL(ref(storage, path)),

    async upload(file: LocalFile, path: string, options: UploadOptions = {}): Promise<void> {
      const { onProgress, signal } = options;
      const blob = await openBlob(file.uri);
      if (signal?.aborted) throw new Error('The upload was cancelled.');

      const task = uploadBytesResumable(ref(storage, path), blob, {
        contentType: file.mimeType,
        cacheControl: CACHE_FOR_GOOD,
      });
      task.on('state_changed', (sent) => onProgress?.(sent.bytesTransferred / sent.totalBytes));
      signal?.addEventListener('abort', () => task.cancel());
      await task;
    },

    async remove(path: string): Promise<void> {
      try {
        await deleteObject(ref(storage, path));
      } catch (error) {
        if (!isAlreadyGone(error)) throw error;
      }
    },
  };
}
