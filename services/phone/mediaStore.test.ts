import { FirebaseError } from 'firebase/app';
import { deleteObject, uploadBytesResumable } from 'firebase/storage';

import { NoConnectionError } from '../errors';
import { createMediaStore } from './mediaStore';

jest.mock('./openBlob', () => ({ openBlob: async () => 'blob' }));
jest.mock('firebase/storage', () => ({
  ref: (_storage, path) => path,
  deleteObject: jest.fn(),
  uploadBytesResumable: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.useRealTimers());

const store = createMediaStore({});
const file = { uri: 'file:///clip.m4a', name: 'clip.m4a', mimeType: 'audio/mp4', bytes: 200 };

function aTaskThatReportsAQuarterThenEnds() {
  let cancel;
  const task = new Promise((resolve, reject) => {
    cancel = () => reject(new Error('storage/canceled'));
    setTimeout(resolve);
  });
  const on = (_event, report) =>
    queueMicrotask(() => report({ bytesTransferred: 50, totalBytes: 200 }));
  return Object.assign(task, { cancel, on });
}

function aTaskThatNeverEnds() {
  return Object.assign(new Promise(() => {}), { cancel: jest.fn(), on: jest.fn() });
}

test('an upload states its type, which the rules check', async () => {
  uploadBytesResumable.mockImplementation(aTaskThatReportsAQuarterThenEnds);
  await store.upload(file, 'uid/clip');
  expect(uploadBytesResumable.mock.lastCall).toMatchObject([
    'uid/clip',
    'blob',
    { contentType: 'audio/mp4' },
  ]);
});

test('progress is reported as a fraction', async () => {
  uploadBytesResumable.mockImplementation(aTaskThatReportsAQuarterThenEnds);
  const onProgress = jest.fn();
  await store.upload(file, 'uid/clip', { onProgress });
  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test('an upload cancelled midway rejects', async () => {
  uploadBytesResumable.mockImplementation(aTaskThatReportsAQuarterThenEnds);
  const stop = new AbortController();
  const upload = store.upload(file, 'uid/clip', {
    signal: stop.signal,
    onProgress: () => stop.abort(),
  });
  await expect(upload).rejects.toThrow('storage/canceled');
});

test('an upload cancelled beforehand sends nothing', async () => {
  await expect(store.upload(file, 'uid/clip', { signal: AbortSignal.abort() })).rejects.toThrow(
    'cancelled',
  );
  expect(uploadBytesResumable).not.toHaveBeenCalled();
});

test('an upload that goes unanswered is given up as a lost connection', async () => {
  jest.useFakeTimers();
  uploadBytesResumable.mockReturnValue(aTaskThatNeverEnds());
  const failed = jest.fn();

  store.upload(file, 'uid/clip').catch(failed);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(failed).toHaveBeenCalledWith(expect.any(NoConnectionError));
});

test('an upload that is given up stops sending', async () => {
  jest.useFakeTimers();
  const task = aTaskThatNeverEnds();
  uploadBytesResumable.mockReturnValue(task);

  store.upload(file, 'uid/clip').catch(jest.fn());
  await jest.advanceTimersByTimeAsync(120_000);

  expect(task.cancel).toHaveBeenCalled();
});

test('removing a file that is already gone succeeds', async () => {
  deleteObject.mockRejectedValue(new FirebaseError('storage/object-not-found', 'gone'));
  await expect(store.remove('uid/clip')).resolves.toBeUndefined();
});

test('a refused removal is an error', async () => {
  deleteObject.mockRejectedValue(new FirebaseError('storage/unauthorized', 'refused'));
  await expect(store.remove('uid/clip')).rejects.toThrow('refused');
});
