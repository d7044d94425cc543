import AsyncStorage from '@react-native-async-storage/async-storage';

import { Mirror } from './mirror';
import { dropCacheOfClasses, dropCacheOfOtherBuilds } from './staleCaches';
import { openStorage } from './storage';

async function startBuild(build) {
  const storage = await openStorage('elif', jest.fn());
  await dropCacheOfOtherBuilds(storage, build);
  return storage;
}

beforeEach(() => AsyncStorage.clear());

test('a restart keeps the cache', async () => {
  await (await startBuild('1')).writeCache({ lessons: ['Colours'] });

  expect((await startBuild('1')).readCache('lessons')).toEqual(['Colours']);
});

test('an update of the app drops the cache', async () => {
  await (await startBuild('1')).writeCache({ lessons: ['Colours'] });

  expect((await startBuild('2')).readCache('lessons')).toBeUndefined();
});

test("an update of the app keeps the person's own work", async () => {
  await (await startBuild('1')).write('draft', 'I like tea');

  expect((await startBuild('2')).read('draft')).toBe('I like tea');
});

test('only the mirrors of the classes that were left are dropped', async () => {
  const storage = await startBuild('1');
  const database = { fetch: async () => ({ docs: [] }), readAll: () => [] };
  const left = new Mirror(database, storage, 'lessons', { classId: 'morning' });
  const present = new Mirror(database, storage, 'lessons', { classId: 'morning-2' });
  await Promise.all([left.update(), present.update()]);

  await dropCacheOfClasses(storage, ['morning']);

  expect(left.stored()).toBeUndefined();
  expect(present.stored()).toBeDefined();
});
