import type { MediaCache } from '@/services/types';

const CACHE_NAME = 'media';

// A player starts again when its address changes, so each kept file has one.
const addresses = new Map<string, string>();

function keyOf(path: string): string {
  return `/media/${encodeURIComponent(path)}`;
}

function addressOf(path: string, contents: Blob): string {
  const address = addresses.get(path) ?? URL.createObjectURL(contents);
  addresses.set(path, address);
  return address;
}

/** The browser's own quota stands in for the phone's size limit. */
export const previewMediaCache: MediaCache = {
  async find(path) {
    const kept = await caches.match(keyOf(path));
    return kept ? addressOf(path, await kept.blob()) : null;
  },

  async keep(path, url) {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`Downloading ${path} failed with ${response.status}`);
    const contents = await response.blob();
    const cache = await caches.open(CACHE_NAME);
    await cache.put(keyOf(path), new Response(contents));
    return addressOf(path, contents);
  },

  async forget(path) {
    addresses.delete(path);
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(keyOf(path));
  },

  async clear() {
    addresses.clear();
    await caches.delete(CACHE_NAME);
  },
};
