import { Bytes, Timestamp } from 'firebase/firestore/lite';

import { FORMAT_1_DOCUMENTS } from '../formats/documents';
import { canCreate, canSet, canUpdate } from './support/attempts';
import { collectionPath, sample, stamped } from './support/samples';
import { closeSchool, openSchool } from './support/school';

beforeAll(openSchool);
afterAll(closeSchool);

const MIRRORED = [
  'lessons',
  'videoAssignments',
  'sentences',
  'musicTracks',
  'listeningItems',
  'dictationItems',
];
const EDITED = [...MIRRORED, 'classes', 'motivationMessages'];
const CREATED = [...EDITED, 'messages'];

// No field holds bytes, and they have a size, so a check of length alone would let them through.
const WRONG_TYPE = Bytes.fromUint8Array(new Uint8Array(3));

describe.each(CREATED)('new %s', (name) => {
  test.each(Object.keys(sample(name)))('are refused when %s has the wrong type', async (field) => {
    expect(await canCreate('teacher', name, { [field]: WRONG_TYPE })).toBe(false);
  });

  test.each(Object.keys(sample(name)))('are refused without %s', async (field) => {
    const fields = sample(name);
    delete fields[field];

    expect(await canSet('teacher', `${collectionPath(name)}/without-${field}`, fields)).toBe(false);
  });

  test('are refused with an unknown field', async () => {
    expect(await canCreate('teacher', name, { extra: true })).toBe(false);
  });

  test('are refused under an id that the app could not read', async () => {
    expect(await canSet('teacher', `${collectionPath(name)}/not an id`, sample(name))).toBe(false);
  });
});

test.each(EDITED)('%s in format 1 can still be saved', async (name) => {
  const fields = stamped(name, FORMAT_1_DOCUMENTS[name]);

  expect(await canSet('teacher', `${name}/format1`, fields)).toBe(true);
});

test.each(EDITED)('an update cannot add an unknown field to %s', async (name) => {
  expect(await canUpdate('teacher', name, { extra: true })).toBe(false);
});

test.each(MIRRORED)(
  "an update of %s cannot take updatedAt from the phone's clock",
  async (name) => {
    expect(
      await canUpdate('teacher', name, { updatedAt: Timestamp.fromMillis(Date.now() - 1000) }),
    ).toBe(false);
  },
);

test("new messages cannot take createdAt from the phone's clock", async () => {
  expect(
    await canCreate('learner', 'messages', { createdAt: Timestamp.fromMillis(Date.now() - 1000) }),
  ).toBe(false);
});

describe.each([
  { name: 'lessons', field: 'videoUrl', takesLink: true },
  { name: 'lessons', field: 'thumbUrl', takesLink: false },
  { name: 'sentences', field: 'imageUrl', takesLink: true },
  { name: 'musicTracks', field: 'url', takesLink: false },
  { name: 'listeningItems', field: 'audioUrl', takesLink: false },
  { name: 'dictationItems', field: 'audioUrl', takesLink: false },
  { name: 'motivationMessages', field: 'audioUrl', takesLink: false },
  { name: 'messages', field: 'imageUrl', takesLink: false },
])('$name: $field', ({ name, field, takesLink }) => {
  const takes = (path) => canCreate('teacher', name, { [field]: path });

  test("takes the writer's own file", async () => {
    expect(await takes('teacher/3f2b8c1e-5a47-4d09-b6e3-9c1d7a20f845')).toBe(true);
  });

  test("refuses someone else's file", async () => {
    expect(await takes('otherTeacher/file')).toBe(false);
  });

  test("refuses a path that leaves the writer's folder", async () => {
    expect(await takes('teacher/../otherTeacher/file')).toBe(false);
  });

  test(`${takesLink ? 'takes' : 'refuses'} an https link`, async () => {
    expect(await takes('https://example.com/file')).toBe(takesLink);
  });

  test('refuses an http link', async () => {
    expect(await takes('http://example.com/file')).toBe(false);
  });
});
