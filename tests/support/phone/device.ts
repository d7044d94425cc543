import { basename } from 'node:path';

import type { Files, MediaCache } from '@/services/types';

/** The phone's files. A test puts one in `contents` by its uri; any other holds a few bytes. */
export function memoryFiles() {
  const contents = new Map<string, string | Uint8Array>();
  const shared: Parameters<Files['share']>[0][] = [];
  const bytesOf = (uri: string) => Uint8Array.from(Buffer.from(contents.get(uri) ?? 'bytes'));

  const files: Files = {
    readBytes: async (uri) => bytesOf(uri).buffer,
    describe: async (uri) => ({
      uri,
      name: basename(uri),
      mimeType: 'audio/mp4',
      bytes: bytesOf(uri).length,
    }),
    share: async (file) => void shared.push(file),
    hold: async (uri, id) => void contents.set(`file:///held/${id}`, bytesOf(uri)),
    heldUri: async (id) => `file:///held/${id}`,
    drop: async (id) => void contents.delete(`file:///held/${id}`),
  };
  return { ...files, contents, shared };
}

export function memoryMediaCache(): MediaCache {
  const kept = new Set<string>();
  const addressOf = (path: string) => `file:///cache/${path}`;

  return {
    find: async (path) => (kept.has(path) ? addressOf(path) : null),
    async keep(path, url) {
      const { ok, status } = await fetch(url, { method: 'HEAD' });
      if (!ok) throw new Error(`Downloading ${path} failed with ${status}`);
      kept.add(path);
      return addressOf(path);
    },
    forget: async (path) => void kept.delete(path),
    clear: async () => kept.clear(),
  };
}
