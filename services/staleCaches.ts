import type { Storage } from './storage';

const CACHED_BY = 'build';

export function dropCachedData(storage: Storage): Promise<void> {
  return storage.pruneCache((key) => !key.endsWith(`/${CACHED_BY}`));
}

/** Caches are read without checks, and another build may have kept other shapes. */
export async function dropCacheOfOtherBuilds(storage: Storage, build: string): Promise<void> {
  if (storage.readCache(CACHED_BY) === build) return;
  await dropCachedData(storage);
  await storage.writeCache({ [CACHED_BY]: build });
}

export function dropCacheOfClasses(storage: Storage, classIds: string[]): Promise<void> {
  return storage.pruneCache((key) => classIds.some((id) => key.split('/').includes(id)));
}
