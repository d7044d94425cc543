import { File } from 'expo-file-system';

import { createCappedMediaCache } from './cappedMediaCache';

/** By address: a file's size and time, or null for a folder. */
const mockDisk = new Map();

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {},
  digestStringAsync: async (_algorithm, text) => Buffer.from(text).toString('hex'),
}));

jest.mock('expo-file-system', () => {
  const { posix: path } = jest.requireActual('node:path');
  class Entry {
    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`;
      this.name = name;
      this.extension = path.extname(name);
      Object.assign(this, mockDisk.get(this.uri));
    }
    get exists() {
      return mockDisk.has(this.uri);
    }
    delete() {
      for (const uri of mockDisk.keys()) if (uri.startsWith(this.uri)) mockDisk.delete(uri);
    }
  }
  class MockFile extends Entry {
    static downloadFileAsync = jest.fn();
    moveSync(destination) {
      mockDisk.set(destination.uri, mockDisk.get(this.uri));
      this.delete();
    }
  }
  class Directory extends Entry {
    create() {
      mockDisk.set(path.dirname(this.uri), null).set(this.uri, null);
    }
    list() {
      return [...mockDisk]
        .filter(([uri]) => path.dirname(uri) === this.uri)
        .map(([uri, file]) => new (file ? MockFile : Directory)(this, path.basename(uri)))
        .reverse();
    }
  }
  return { File: MockFile, Directory, Paths: { cache: { uri: '/cache' } } };
});

async function downloadTenBytes(_url, folder) {
  mockDisk.set(`${folder.uri}/clip.m4a`, { size: 10, lastModified: performance.now() });
  return new File(folder, 'clip.m4a');
}

function bytesOnDisk() {
  return [...mockDisk.values()].reduce((sum, file) => sum + (file?.size ?? 0), 0);
}

async function aCacheOf(mostBytes, paths) {
  const cache = createCappedMediaCache(mostBytes);
  for (const path of paths) await cache.keep(path, 'url');
  return cache;
}

beforeEach(() => {
  mockDisk.clear();
  File.downloadFileAsync.mockReset().mockImplementation(downloadTenBytes);
});

test('a file is found after a restart', async () => {
  const kept = await createCappedMediaCache(100).keep('a', 'url');
  expect(await createCappedMediaCache(100).find('a')).toBe(kept);
});

test.each(['uid/clip', 'https://school.test/a?b=c'])(
  '%s is kept under a name that a player can open',
  async (path) => {
    const kept = await createCappedMediaCache(100).keep(path, 'url');
    expect(kept).toMatch(/^\/cache\/media\/\w+\.m4a$/);
  },
);

test('the cache never grows past its size', async () => {
  await aCacheOf(25, ['a', 'b', 'c', 'd']);
  expect(bytesOnDisk()).toBe(20);
});

test('the oldest file makes room, also after a restart', async () => {
  await aCacheOf(20, ['a', 'b']);
  const restarted = await aCacheOf(20, ['c']);
  expect(await restarted.find('a')).toBeNull();
  expect(await restarted.find('b')).not.toBeNull();
});

test('a download cut off by the app closing is thrown away', async () => {
  await new Promise((halfWay) => {
    File.downloadFileAsync.mockImplementation(
      (url, folder) => new Promise(() => halfWay(downloadTenBytes(url, folder))),
    );
    createCappedMediaCache(100).keep('a', 'url');
  });
  expect(await createCappedMediaCache(100).find('a')).toBeNull();
  expect(bytesOnDisk()).toBe(0);
});

test('a failed download can be tried again', async () => {
  const cache = createCappedMediaCache(100);
  File.downloadFileAsync.mockRejectedValueOnce(new Error('offline'));
  await expect(cache.keep('a', 'url')).rejects.toThrow('offline');
  expect(await cache.keep('a', 'url')).toBe(await cache.find('a'));
});

test('two requests at once share one download', async () => {
  const cache = createCappedMediaCache(100);
  await Promise.all([cache.keep('a', 'url'), cache.keep('a', 'url')]);
  expect(File.downloadFileAsync).toHaveBeenCalledTimes(1);
});

test('a file that the system removed is not found', async () => {
  const cache = await aCacheOf(100, ['a']);
  mockDisk.clear();
  expect(await cache.find('a')).toBeNull();
});

test('forgetting removes that file alone', async () => {
  const cache = await aCacheOf(100, ['a', 'b']);
  await cache.forget('a');
  expect(await cache.find('a')).toBeNull();
  expect(bytesOnDisk()).toBe(10);
});

test('clearing leaves nothing on the disk', async () => {
  const cache = await aCacheOf(100, ['a', 'b']);
  await cache.clear();
  expect(bytesOnDisk()).toBe(0);
});
