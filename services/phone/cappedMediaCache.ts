import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { MediaCache } from '../types';

/** By the hash of their path, oldest first. */
type KeptFiles = Map<string, { file: File; bytes: number }>;

function cacheFolder(): Directory {
  return new Directory(Paths.cache, 'media');
}

function hashOf(path: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, path);
}

function deleteIfPresent(entry: File | Directory | undefined): void {
  if (entry?.exists) entry.delete();
}

function scanFolder(): KeptFiles {
  const folder = cacheFolder();
  const entries = folder.exists ? folder.list() : [];

  const unfinishedDownloads = entries.filter((entry) => entry instanceof Directory);
  unfinishedDownloads.forEach(deleteIfPresent);

  return new Map(
    entries
      .filter((entry) => entry instanceof File)
      .map((file) => ({ file, bytes: file.size, keptAt: file.lastModified ?? 0 }))
      .sort((first, second) => first.keptAt - second.keptAt)
      .map((kept) => [kept.file.name.replace(kept.file.extension, ''), kept]),
  );
}

function remove(kept: KeptFiles, hash: string): void {
  deleteIfPresent(kept.get(hash)?.file);
  kept.delete(hash);
}

function shrinkTo(kept: KeptFiles, mostBytes: number): void {
  let total = [...kept.values()].reduce((sum, { bytes }) => sum + bytes, 0);
  for (const [hash, { bytes }] of kept) {
    if (total <= mostBytes) return;
    remove(kept, hash);
    total -= bytes;
  }
}

export function createCappedMediaCache(mostBytes: number): MediaCache {
  const downloads = new Map<string, Promise<string>>();
  let scanned: KeptFiles | undefined;

  function keptFiles(): KeptFiles {
    scanned ??= scanFolder();
    return scanned;
  }

  async function download(hash: string, url: string): Promise<string> {
    const kept = keptFiles();
    // Android streams straight into its destination, so a download waits in a folder until whole.
    // Given a folder, iOS also adds the extension without which its player refuses a local file.
    const waitingRoom = new Directory(cacheFolder(), `unfinished-${hash}`);
    waitingRoom.create({ intermediates: true, idempotent: true });
    try {
      const downloaded = await File.downloadFileAsync(url, waitingRoom);
      const bytes = downloaded.size;
      remove(kept, hash);
      shrinkTo(kept, mostBytes - bytes);

      const file = new File(cacheFolder(), hash + downloaded.extension);
      downloaded.moveSync(file);
      kept.set(hash, { file, bytes });
      return file.uri;
    } finally {
      deleteIfPresent(waitingRoom);
    }
  }

  return {
    async find(path: string): Promise<string | null> {
      const hash = await hashOf(path);
      const file = keptFiles().get(hash)?.file;
      // The system empties cache folders by itself when the disk runs low.
      return file?.exists ? file.uri : null;
    },

    async keep(path: string, url: string): Promise<string> {
      const hash = await hashOf(path);
      const running =
        downloads.get(hash) ?? download(hash, url).finally(() => downloads.delete(hash));
      downloads.set(hash, running);
      return running;
    },

    async forget(path: string): Promise<void> {
      remove(keptFiles(), await hashOf(path));
    },

    async clear(): Promise<void> {
      deleteIfPresent(cacheFolder());
      scanned?.clear();
    },
  };
}
