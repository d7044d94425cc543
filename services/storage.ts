import AsyncStorage from '@react-native-async-storage/async-storage';

import { StorageFullError } from './errors';
import type { ReportError } from './types';

/** Firebase Auth keeps its own session here. */
export const authStorage = AsyncStorage;

const CACHE = 'cache/';

// Android cannot read back a value of about 2 MB, and a character takes up to three bytes.
const MOST_CHARACTERS_IN_KEY = 500_000;

/**
 * One person's keys, held in memory so that screens read them without waiting.
 * Their own work is never dropped. A cache can be fetched again, so it gives way to that work.
 */
export type Storage = {
  read: (key: string) => unknown;
  keysUnder: (prefix: string) => string[];
  /** Rejects when the value could not be put on disk. */
  write: (key: string, value: unknown) => Promise<void>;
  remove: (keys: string[]) => Promise<void>;
  readCache: <Value>(key: string) => Value | undefined;
  writeCache: (values: Record<string, unknown>) => Promise<void>;
  pruneCache: (isStale: (key: string) => boolean) => Promise<void>;
  /** Empties the cache, and keeps it empty until the storage is opened again. */
  dropCache: () => Promise<void>;
  clear: () => Promise<void>;
};

export async function openStorage(owner: string, reportError: ReportError): Promise<Storage> {
  const root = `sayfa/${owner}/`;
  const texts = new Map<string, string | null>();
  let caching = true;

  function keysUnder(prefix: string): string[] {
    return [...texts.keys()].filter((key) => key.startsWith(prefix));
  }

  async function load(keys: string[]): Promise<void> {
    const found = await AsyncStorage.multiGet(keys.map((key) => root + key));
    for (const [key, text] of found) texts.set(key.slice(root.length), text);
  }

  function read<Value>(key: string): Value | undefined {
    const text = texts.get(key);
    try {
      return text ? JSON.parse(text) : undefined;
    } catch {
      // The parser's own message would quote what the person wrote.
      reportError(new Error('A stored value is damaged'));
      texts.set(key, null);
      return undefined;
    }
  }

  async function put(entries: [string, string][]): Promise<void> {
    for (const [key, text] of entries) texts.set(key, text);
    await AsyncStorage.multiSet(entries.map(([key, text]) => [root + key, text]));
  }

  async function remove(keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    for (const key of keys) texts.delete(key);
    await AsyncStorage.multiRemove(keys.map((key) => root + key));
  }

  function pruneCache(isStale: (key: string) => boolean): Promise<void> {
    return remove(keysUnder(CACHE).filter(isStale)).catch(reportError);
  }

  async function dropCache(): Promise<void> {
    caching = false;
    await pruneCache(() => true);
  }

  async function makeRoom(cause: unknown): Promise<void> {
    reportError(cause);
    await dropCache();
  }

  async function write(key: string, value: unknown): Promise<void> {
    const entries: [string, string][] = [[key, JSON.stringify(value)]];
    try {
      await put(entries);
    } catch (error) {
      await makeRoom(error);
      await put(entries).catch((cause: unknown) => {
        throw new StorageFullError('A value could not be stored', { cause });
      });
    }
  }

  async function writeCache(values: Record<string, unknown>): Promise<void> {
    if (!caching) return;
    const entries = Object.entries(values).map(([key, value]): [string, string] => {
      const text = JSON.stringify(value);
      return [CACHE + key, text.length > MOST_CHARACTERS_IN_KEY ? '' : text];
    });
    await put(entries).catch(makeRoom);
  }

  async function clear(): Promise<void> {
    await dropCache();
    await remove(keysUnder(''));
  }

  for (const key of await AsyncStorage.getAllKeys()) {
    if (key.startsWith(root)) texts.set(key.slice(root.length), null);
  }
  await load(keysUnder('').filter((key) => !key.startsWith(CACHE)));
  await load(keysUnder(CACHE)).catch(makeRoom);

  return {
    read,
    keysUnder,
    write,
    remove,
    readCache: (key) => read(CACHE + key),
    writeCache,
    pruneCache,
    dropCache,
    clear,
  };
}
