import AsyncStorage from '@react-native-async-storage/async-storage';

import { Mirror } from './mirror';
import { openStorage } from './storage';

/** Updates the copy from a server that answers with these lessons, changed at that second. */
async function update(known, seconds, lessons) {
  const docs = lessons.map(({ id }) => ({ id, get: () => ({ seconds, nanoseconds: 0 }) }));
  const database = { fetch: async () => ({ docs }), readAll: () => lessons };
  return (await aMirror(database)).update(known);
}

async function aMirror(database) {
  return new Mirror(database, await openStorage('elif', jest.fn()), 'lessons', {});
}

async function storedTitles() {
  return (await aMirror()).stored().documents.map(({ title }) => title);
}

const colours = { id: 'a', title: 'Colours' };
const numbers = { id: 'b', title: 'Numbers' };

beforeEach(() => AsyncStorage.clear());

test('a deleted document leaves the stored copy', async () => {
  const first = await update(undefined, 1, [colours, numbers]);

  await update(first, 2, [{ ...colours, deleted: true }]);

  expect(await storedTitles()).toEqual(['Numbers']);
});

test('an answer that was overtaken leaves nothing stale behind the next cursor', async () => {
  const first = await update(undefined, 1, [colours]);
  const newest = await update(first, 3, [{ ...colours, title: 'Final title' }]);
  await update(first, 2, [{ ...colours, title: 'Earlier title' }]);

  await update(newest, 4, [numbers]);

  expect(await storedTitles()).toEqual(['Final title', 'Numbers']);
});
