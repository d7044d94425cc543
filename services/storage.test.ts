import AsyncStorage from '@react-native-async-storage/async-storage';

import { StorageFullError } from './errors';
import { openStorage } from './storage';

const open = (owner = 'elif') => openStorage(owner, jest.fn());
const diskIsFullOnce = () => AsyncStorage.multiSet.mockRejectedValueOnce(new Error('SQLITE_FULL'));

beforeEach(() => AsyncStorage.clear());

test('a value is there after a restart', async () => {
  await (await open()).write('draft', { typed: 'ışık' });

  expect((await open()).read('draft')).toEqual({ typed: 'ışık' });
});

test("one person cannot read another's values", async () => {
  await (await open('elif')).write('draft', 'mine');

  expect((await open('eli')).keysUnder('')).toEqual([]);
});

test("on a full disk the cache makes room for the person's own work", async () => {
  const storage = await open();
  await storage.writeCache({ lessons: ['Greetings'] });

  diskIsFullOnce();
  await storage.write('draft', 'kept');

  expect((await open()).keysUnder('')).toEqual(['draft']);
});

test('a write that finds no room at all says so', async () => {
  const storage = await open();
  diskIsFullOnce();
  diskIsFullOnce();

  await expect(storage.write('draft', 'text')).rejects.toBeInstanceOf(StorageFullError);
});

test('a damaged value reads as missing', async () => {
  await AsyncStorage.setItem('sayfa/elif/draft', '{"typed": "cut of');

  expect((await open()).read('draft')).toBeUndefined();
});

test('a cached value too large for Android to read back is not kept', async () => {
  await (await open()).writeCache({ huge: 'x'.repeat(2_000_000) });

  expect((await open()).readCache('huge')).toBeUndefined();
});
