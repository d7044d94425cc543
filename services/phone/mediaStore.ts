import { FirebaseError } from 'firebase/app';
import {
  deleteObject,
  type FirebaseStorage,
  getDownloadURL,
  ref,
  uploadBytesResumable,
  type UploadTask,
} from 'firebase/storage';

import { NoConnectionError } from '../errors';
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

/** The SDK retries a request that fails, but waits for ever on one that goes unanswered. */
function unlessStalled(task: UploadTask): Promise<unknown> {
  const startedAt = Date.now();
  let timer: ReturnType<typeof setTimeout> | undefined;

  return new Promise((resolve, reject) => {
    function giveUp(): void {
      reject(new NoConnectionError());
      task.cancel();
    }

    // Progress is reported a piece at a time, and each piece is as large as all before it.
    function waitForNextPiece(): void {
      clearTimeout(timer);
      timer = setTimeout(giveUp, UPLOAD_PATIENCE_MS + 2 * (Date.now() - startedAt));
    }

    waitForNextPiece();
    task.on('state_changed', waitForNextPiece);
    task.then(resolve, reject);
  }).finally(() => clearTimeout(timer));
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
      await unlessStalled(task);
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
